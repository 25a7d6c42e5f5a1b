import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';
import { Card } from './card';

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

/** The loading state of a titled `RowGroup`. */
export function RowGroupSkeleton({ rowCount }: { rowCount: number }) {
  const rowIndexes = Array.from({ length: rowCount }, (_, index) => index);
  return (
    <View className="gap-2.5">
      <Skeleton className="mx-1 h-6 w-24 rounded-lg" />
      <Card className="gap-6">
        {rowIndexes.map(rowIndex => (
          <View key={rowIndex} className="flex-row items-center gap-3">
            <Skeleton className="size-10 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-3/5" />
              <Skeleton className="h-3 w-2/5" />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}
