import type { ScreenProps } from '@/navigation/feature';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScreenBody, TwoPane } from '@/components/layout';
import { Button, Card, EmptyState, ErrorState, SegmentedControl, Skeleton } from '@/components/ui';
import { ConnectionBanner } from '@/features/home/components/connection-banner';
import { useCanControl } from '@/stores/connection-store';
import { useIsOwner } from '@/stores/home-store';
import { LiveReading } from './components/live-reading';
import { TariffRow } from './components/tariff-row';
import { UsageChart } from './components/usage-chart';
import { UsageFooter } from './components/usage-footer';
import { UsageByOutlet, UsageByPeriod } from './components/usage-lists';
import { buildSeries, PERIODS, sumKwh } from './usage-series';
import { useEnergy } from './use-energy';

function NoOutlets({ onAddDevice }: { onAddDevice: () => void }) {
  const { t } = useTranslation('power');
  const isOwner = useIsOwner();
  const canControl = useCanControl();
  return (
    <EmptyState icon="lightning-bolt-outline" title={t('empty.title')} hint={t(isOwner ? 'empty.ownerHint' : 'empty.memberHint')}>
      {isOwner && <Button icon="plus" label={t('empty.addDevice')} disabled={!canControl} onPress={onAddDevice} />}
    </EmptyState>
  );
}

export function PowerScreen({ route, navigation }: ScreenProps<'Power'>) {
  const { t } = useTranslation('power');
  const { outlets: allOutlets, query } = useEnergy();
  const period = PERIODS.find(value => value === route.params?.period) ?? 'today';
  const outlet = allOutlets.find(({ id }) => id === route.params?.deviceId);
  const outlets = outlet
    ? [outlet]
    : allOutlets;
  const summary = query.data;
  const series = summary && buildSeries(summary, outlets, period);

  const chartPane = (
    <View className="gap-3">
      <SegmentedControl
        label={t('period')}
        options={PERIODS.map(value => ({
          value,
          label: t(`periods.${value}`),
        }))}
        value={period}
        onChange={value => navigation.setParams({ period: value })}
      />
      <Card className="p-0">
        <LiveReading title={outlet?.name ?? t('total')} outlets={outlets} />
        {query.isPending && <View accessible role="progressbar" aria-label={t('loading')} className="px-4 pb-4"><Skeleton className="h-72" /></View>}
        {query.isLoadingError && <ErrorState title={t('loadFailed')} onRetry={() => void query.refetch()} />}
        {series && <UsageChart key={period} series={series} period={period} />}
        {series && <UsageFooter kwh={sumKwh(series)} period={period} />}
      </Card>
    </View>
  );

  return (
    <Screen title={t('title')}>
      <ScreenBody width="wide" className="gap-3">
        <ConnectionBanner />
        {outlets.length === 0 && <NoOutlets onAddDevice={() => navigation.navigate('AddDevice')} />}
        {outlets.length > 0 && (
          <TwoPane first={chartPane}>
            {summary && outlet && <UsageByPeriod summary={summary} outlets={outlets} />}
            {summary && !outlet && <UsageByOutlet summary={summary} outlets={outlets} period={period} onPress={({ id }) => navigation.push('Power', { deviceId: id, period })} />}
            <TariffRow />
          </TwoPane>
        )}
      </ScreenBody>
    </Screen>
  );
}
