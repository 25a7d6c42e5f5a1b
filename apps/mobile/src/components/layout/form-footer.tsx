import type { ComponentProps } from 'react';
import { Button, ErrorText } from '@/components/ui';
import { ScreenFooter } from './screen';

/** The submit button of a form that is a whole screen, below the error that belongs to no field. */
export function FormFooter({ error, ...buttonProps }: ComponentProps<typeof Button> & { error?: string | null }) {
  return (
    <ScreenFooter>
      <ErrorText message={error} />
      <Button {...buttonProps} />
    </ScreenFooter>
  );
}
