import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';
import { Touchable } from './touchable';

const TRAVEL = 20;

export type SwitchProps = { label: string; value: boolean; onChange: (value: boolean) => void; disabled?: boolean };

export function SwitchTrack({ value }: { value: boolean }) {
  const slide = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(Number(value) * TRAVEL, { duration: 200 }),
      },
    ],
  }));
  return (
    <View className={twMerge('h-8 w-13 justify-center rounded-full bg-skeleton px-1', value && 'bg-accent')}>
      <Animated.View style={[
        { width: 24 },
        slide,
      ]}
      >
        <View className={twMerge('size-6 rounded-full bg-outline', value && 'bg-on-accent')} />
      </Animated.View>
    </View>
  );
}

export function Switch({ label, value, onChange, disabled }: SwitchProps) {
  return (
    <Touchable role="switch" aria-label={label} aria-checked={value} disabled={disabled} haptic="select" className={twMerge('min-h-11 justify-center', disabled && 'opacity-40')} onPress={() => onChange(!value)}>
      <SwitchTrack value={value} />
    </Touchable>
  );
}
