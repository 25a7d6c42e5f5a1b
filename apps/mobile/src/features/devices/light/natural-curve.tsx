import type { Traits } from '@porchlight/contract/devices';
import type { Snapshot } from '@porchlight/contract/homes';
import { KELVIN, MINUTE } from '@porchlight/contract/limits';
import { clampKelvin } from '@porchlight/domain/device-state';
import { naturalKelvin } from '@porchlight/domain/natural-light';
import { useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';
import { whiteColour } from '@/components/art/light-colour';
import { clamp, Icon, Text, useThemeColour } from '@/components/ui';
import { refreshHome } from '@/lib/sync';
import { formatInZone, useServerNow } from '@/lib/time';
import { useHome } from '@/stores/home-store';
import { roundKelvin } from './named-tints';

const HEIGHT = 88;
const INSET = 10;
const SAMPLES = 144;
const CORNERS = [
  { name: 'sunrise', icon: 'weather-sunset-up' },
  { name: 'noon', icon: 'white-balance-sunny' },
  { name: 'sunset', icon: 'weather-sunset-down' },
] as const;

type NaturalCurveProps = { today: NonNullable<Snapshot['today']>; range: Traits['ctRange']; isEnabled: boolean };

export function NaturalCurve({ today, range, isEnabled }: NaturalCurveProps) {
  const { t } = useTranslation('devices');
  const id = useId();
  const { timeZone } = useHome();
  const now = useServerNow(MINUTE);
  const ink = useThemeColour('ink');
  const [width, setWidth] = useState(0);

  const day = {
    min: Date.parse(today.start),
    max: Date.parse(today.end),
  };
  const dayIsOver = now >= day.max;
  useEffect(() => {
    if (dayIsOver)
      void refreshHome();
  }, [dayIsOver]);

  const sun = {
    sunrise: Date.parse(today.sunrise),
    noon: Date.parse(today.noon),
    sunset: Date.parse(today.sunset),
  };
  const kelvinAt = (at: number) => clampKelvin(naturalKelvin(at, sun), range);
  const x = (at: number) => INSET + (clamp(at, day) - day.min) / (day.max - day.min) * (width - 2 * INSET);
  const y = (at: number) => INSET + (KELVIN.max - kelvinAt(at)) / (KELVIN.max - KELVIN.min) * (HEIGHT - 2 * INSET - 4);
  const points = Array.from({ length: SAMPLES + 1 }, (_, index) => day.min + (day.max - day.min) * index / SAMPLES).map(at => `${x(at)},${y(at)}`).join(' ');

  return (
    <View className="gap-2 px-4 pt-1 pb-4">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption">{t('natural.today')}</Text>
        <Text variant="caption" className="text-ink">
          {t(isEnabled ? 'natural.now' : 'natural.nowIfEnabled', {
            kelvin: roundKelvin(kelvinAt(now)),
          })}
        </Text>
      </View>
      <View accessible role="img" aria-label={t('natural.curve')} style={{ height: HEIGHT }} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} y1={INSET} x2={0} y2={HEIGHT - INSET}>
              <Stop offset={0} stopColor={whiteColour(KELVIN.max)} />
              <Stop offset={1} stopColor={whiteColour(KELVIN.min)} />
            </LinearGradient>
          </Defs>
          <Polygon points={`${x(day.min)},${HEIGHT} ${points} ${x(day.max)},${HEIGHT}`} fill={`url(#${id})`} opacity={0.18} />
          <Polyline points={points} fill="none" stroke={`url(#${id})`} strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round" />
          <Line x1={x(now)} x2={x(now)} y1={y(now)} y2={HEIGHT} stroke={ink} strokeDasharray="2 3" opacity={0.4} />
          <Circle cx={x(now)} cy={y(now)} r={7} fill={whiteColour(kelvinAt(now))} stroke={ink} strokeWidth={2.5} />
        </Svg>
      </View>
      <View className="flex-row flex-wrap justify-around gap-x-3">
        {CORNERS.map(({ name, icon }) => (
          <View key={name} accessible className="items-center">
            <View className="flex-row items-center gap-1">
              <Icon name={icon} size={16} colour="muted" />
              <Text variant="caption" className="text-ink">{formatInZone(today[name], timeZone, 'HH:mm')}</Text>
            </View>
            <Text variant="caption" className="font-normal">{t(`natural.${name}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
