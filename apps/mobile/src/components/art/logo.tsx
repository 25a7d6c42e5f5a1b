import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { PAINT } from './palette';

export function Logo({ size = 96 }: { size?: number }) {
  const beamId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Defs>
          <LinearGradient id={beamId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={PAINT.lime} stopOpacity={0.7} />
            <Stop offset={1} stopColor={PAINT.lime} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={96} height={96} rx={24} fill={PAINT.iron} />
        <Path d="M39 60h18l21 32H18z" fill={`url(#${beamId})`} />
        <Circle cx={48} cy={16} r={4} fill="none" stroke={PAINT.plastic} strokeWidth={2.5} />
        <Path d="M34 34h28l-5 26H39z" fill={PAINT.lime} stroke={PAINT.plastic} strokeWidth={3} strokeLinejoin="round" />
        <Path d="M44 22h8l15 12H29z" fill={PAINT.plastic} stroke={PAINT.plastic} strokeWidth={3} strokeLinejoin="round" />
        <Circle cx={48} cy={46} r={5.5} fill="white" />
      </Svg>
    </View>
  );
}
