import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from './text';
import { Touchable } from './touchable';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
  className?: string;
};

export function SegmentedControl<Value extends string | number>({ label, options, value, onChange, disabled, className }: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className={twMerge('flex-row rounded-full bg-wash', disabled && 'opacity-50', className)}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable key={option.value} role="radio" aria-checked={selected} disabled={disabled} haptic="select" className="min-h-11 flex-1 rounded-full p-1" onPress={() => onChange(option.value)}>
            <View className={twMerge('grow items-center justify-center rounded-full px-2 py-1', selected && 'bg-ink')}>
              <Text variant="secondary" className={twMerge('text-center font-semibold text-ink', selected && 'text-on-ink')}>{option.label}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
