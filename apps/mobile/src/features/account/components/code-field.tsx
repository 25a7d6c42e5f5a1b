import type { ComponentProps } from 'react';
import { useEffect, useEffectEvent } from 'react';
import { FormTextField } from '@/components/ui';

type CodeFieldProps = ComponentProps<typeof FormTextField> & {
  /** The code from a deep link, which may arrive while the field is mounted. It replaces the field's value. */
  linkedCode?: string;
};

export function CodeField({ linkedCode, field, ...props }: CodeFieldProps) {
  const setCode = useEffectEvent((code: string) => field.handleChange(code));
  useEffect(() => {
    if (linkedCode)
      setCode(linkedCode);
  }, [linkedCode]);
  return <FormTextField field={field} placeholder="XXXXX-XXXXX" autoCapitalize="characters" autoComplete="one-time-code" autoCorrect={false} enterKeyHint="go" {...props} />;
}
