import type { PressableProps } from 'react-native';
import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { haptics } from './haptics';

export type TouchableProps = Omit<PressableProps, 'onPress' | 'onLongPress' | 'disabled'> & {
  className?: string;
  disabled?: boolean;
  haptic?: keyof typeof haptics;
  onPress?: () => void;
  onLongPress?: () => void;
};

export function Touchable({ className, haptic = 'tap', role = 'button', onPress, onLongPress, ...props }: TouchableProps) {
  function press() {
    haptics[haptic]();
    onPress?.();
  }

  function hold() {
    haptics.hold();
    onLongPress?.();
  }

  return (
    <Pressable
      role={role}
      className={twMerge('active:opacity-60', className)}
      onPress={press}
      onLongPress={onLongPress && hold}
      onKeyDown={(event) => {
        // Pressable answers the space bar only as a button.
        if (event.nativeEvent.key === ' ' && role !== 'button' && !props.disabled) {
          event.preventDefault();
          press();
        }
      }}
      {...props}
    />
  );
}
