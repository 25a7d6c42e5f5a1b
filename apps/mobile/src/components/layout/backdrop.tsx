import { useId } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';
import { useIsDark, useThemeColour } from '@/components/ui';

const CLOUD = 'M18 44a18 18 0 0 1 3-35.7A26 26 0 0 1 68 4a20 20 0 0 1 28 13a13.5 13.5 0 0 1 0 27z';

/** Scattered by irrational steps, which look random and never move. */
const STARS = Array.from({ length: 18 }, (_, index) => ({
  across: (index * 0.618 + 0.07) % 1,
  down: ((index * index * 0.137 + 0.11) % 1) * 0.42,
  radius: 0.6 + (index % 3) * 0.3,
}));

export function Backdrop() {
  const id = useId();
  const { width, height } = useWindowDimensions();
  const dark = useIsDark();
  const glows = {
    lime: useThemeColour('glow'),
    sky: useThemeColour('glow-sky'),
  };
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden bg-ground">
      <Svg width={width} height={height}>
        <Defs>
          {Object.entries(glows).map(([name, colour]) => (
            <RadialGradient key={name} id={id + name}>
              <Stop offset={0} stopColor={colour} />
              <Stop offset={0.5} stopColor={colour} stopOpacity={0.55} />
              <Stop offset={1} stopColor={colour} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        <Ellipse cx={width * 0.75} cy={height * 0.2} rx={width * 0.85} ry={height * 0.36} fill={`url(#${id}sky)`} />
        <Ellipse cx={width * (dark ? 0.5 : 0.08)} cy={0} rx={width * 0.85} ry={height * 0.36} fill={`url(#${id}lime)`} />
        {dark && STARS.map(star => <Circle key={star.across} cx={star.across * width} cy={star.down * height} r={star.radius} fill="white" opacity={0.4 - star.down * 0.7} />)}
        <Path d={CLOUD} fill="white" opacity={dark ? 0.025 : 0.5} transform={`translate(${width - 96} 78) scale(1.25)`} />
        <Path d={CLOUD} fill="white" opacity={dark ? 0.02 : 0.4} transform="translate(-38 150)" />
      </Svg>
    </View>
  );
}
