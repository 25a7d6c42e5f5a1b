import type { ReactNode } from 'react';
import type { IconName } from './icon';
import type { TouchableProps } from './touchable';
import { ScrollView, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ChipProps = Omit<TouchableProps, 'children' | 'role'> & {
  label: string;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'radio' | 'checkbox' | 'button';
};

export function Chip({ label, selected = false, icon, trailingIcon, role = 'radio', className, ...props }: ChipProps) {
  const ink = selected ? 'on-ink' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button'
        ? undefined
        : selected}
      haptic="select"
      className={twMerge('min-h-11 min-w-11 justify-center', props.disabled && 'opacity-50', className)}
      {...props}
    >
      <View className={twMerge('min-h-9 flex-row items-center justify-center gap-1.5 rounded-full bg-wash px-3.5', selected && 'bg-ink')}>
        {icon && <Icon name={icon} size={16} colour={ink} />}
        <Text variant="secondary" numberOfLines={1} className={twMerge('shrink font-medium text-ink', selected && 'text-on-ink')}>{label}</Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} colour={ink} />}
      </View>
    </Touchable>
  );
}

/** Scrolls sideways, out to the edges of the gutter that it sits in. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false} className="-mx-4 shrink-0 grow-0">
      <View role="group" aria-label={label} className="flex-row gap-2 px-4">{children}</View>
    </ScrollView>
  );
}
