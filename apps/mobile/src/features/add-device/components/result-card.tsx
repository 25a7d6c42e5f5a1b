import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Card, Text, useIsNarrow } from '@/components/ui';

type ResultCardProps = { picture: ReactNode; title: string; detail: string; children?: ReactNode };

export function ResultCard({ picture, title, detail, children }: ResultCardProps) {
  const isNarrow = useIsNarrow();
  return (
    <Animated.View entering={FadeInDown.duration(400)}>
      <Card className="flex-row items-center gap-3 rounded-[20px] p-3">
        <View className="size-12 items-center justify-center">{picture}</View>
        <View aria-live="polite" className="flex-1">
          <Text variant="row" className="font-semibold">{title}</Text>
          <Text variant="secondary">{detail}</Text>
          {isNarrow && Boolean(children) && <View className="items-start pt-2">{children}</View>}
        </View>
        {!isNarrow && children}
      </Card>
    </Animated.View>
  );
}
