import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text, Touchable } from '@/components/ui';

/** Above this, a label is wider than its column. */
const MAX_FONT_SCALE = 1.3;

type Swatch = { label: string; colour: string; selected: boolean; onPress: () => void };

export function Swatches({ label, swatches, disabled }: { label: string; swatches: Swatch[]; disabled?: boolean }) {
  return (
    <View role="radiogroup" aria-label={label} className={twMerge('flex-row flex-wrap justify-center gap-y-2', disabled && 'opacity-40')}>
      {swatches.map(swatch => (
        <Touchable key={swatch.label} role="radio" aria-checked={swatch.selected} disabled={disabled} haptic="select" className="w-1/4 items-center gap-0.5 rounded-xl" onPress={swatch.onPress}>
          <View className={twMerge('size-12 rounded-full border-2 border-transparent p-0.75', swatch.selected && 'border-ink')}>
            <View className="flex-1 rounded-full border border-wash" style={{ backgroundColor: swatch.colour }} />
          </View>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} className={twMerge('text-center', swatch.selected && 'text-ink')}>{swatch.label}</Text>
        </Touchable>
      ))}
    </View>
  );
}
