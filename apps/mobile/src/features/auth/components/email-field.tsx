import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui';

export function EmailField(props: Omit<ComponentProps<typeof FormTextField>, 'label'> & { label?: string }) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
