import type { ComponentProps } from 'react';
import { LIMITS } from '@porchlight/contract/limits';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui';

type PasswordFieldProps = Omit<ComponentProps<typeof FormTextField>, 'label'>;

const SHARED_PROPS = { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false } as const;

export function CurrentPasswordField(props: PasswordFieldProps) {
  const { t } = useTranslation('account');
  return <FormTextField {...SHARED_PROPS} label={t('currentPassword')} autoComplete="current-password" {...props} />;
}

export function NewPasswordField(props: PasswordFieldProps) {
  const { t } = useTranslation(['account', 'auth']);
  return <FormTextField {...SHARED_PROPS} label={t('newPassword')} hint={t('auth:passwordHint', { count: LIMITS.passwordMin })} autoComplete="new-password" enterKeyHint="go" {...props} />;
}
