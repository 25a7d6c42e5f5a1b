import type { ReactNode } from 'react';
import type { DetailProps } from '../detail-props';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { DevicePicture } from '@/components/art/device-picture';
import { Badge, Card, Text, useIsNarrow } from '@/components/ui';
import { hasLowBattery } from '../has-low-battery';

type Statistic = { label: string; value: string };
type DeviceSummaryProps = DetailProps & { headline?: string; caption?: string; active?: boolean; statistic?: Statistic; children?: ReactNode };

/** The device's picture and state, above a row of `statistic`, battery level and connection status. */
export function DeviceSummary({ device, blocked, headline, caption, active, statistic, children }: DeviceSummaryProps) {
  const { t } = useTranslation('devices');
  const isNarrow = useIsNarrow();
  const { battery, online } = device;
  const connectionStatus = online
    ? t(blocked ? 'unknown' : 'online')
    : t('offline.title');
  const activeBackground = device.type === 'outlet'
    ? 'bg-accent-soft'
    : 'bg-warning-soft';

  const statistics = statistic
    ? [statistic]
    : [];
  if (battery !== null) {
    statistics.push({
      label: t('battery'),
      value: t('percent', { value: battery }),
    });
  }
  statistics.push({
    label: t('connection'),
    value: connectionStatus,
  });

  return (
    <Card className="items-center gap-4 rounded-3xl pt-6">
      <View className={twMerge('size-28 items-center justify-center rounded-full bg-field', active && activeBackground, blocked && 'bg-field opacity-40')}>
        <DevicePicture type={device.type} state={device.state} size={80} />
      </View>
      {headline !== undefined && (
        <View accessible>
          <Text variant={caption ? 'display' : 'headline'} className={twMerge('text-center tabular-nums', blocked && 'text-muted')}>{headline}</Text>
          {Boolean(caption) && <Text variant="secondary" className="text-center">{caption}</Text>}
        </View>
      )}
      {hasLowBattery(device) && <Badge tone="warning" icon="battery-alert-variant-outline" label={t('lowBattery')} className="self-center" />}
      {children}
      <View className={twMerge('flex-row self-stretch border-t border-line pt-4', isNarrow && 'flex-wrap gap-y-3')}>
        {statistics.map(({ label, value }, index) => (
          <View key={label} accessible className={twMerge('gap-0.5 px-1', isNarrow ? 'max-w-full grow' : 'flex-1', !isNarrow && index > 0 && 'border-l border-line')}>
            <Text variant="caption" className="text-center">{label}</Text>
            <Text className="text-center font-semibold">{value}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
