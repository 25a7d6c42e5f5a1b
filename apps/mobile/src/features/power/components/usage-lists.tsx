import type { Device } from '@porchlight/contract/devices';
import type { EnergySummary } from '@porchlight/contract/energy';
import type { Period } from '../usage-series';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DEVICE_ICONS } from '@/components/art/device-icons';
import { Icon, Row, RowGroup, Text, useIsNarrow } from '@/components/ui';
import { useCanControl } from '@/stores/connection-store';
import { useHome } from '@/stores/home-store';
import { formatCost, formatKwh, formatWatts } from '../format';
import { buildSeries, PERIODS, sumKwh } from '../usage-series';

type UsageListProps = { summary: EnergySummary; outlets: Device[] };

function UsageAmount({ kwh }: { kwh: number | null }) {
  const cost = formatCost(kwh, useHome());
  return (
    <View className="max-w-[45%] items-end">
      <Text variant="row" className="text-right font-semibold tabular-nums">{formatKwh(kwh)}</Text>
      {cost !== null && <Text variant="secondary" className="tabular-nums">{cost}</Text>}
    </View>
  );
}

function OutletRow({ outlet, kwh, onPress }: { outlet: Device; kwh: number | null; onPress: () => void }) {
  const { t } = useTranslation('power');
  const home = useHome();
  const isLive = useCanControl();
  const isNarrow = useIsNarrow();
  const rowProps = {
    icon: DEVICE_ICONS[outlet.type].icon,
    tone: isLive && outlet.online && outlet.state.on
      ? 'accent'
      : 'neutral',
    label: outlet.name,
    detail: outlet.online
      ? formatWatts(outlet.state.watts)
      : t('offline'),
    onPress,
  } as const;
  if (isNarrow) {
    const amounts = [
      formatKwh(kwh),
      formatCost(kwh, home),
    ];
    return <Row {...rowProps} value={amounts.filter(Boolean).join(' · ')} />;
  }
  return (
    <Row
      {...rowProps}
      trailing={(
        <>
          <UsageAmount kwh={kwh} />
          <Icon name="chevron-right" size={20} colour="outline" />
        </>
      )}
    />
  );
}

/** Sorted by usage, highest first. */
export function UsageByOutlet({ summary, outlets, period, onPress }: UsageListProps & { period: Period; onPress: (outlet: Device) => void }) {
  const { t } = useTranslation('power');
  const rows = outlets
    .map(outlet => ({
      outlet,
      kwh: sumKwh(buildSeries(summary, [outlet], period)),
    }))
    .sort((first, second) => (second.kwh ?? 0) - (first.kwh ?? 0));
  return (
    <RowGroup title={t('outlets')}>
      {rows.map(({ outlet, kwh }) => <OutletRow key={outlet.id} outlet={outlet} kwh={kwh} onPress={() => onPress(outlet)} />)}
    </RowGroup>
  );
}

export function UsageByPeriod({ summary, outlets }: UsageListProps) {
  const { t } = useTranslation('power');
  return (
    <RowGroup title={t('totals')}>
      {PERIODS.map(period => <Row key={period} label={t(`periods.${period}`)} trailing={<UsageAmount kwh={sumKwh(buildSeries(summary, outlets, period))} />} />)}
    </RowGroup>
  );
}
