import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { cancelAnimation, Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text, useThemeColour } from '@/components/ui';

const ROTATION_PERIOD_MS = 3500;
const VIEW_BOX = '-50 -50 100 100';

/** SVG has no conic gradient. Translucent sectors with a common leading edge approximate one. */
const SECTOR_PATHS = Array.from({ length: 30 }, (_, index) => {
  const angle = (index + 1) * Math.PI / 60;
  return `M0 0L0 -49A49 49 0 0 0 ${-49 * Math.sin(angle)} ${-49 * Math.cos(angle)}z`;
});

function Sweep({ colour }: { colour: string }) {
  const rotation = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${rotation.get() * 360}deg` },
    ],
  }));
  useEffect(() => {
    rotation.set(withRepeat(withTiming(1, { duration: ROTATION_PERIOD_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(rotation);
  }, [rotation]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {SECTOR_PATHS.map(sector => <Path key={sector} d={sector} fill={colour} fillOpacity={0.025} />)}
      </Svg>
    </Animated.View>
  );
}

export function Radar({ remainingSeconds, size }: { remainingSeconds: number; size: number }) {
  const { t } = useTranslation('addDevice');
  const accent = useThemeColour('accent');
  const time = `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`;
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0 overflow-hidden">
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          {[49, 38, 27].map(radius => <Circle key={radius} r={radius} fill={accent} fillOpacity={0.1} stroke={accent} strokeOpacity={0.45} strokeWidth={0.35} />)}
        </Svg>
        <Sweep colour={accent} />
      </View>
      <View accessible role="timer" aria-label={`${t('searching.timeLeft')} ${time}`} className="size-20 items-center justify-center rounded-full bg-accent shadow-raised">
        <Text
          variant="headline"
          allowFontScaling={false}
          className="text-on-accent"
          style={{
            fontVariant: ['tabular-nums'],
          }}
        >
          {time}
        </Text>
      </View>
    </View>
  );
}
