import type { ViewProps } from 'react-native';

export type Adjustable = {
  label: string;
  value: number;
  /** The value as it is read out, with its unit. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  /** For a screen reader's swipe, and the page keys. */
  largeStep?: number;
  disabled?: boolean;
  onChange: (value: number) => void;
};

export function clamp(value: number, { min, max }: { min: number; max: number }): number {
  return Math.min(max, Math.max(min, value));
}

/** Lets a keyboard and a screen reader work a control that fingers drag. */
export function adjustableProps({ label, value, valueText, min, max, step = 1, largeStep = step * 10, disabled = false, onChange }: Adjustable): ViewProps {
  const targets: Record<string, number | undefined> = {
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

  function move(how: string): boolean {
    const target = targets[how];
    if (disabled || target === undefined)
      return false;
    onChange(clamp(target, { min, max }));
    return true;
  }

  return {
    'accessible': true,
    'role': 'slider',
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
    'onAccessibilityAction': event => move(event.nativeEvent.actionName),
    'onKeyDown': event => move(event.nativeEvent.key) && event.preventDefault(),
  };
}
