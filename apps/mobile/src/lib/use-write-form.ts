import type { StandardSchemaV1 } from '@tanstack/react-form';
import type * as z from 'zod';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { ApiError } from './api/api-error';

type Options<Values, Schema extends z.ZodType> = {
  defaultValues: Values;
  schema: Schema;
  /** Gets the values as the schema has read them. What it throws is shown in the form. */
  save: (values: z.output<Schema>) => Promise<unknown>;
};

/** A form that ends in a write. The server's refusal stays beside its field until something is changed. */
export function useWriteForm<Values extends object, Schema extends z.ZodType>({ defaultValues, schema, save }: Options<Values, Schema>) {
  const [refusal, setRefusal] = useState<{ field?: string; message: string }>();
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema as unknown as StandardSchemaV1<Values> },
    listeners: {
      onChange: () => setRefusal(undefined),
    },
    async onSubmit({ value }) {
      setRefusal(undefined);
      await save(schema.parse(value)).catch((error: Error) => {
        const field = error instanceof ApiError && error.field !== undefined && error.field in defaultValues
          ? error.field
          : undefined;
        setRefusal({ field, message: error.message });
      });
    },
  });
  const saving = useStore(form.store, state => state.isSubmitting);
  return {
    form,
    saving,
    dirty: useStore(form.store, state => !state.isDefaultValue),
    submit: () => void (saving || form.handleSubmit()),
    /** Without a field, the refusal that is about none. */
    refusalOf: (field?: keyof Values) => (refusal?.field === field
      ? refusal?.message
      : undefined),
  };
}
