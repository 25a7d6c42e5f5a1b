import type { ReactNode } from 'react';
import type { DetailProps } from '../detail-props';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { DevicePicture } from '@/components/art/device-picture';
import { Badge, Card, Text } from '@/components/ui';

const LOW_BATTERY = 20;

type Statistic = { label: string; value: string };
type DeviceSummaryProps = DetailProps & { headline: string; active?: boolean; statistics: Statistic[]; children?: ReactNode };

/** The top of a detail screen: the device's picture, its state in a word, and its figures. */
export function DeviceSummary({ device, blocked, headline, active, statistics, children }: DeviceSummaryProps) {
  const { t } = useTranslation('devices');
  const { battery, online } = device;
  const connection = online
    ? t(blocked ? 'unknown' : 'online')
    : t('offline.title');
  const cells = [
    ...statistics,
    ...(battery === null
      ? []
      : [
          {
            label: t('battery'),
            value: t('percent', { value: battery }),
          },
        ]),
    {
      label: t('connection'),
      value: connection,
    },
  ];
  return (
    <Card className="items-center gap-4 rounded-3xl pt-6">
      <View className={twMerge('size-32 items-center justify-center rounded-full bg-field', active && (device.type === 'outlet'
        ? 'bg-accent-soft'
        : 'bg-warning-soft'), blocked && 'opacity-40')}
      >
        <DevicePicture type={device.type} state={device.state} size={88} />
      </View>
      <Text aria-live="polite" variant="headline" className={twMerge('text-center', blocked && 'text-muted')}>{headline}</Text>
      {battery !== null && battery <= LOW_BATTERY && <Badge tone="warning" icon="battery-alert-variant-outline" label={t('lowBattery')} className="self-center" />}
      {children}
      <View className="flex-row self-stretch border-t border-line pt-4">
        {cells.map(({ label, value }, index) => (
          <View key={label} accessible className={twMerge('flex-1 gap-0.5 px-1', index > 0 && 'border-l border-line')}>
            <Text variant="caption" className="text-center">{label}</Text>
            <Text className="text-center font-semibold">{value}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
