import type * as z from 'zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDiscardGuard } from '@/components/ui';
import { useWriteForm } from './use-write-form';

/** `useWriteForm` for a form that is a whole screen: it asks before discarding changes, and navigates back once `save` resolves. */
export function useScreenForm<Values extends object, Schema extends z.ZodType>(options: Parameters<typeof useWriteForm<Values, Schema>>[0]) {
  const [isSaved, setIsSaved] = useState(false);
  const form = useWriteForm<Values, Schema>({
    ...options,
    save: values => options.save(values).then(() => setIsSaved(true)),
  });
  const goBack = useEffectEvent(useDiscardGuard(form.dirty));

  useEffect(() => {
    if (isSaved)
      goBack();
  }, [isSaved]);

  return form;
}
