import { View } from 'react-native';
import { Text } from '@/components/ui';

const SIZES = {
  small: { disc: 'size-10 bg-accent-soft', text: 'text-accent-ink', variant: 'section' },
  large: { disc: 'size-22 bg-accent', text: 'text-on-accent', variant: 'display' },
} as const;

export function Avatar({ name, size = 'small' }: { name: string; size?: keyof typeof SIZES }) {
  const { disc, text, variant } = SIZES[size];
  // Destructuring iterates by code point, so a surrogate pair stays intact.
  const [initial = ''] = name;
  return (
    <View aria-hidden className={`items-center justify-center rounded-full ${disc}`}>
      <Text variant={variant} allowFontScaling={false} className={text}>{initial.toUpperCase()}</Text>
    </View>
  );
}
