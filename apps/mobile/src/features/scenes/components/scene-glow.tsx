import type { SceneItem } from '@porchlight/contract/scenes';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Rect, Stop } from 'react-native-svg';
import { twMerge } from 'tailwind-merge';
import { lightColour } from '@/components/art/light-colour';
import { PAINT } from '@/components/art/palette';

const MOST_GLOWS = 5;

/** A scene's picture: its lights washing a dark wall, each in its own colour and strength. */
export function SceneGlow({ items, className }: { items: readonly SceneItem[]; className?: string }) {
  const id = useId();
  const glows = items.filter(item => item.on).slice(0, MOST_GLOWS).map((item, index, lit) => ({
    key: id + item.deviceId,
    colour: lightColour(item),
    strength: 0.55 + (item.level ?? 100) * 0.0045,
    x: (index + 0.5) / lit.length * 120 - 10,
    y: index % 2 === 0
      ? 95
      : 15,
    reach: 42 + 55 / lit.length,
  }));
  return (
    <View aria-hidden className={twMerge('overflow-hidden', className)}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {glows.map(({ key, colour, strength }) => (
            <RadialGradient key={key} id={key}>
              <Stop offset={0} stopColor={colour} stopOpacity={strength} />
              <Stop offset={0.45} stopColor={colour} stopOpacity={strength * 0.65} />
              <Stop offset={1} stopColor={colour} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        <Rect width={100} height={100} fill={PAINT.dusk} />
        {glows.map(({ key, x, y, reach }) => <Ellipse key={key} cx={x} cy={y} rx={reach} ry={145} fill={`url(#${key})`} />)}
      </Svg>
    </View>
  );
}
