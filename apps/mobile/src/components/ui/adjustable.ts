import type { ViewProps } from 'react-native';

export type Adjustable = {
  label: string;
  value: number;
  /** The value as a screen reader announces it, with its unit. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  /** The step for PageUp, PageDown and a screen reader's increment and decrement actions. */
  largeStep?: number;
  disabled?: boolean;
  onChange: (value: number) => void;
};

export function clamp(value: number, { min, max }: { min: number; max: number }): number {
  return Math.min(max, Math.max(min, value));
}

/** View props that make a draggable control operable by keyboard and screen reader. */
export function adjustableProps({ label, value, valueText, min, max, step = 1, largeStep = step * 10, disabled = false, onChange }: Adjustable): ViewProps {
  const valueByInput: Record<string, number | undefined> = {
    ArrowRight: value + step,
    ArrowUp: value + step,
    ArrowLeft: value - step,
    ArrowDown: value - step,
    PageUp: value + largeStep,
    PageDown: value - largeStep,
    Home: min,
    End: max,
    increment: value + largeStep,
    decrement: value - largeStep,
  };

  /** `input` is a key or an accessibility action name. Returns whether it was handled. */
  function handleInput(input: string): boolean {
    const nextValue = valueByInput[input];
    if (disabled || nextValue === undefined)
      return false;
    onChange(clamp(nextValue, { min, max }));
    return true;
  }

  return {
    'accessible': true,
    // React Native does not map role="slider" to iOS's adjustable trait, which VoiceOver needs to change the value.
    'accessibilityRole': 'adjustable',
    'tabIndex': disabled
      ? -1
      : 0,
    'aria-label': label,
    'aria-disabled': disabled,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    'accessibilityActions': [
      { name: 'increment' },
      { name: 'decrement' },
    ],
    'onAccessibilityAction': event => handleInput(event.nativeEvent.actionName),
    'onKeyDown': event => handleInput(event.nativeEvent.key) && event.preventDefault(),
  };
}
