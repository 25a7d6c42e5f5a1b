import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';

const PULSE = {
  animationName: {
    '50%': { opacity: 0.45 },
  },
  animationDuration: 1200,
  animationIterationCount: 'infinite',
} as const;

export function Skeleton({ className }: { className?: string }) {
  const still = useReducedMotion();
  return (
    <View aria-hidden className={twMerge('h-14 overflow-hidden rounded-2xl', className)}>
      <Animated.View style={[
        { flex: 1 },
        !still && PULSE,
      ]}
      >
        <View className="flex-1 bg-skeleton" />
      </Animated.View>
    </View>
  );
}
