import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsNarrow } from './use-is-narrow';

/** Above this, three segments no longer fit across a phone. */
const MAX_FONT_SCALE = 1.4;

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
  className?: string;
};

export function SegmentedControl<Value extends string | number>({ label, options, value, onChange, disabled, className }: SegmentedControlProps<Value>) {
  const isNarrow = useIsNarrow();
  return (
    <View role="radiogroup" aria-label={label} className={twMerge('flex-row rounded-3xl bg-wash', disabled && 'opacity-50', className)}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable key={option.value} role="radio" aria-checked={selected} disabled={disabled} haptic="select" className={twMerge('min-h-11 min-w-11 rounded-3xl p-1', isNarrow ? 'shrink grow' : 'flex-1')} onPress={() => onChange(option.value)}>
            <View className={twMerge('grow items-center justify-center rounded-[20px] px-2 py-1', selected && 'bg-ink')}>
              <Text variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE} className={twMerge('text-center font-semibold text-ink', selected && 'text-on-ink')}>{option.label}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
