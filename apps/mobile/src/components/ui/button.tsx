import type { IconName } from './icon';
import type { TouchableProps } from './touchable';
import { ActivityIndicator } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useThemeColour } from './use-theme-colour';

const VARIANTS = {
  primary: { ground: 'bg-accent', text: 'text-on-accent', ink: 'on-accent' },
  secondary: { ground: 'bg-wash', text: 'text-ink', ink: 'ink' },
  danger: { ground: 'bg-danger-soft', text: 'text-danger', ink: 'danger' },
  plain: { ground: '', text: 'text-accent-ink', ink: 'accent-ink' },
} as const;

type SharedProps = Omit<TouchableProps, 'children'> & { label: string; variant?: keyof typeof VARIANTS };
type ButtonProps = SharedProps & { icon?: IconName; loading?: boolean; compact?: boolean };

export function Button({ label, variant = 'primary', icon, loading = false, compact = false, disabled, className, ...props }: ButtonProps) {
  const { ground, text, ink } = VARIANTS[variant];
  const spinnerColour = useThemeColour(ink);
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      className={twMerge('min-h-12 flex-row items-center justify-center gap-2 rounded-[30px] px-6 py-2', ground, compact && 'min-h-11 gap-1.5 px-4', disabled && 'opacity-50', className)}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={spinnerColour} />}
      {!loading && icon && <Icon name={icon} size={20} colour={ink} />}
      <Text variant={compact ? 'row' : 'body'} className={`shrink text-center font-semibold ${text}`}>{label}</Text>
    </Touchable>
  );
}

export function IconButton({ label, icon, variant = 'secondary', disabled, className, ...props }: SharedProps & { icon: IconName }) {
  const { ground, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      className={twMerge('size-11 items-center justify-center rounded-full active:scale-90', ground, disabled && 'opacity-40', className)}
      {...props}
    >
      <Icon
        name={icon}
        colour={variant === 'plain'
          ? 'muted'
          : ink}
      />
    </Touchable>
  );
}
