import type { Device } from '@porchlight/contract/devices';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from '@/components/ui';
import { useCanControl } from '@/stores/connection-store';
import { formatWatts } from '../format';
import { sumWatts } from '../usage-series';

export function LiveReading({ title, outlets }: { title: string; outlets: Device[] }) {
  const { t } = useTranslation('power');
  const watts = sumWatts(outlets);
  const isLive = useCanControl() && watts !== null;
  return (
    <View className="gap-1 p-4">
      <View className="flex-row items-center gap-1.5">
        <Text variant="row" className="flex-1">{title}</Text>
        {isLive && <View className="size-2 rounded-full bg-success" />}
        {watts !== null && <Text variant="caption" className={twMerge(isLive && 'text-success')}>{t(isLive ? 'live' : 'lastKnown')}</Text>}
      </View>
      <Text
        variant={watts === null
          ? 'headline'
          : 'display'}
        className={twMerge('tabular-nums', !isLive && 'text-muted')}
      >
        {formatWatts(watts)}
      </Text>
    </View>
  );
}
