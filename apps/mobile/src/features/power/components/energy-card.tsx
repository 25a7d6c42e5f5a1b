import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Skeleton, Touchable } from '@/components/ui';
import { buildSeries, sumKwh } from '../usage-series';
import { useEnergy } from '../use-energy';
import { LiveReading } from './live-reading';
import { UsageFooter } from './usage-footer';

/** A summary that opens Power. Renders nothing in a home without metering outlets. */
export function EnergyCard() {
  const { t } = useTranslation('power');
  const navigation = useNavigation();
  const { outlets, query } = useEnergy();
  return outlets.length > 0 && (
    <Touchable onPress={() => navigation.navigate('Power')}>
      <Card className="p-0">
        <LiveReading title={t('title')} outlets={outlets} />
        {query.isPending && <Skeleton className="mx-4 mb-4 h-12" />}
        {query.data && <UsageFooter period="today" kwh={sumKwh(buildSeries(query.data, outlets, 'today'))} />}
      </Card>
    </Touchable>
  );
}
