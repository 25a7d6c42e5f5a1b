import type { DetailProps } from '../detail-props';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { ScopedTheme } from 'uniwind';
import { lightColour } from '@/components/art/light-colour';
import { Pendant } from '@/components/art/pendant';
import { Text, useThemeColour } from '@/components/ui';
import { useRoomName } from '../use-room-name';
import { PowerDisc } from './power-disc';
import { useTintName } from './use-tint-name';

/** Dark in both themes, since a beam shows only against the dark. */
export function LightStage({ device, blocked }: DetailProps) {
  const { t } = useTranslation('devices');
  const { on, level } = device.state;
  const tint = useTintName(device.state);
  const roomName = useRoomName();
  const grey = useThemeColour('outline');
  const lit = level === null
    ? t('on')
    : t('percent', { value: level });
  return (
    <ScopedTheme theme="dark">
      <View className="aspect-[1.55] w-full justify-end overflow-hidden rounded-3xl bg-card p-4">
        <Pendant
          colour={blocked
            ? grey
            : lightColour(device.state)}
          level={on
            ? level ?? 100
            : 0}
        />
        <View className="flex-row items-end justify-between gap-3">
          <View accessible className="shrink pl-1">
            <Text variant="headline" className={twMerge('tabular-nums', blocked && 'text-muted')}>
              {on
                ? lit
                : t('off')}
            </Text>
            <Text variant="secondary" numberOfLines={1} className="text-ink">{(on && tint) || roomName(device)}</Text>
          </View>
          <PowerDisc device={device} blocked={blocked} />
        </View>
      </View>
    </ScopedTheme>
  );
}
