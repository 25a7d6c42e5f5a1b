import type { AnyFieldApi } from '@tanstack/react-form';
import type { Ref } from 'react';
import type { TextInputInstance, TextInputProps } from 'react-native';
import type { IconName } from './icon';
import { useStore } from '@tanstack/react-form';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, TextInput, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { IconButton } from './button';
import { Icon } from './icon';
import { MAX_FONT_SCALE, Text } from './text';
import { useThemeColour } from './use-theme-colour';

type TextFieldProps = TextInputProps & {
  label: string;
  /** For a search box, whose icon and placeholder say what it is. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  ref?: Ref<TextInputInstance>;
};

export function ErrorText({ message }: { message?: string | null }) {
  // VoiceOver and TalkBack do not announce a view for its alert role.
  useEffect(() => {
    if (message)
      AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return Boolean(message) && <Text role="alert" variant="secondary" className="px-1 text-danger">{message}</Text>;
}

export function TextField({ label, hideLabel, hint, error, icon, className, secureTextEntry, onFocus, onBlur, ...props }: TextFieldProps) {
  const { t } = useTranslation('common');
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const muted = useThemeColour('muted');
  return (
    <View className={twMerge('gap-1.5', className)}>
      {!hideLabel && <Text aria-hidden variant="secondary" className="px-1 font-medium">{label}</Text>}
      <View className={twMerge('flex-row items-center rounded-xl border-[1.5px] border-line bg-card dark:bg-field', icon && 'pl-3', focused && 'border-outline', error && 'border-danger')}>
        {icon && <Icon name={icon} size={20} colour="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          className="min-h-12 min-w-0 flex-1 px-3 font-normal text-[16px] text-ink web:outline-none"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={muted}
          secureTextEntry={secureTextEntry && !revealed}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {secureTextEntry && (
          <IconButton variant="plain" icon={revealed ? 'eye-off-outline' : 'eye-outline'} label={t(revealed ? 'conceal' : 'reveal')} onPress={() => setRevealed(!revealed)} />
        )}
      </View>
      <ErrorText message={error} />
      {!error && Boolean(hint) && <Text variant="caption" className="px-1 font-normal">{hint}</Text>}
    </View>
  );
}

/** A field's first error, held back until the person has left the field or tried to submit. */
function useFieldError(field: AnyFieldApi): string | undefined {
  const meta = useStore(field.store, state => state.meta);
  const submitted = useStore(field.form.store, state => state.submissionAttempts > 0);
  const error: string | { message: string } | undefined = meta.errors[0];
  if (!meta.isBlurred && !submitted)
    return undefined;
  return typeof error === 'string'
    ? error
    : error?.message;
}

export function FormTextField({ field, error, ...props }: TextFieldProps & { field: AnyFieldApi }) {
  const value: string = useStore(field.store, state => state.value);
  const ownError = useFieldError(field);
  return <TextField value={value} error={ownError ?? error} onChangeText={field.handleChange} onBlur={field.handleBlur} {...props} />;
}

/** The error of a field that is chosen, not typed. */
export function FieldError({ field }: { field: AnyFieldApi }) {
  return <ErrorText message={useFieldError(field)} />;
}
