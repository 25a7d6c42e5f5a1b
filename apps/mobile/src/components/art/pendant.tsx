import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Defs, Ellipse, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { PAINT } from './palette';

const FRAME = {
  width: '100%',
  height: '100%',
  viewBox: '0 0 320 220',
  preserveAspectRatio: 'xMidYMin meet',
} as const;
/** Overlapping translucent cones soften the beam's edge without an SVG blur filter, which is slow on phones. */
const CONE_HALF_WIDTHS = Array.from({ length: 16 }, (_, index) => 80 + index * 5);

/** A hanging lamp whose beam has the light's colour and strength. `level` is 0 when it is off. */
export function Pendant({ colour, level }: { colour: string; level: number }) {
  const id = useId();
  const strength = level === 0
    ? 0
    : 0.25 + level * 0.0075;
  const shine = useAnimatedStyle(() => ({
    opacity: withTiming(strength, { duration: 200 }),
  }));
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Animated.View style={[StyleSheet.absoluteFill, shine]}>
        <Svg {...FRAME}>
          <Defs>
            <LinearGradient id={`${id}beam`} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colour} stopOpacity={0.16} />
              <Stop offset={0.45} stopColor={colour} stopOpacity={0.04} />
              <Stop offset={1} stopColor={colour} stopOpacity={0} />
            </LinearGradient>
            <RadialGradient id={`${id}halo`}>
              <Stop offset={0} stopColor={colour} stopOpacity={0.4} />
              <Stop offset={0.5} stopColor={colour} stopOpacity={0.13} />
              <Stop offset={1} stopColor={colour} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Ellipse cx={160} cy={104} rx={160} ry={116} fill={`url(#${id}halo)`} />
          {CONE_HALF_WIDTHS.map(halfWidth => <Path key={halfWidth} d={`M110 88h100L${160 + halfWidth} 220H${160 - halfWidth}z`} fill={`url(#${id}beam)`} />)}
        </Svg>
      </Animated.View>
      <View className="absolute inset-0">
        <Svg {...FRAME}>
          <Defs>
            <LinearGradient id={`${id}shade`} x1={0} y1={0} x2={1} y2={0.6}>
              <Stop offset={0} stopColor={PAINT.ironLight} />
              <Stop offset={1} stopColor={PAINT.night} />
            </LinearGradient>
          </Defs>
          <Path d="M160 0v34" stroke={PAINT.ironLight} strokeWidth={2.5} />
          <Rect x={152} y={28} width={16} height={16} rx={4} fill={PAINT.metal} />
          <Path d="M106 88c0-28 24-48 54-48s54 20 54 48z" fill={`url(#${id}shade)`} stroke={PAINT.ironLight} />
          <Ellipse
            cx={160}
            cy={88}
            rx={54}
            ry={7}
            fill={level === 0
              ? PAINT.night
              : colour}
            stroke={PAINT.ironLight}
          />
          <Path
            d="M146 82a14 14 0 1 0 28 0q-14-1-28 0z"
            fill={level === 0
              ? PAINT.ironLight
              : 'white'}
          />
        </Svg>
      </View>
    </View>
  );
}
