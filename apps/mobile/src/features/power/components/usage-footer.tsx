import type { Period } from '../usage-series';
import type { IconName } from '@/components/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc, Text } from '@/components/ui';
import { useHome } from '@/stores/home-store';
import { formatCost, formatKwh } from '../format';

function Statistic({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} className="grow flex-row items-center gap-2.5">
      <IconDisc icon={icon} />
      <View className="shrink">
        <Text variant="header" className="tabular-nums">{value}</Text>
        <Text variant="caption">{label}</Text>
      </View>
    </View>
  );
}

export function UsageFooter({ kwh, period }: { kwh: number | null; period: Period }) {
  const { t } = useTranslation('power');
  const cost = formatCost(kwh, useHome());
  return (
    <View className="flex-row flex-wrap gap-3 border-t border-line px-4 py-3">
      <Statistic icon="lightning-bolt" label={t(`used.${period}`)} value={formatKwh(kwh)} />
      {cost !== null && <Statistic icon="wallet-outline" label={t('estimatedCost')} value={cost} />}
    </View>
  );
}
