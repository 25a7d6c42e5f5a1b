import type { PickerItem, RenderItemProps } from '@quidone/react-native-wheel-picker';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { adjustableProps, haptics, Text } from '@/components/ui';
import { WheelPicker } from './wheel-picker';

const ITEM_HEIGHT = 44;
/** Larger text would be clipped by the wheels' fixed widths. */
const MAX_FONT_SCALE = 1.15;

type NumberWheelProps = {
  label: string;
  /** In ascending order. Must include `value`. */
  options: readonly number[];
  value: number;
  width: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
};

export function WheelText({ children }: { children: ReactNode }) {
  return (
    <View aria-hidden className="justify-center" style={{ height: ITEM_HEIGHT }}>
      <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-center tabular-nums">{children}</Text>
    </View>
  );
}

function renderItem({ item }: RenderItemProps<PickerItem<number>>) {
  return <WheelText>{item.label}</WheelText>;
}

/** Lays wheels out side by side, over one band that marks the selection. */
export function WheelGroup({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row items-center justify-center">
      <View className="absolute inset-x-0 rounded-xl bg-wash" style={{ height: ITEM_HEIGHT }} />
      {children}
    </View>
  );
}

/** Screen readers and keyboards see one adjustable control instead of the list of items. */
export function NumberWheel({ label, options, value, width, formatValue, onChange }: NumberWheelProps) {
  const items = options.map(option => ({
    value: option,
    label: formatValue(option),
  }));
  const accessibilityProps = adjustableProps({
    label,
    value: options.indexOf(value),
    valueText: formatValue(value),
    min: 0,
    max: options.length - 1,
    largeStep: 1,
    onChange: index => onChange(options[index] ?? value),
  });
  return (
    <View {...accessibilityProps} className="overflow-hidden rounded-xl">
      <View aria-hidden>
        <WheelPicker
          data={items}
          value={value}
          width={width}
          itemHeight={ITEM_HEIGHT}
          renderItem={renderItem}
          renderOverlay={null}
          onValueChanging={haptics.select}
          onValueChanged={({ item }) => onChange(item.value)}
        />
      </View>
    </View>
  );
}
