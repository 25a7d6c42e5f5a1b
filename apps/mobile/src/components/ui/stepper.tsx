import type { Adjustable } from './adjustable';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clamp } from './adjustable';
import { IconButton } from './button';
import { Text } from './text';

export function Stepper({ label, value, valueText, min, max, step = 1, disabled, onChange }: Omit<Adjustable, 'largeStep'>) {
  const { t } = useTranslation('common');
  const move = (by: number) => onChange(clamp(value + by, { min, max }));
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <Text variant="row" className="shrink">{label}</Text>
      <View className="flex-row items-center gap-2">
        <IconButton icon="minus" haptic="select" label={t('decrease', { label })} disabled={disabled || value <= min} onPress={() => move(-step)} />
        <Text aria-live="polite" className="min-w-16 text-center font-semibold tabular-nums">{valueText}</Text>
        <IconButton icon="plus" haptic="select" label={t('increase', { label })} disabled={disabled || value >= max} onPress={() => move(step)} />
      </View>
    </View>
  );
}
