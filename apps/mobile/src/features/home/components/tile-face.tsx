import type { Device } from '@porchlight/contract/devices';
import { MINUTE, SECOND } from '@porchlight/contract/limits';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { DevicePicture } from '@/components/art/device-picture';
import { lightColour } from '@/components/art/light-colour';
import { Badge, Icon, Text, useIsDark, useThemeColour } from '@/components/ui';
import { useServerNow } from '@/lib/time';

const LOW_BATTERY = 15;

function Glow({ device }: { device: Device }) {
  const accent = useThemeColour('accent');
  const brightest = useIsDark()
    ? 0.36
    : 0.5;
  const isLight = device.type === 'light';
  const colour = isLight
    ? lightColour(device.state)
    : accent;
  const strength = isLight
    ? 0.5 + (device.state.level ?? 100) / 200
    : 0.5;
  return (
    <LinearGradient
      colors={[colour, `${colour}14`]}
      style={[
        StyleSheet.absoluteFill,
        { opacity: brightest * strength },
      ]}
    />
  );
}

function TimeLeft({ until }: { until: string }) {
  const { t } = useTranslation('home');
  // Less a moment, so that a slightly early clock never shows 16 min for 15.
  const left = Math.max(1, Math.ceil((Date.parse(until) - useServerNow(SECOND) - 3 * SECOND) / MINUTE));
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="timer-outline" size={13} colour="accent-ink" />
      <Text variant="caption" className="shrink text-accent-ink">
        {t(left > 60
          ? 'tile.offInHours'
          : 'tile.offInMinutes', {
          hours: Math.floor(left / 60),
          minutes: left > 60
            ? left % 60
            : left,
        })}
      </Text>
    </View>
  );
}

function Corner({ device, lit }: { device: Device; lit: boolean }) {
  const { t } = useTranslation('home');
  if (!device.online)
    return <Badge label={t('tile.offline')} />;
  if (device.capabilities.includes('onoff')) {
    return (
      <View className={twMerge('size-9 items-center justify-center rounded-full bg-wash', lit && 'bg-accent')}>
        <Icon name="power" size={20} colour={lit ? 'on-accent' : 'muted'} />
      </View>
    );
  }
  return device.battery !== null && device.battery <= LOW_BATTERY && <Badge tone="danger" icon="battery-alert-variant-outline" label={t('tile.lowBattery')} />;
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
