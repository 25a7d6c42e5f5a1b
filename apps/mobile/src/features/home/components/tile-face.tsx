import type { Device } from '@porchlight/contract/devices';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { DevicePicture } from '@/components/art/device-picture';
import { useLightColour } from '@/components/art/use-light-colour';
import { Badge, Icon, Text, useIsDark, useThemeColour } from '@/components/ui';
import { hasLowBattery } from '@/features/devices/has-low-battery';
import { useMinutesUntil } from '@/features/devices/use-minutes-until';

function Glow({ device }: { device: Device }) {
  const accent = useThemeColour('accent');
  const lightColour = useLightColour(device.state);
  const maxOpacity = useIsDark()
    ? 0.36
    : 0.5;
  const isLight = device.type === 'light';
  const colour = isLight
    ? lightColour
    : accent;
  const strength = isLight
    ? 0.5 + (device.state.level ?? 100) / 200
    : 0.5;
  return (
    <LinearGradient
      colors={[colour, `${colour}14`]}
      style={[
        StyleSheet.absoluteFill,
        { opacity: maxOpacity * strength },
      ]}
    />
  );
}

function TimeLeft({ until }: { until: string }) {
  const { t } = useTranslation('home');
  const remainingMinutes = useMinutesUntil(until);
  const text = remainingMinutes > 60
    ? t('tile.offInHours', {
        hours: Math.floor(remainingMinutes / 60),
        minutes: remainingMinutes % 60,
      })
    : t('tile.offInMinutes', { minutes: remainingMinutes });
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="timer-outline" size={13} colour="accent-ink" />
      <Text variant="caption" className="shrink text-accent-ink">{text}</Text>
    </View>
  );
}

function Corner({ device, lit }: { device: Device; lit: boolean }) {
  const { t } = useTranslation('home');
  if (!device.online)
    return <Badge label={t('tile.offline')} className="bg-card" />;
  if (device.capabilities.includes('onoff')) {
    return (
      <View className={twMerge('size-9 items-center justify-center rounded-full bg-wash', lit && 'bg-accent')}>
        <Icon name="power" size={20} colour={lit ? 'on-accent' : 'muted'} />
      </View>
    );
  }
  return hasLowBattery(device) && <Badge tone="danger" icon="battery-alert-variant-outline" label={t('tile.lowBattery')} />;
}

type TileFaceProps = { device: Device; status: string; greyed: boolean };

export function TileFace({ device, status, greyed }: TileFaceProps) {
  const { on, offAt, motion, contactOpen } = device.state;
  const lit = on === true && !greyed;
  return (
    <>
      {lit && <Glow device={device} />}
      <View className="flex-row items-start justify-between gap-1">
        <View className={twMerge(greyed && 'opacity-35')}>
          <DevicePicture type={device.type} state={greyed ? undefined : device.state} />
        </View>
        <View className="shrink"><Corner device={device} lit={lit} /></View>
      </View>
      <View className="gap-1">
        <Text variant="row" numberOfLines={3} className={twMerge('font-bold', greyed && 'text-muted')}>{device.name}</Text>
        <View className="pr-7">
          <Text variant="secondary" className={twMerge((motion || contactOpen) && !greyed && 'font-semibold text-warning')}>{status}</Text>
          {on && offAt !== null && <TimeLeft until={offAt} />}
        </View>
      </View>
    </>
  );
}
