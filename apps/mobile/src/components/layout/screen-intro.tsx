import type { IconName, Tone } from '@/components/ui';
import { View } from 'react-native';
import { IconDisc, Text } from '@/components/ui';

export function ScreenIntro({ icon, tone, title, hint }: { icon: IconName; tone: Tone; title: string; hint: string }) {
  return (
    <View className="w-full max-w-md items-center gap-1 self-center px-2">
      <IconDisc icon={icon} tone={tone} size={88} />
      <Text role="heading" aria-level={2} variant="headline" className="pt-2 text-center">{title}</Text>
      <Text variant="secondary" className="max-w-full text-center">{hint}</Text>
    </View>
  );
}
