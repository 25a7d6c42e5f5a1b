import type { StandardSchemaV1 } from '@tanstack/react-form';
import type { TextInputInstance } from 'react-native';
import type * as z from 'zod';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useRef, useState } from 'react';
import { ApiError } from './api/api-error';

type Options<Values, Schema extends z.ZodType> = {
  defaultValues: Values;
  schema: Schema;
  /** Receives the values parsed by `schema`. If it rejects, the form shows the error's message. */
  save: (values: z.output<Schema>) => Promise<unknown>;
};

/** A form that submits to the server. The first invalid input receives the focus, which scrolls it into view. */
export function useWriteForm<Values extends object, Schema extends z.ZodType>({ defaultValues, schema, save }: Options<Values, Schema>) {
  const inputsRef = useRef(new Map<PropertyKey | undefined, TextInputInstance | null>());
  const [saveError, setSaveError] = useState<{ field?: string; message: string }>();

  function handleSaveError(error: Error) {
    const field = error instanceof ApiError
      ? error.field
      : undefined;
    const input = inputsRef.current.get(field);
    input?.focus();
    setSaveError({
      field: input ? field : undefined,
      message: error.message,
    });
  }

  const form = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema as unknown as StandardSchemaV1<Values> },
    listeners: {
      onChange: () => setSaveError(undefined),
    },
    onSubmitInvalid: ({ value }) => inputsRef.current.get(schema.safeParse(value).error?.issues[0]?.path[0])?.focus(),
    async onSubmit({ value }) {
      setSaveError(undefined);
      await save(schema.parse(value)).catch(handleSaveError);
    },
  });
  const saving = useStore(form.store, state => state.isSubmitting);

  return {
    form,
    saving,
    dirty: useStore(form.store, state => !state.isDefaultValue),
    submit() {
      if (!saving)
        void form.handleSubmit();
    },
    /** The error from `save`, unless a mounted input shows it. */
    formError: saveError?.field === undefined
      ? saveError?.message
      : undefined,
    getInputProps: (name: keyof Values) => ({
      ref: (input: TextInputInstance | null) => void inputsRef.current.set(name, input),
      error: saveError?.field === name
        ? saveError.message
        : undefined,
    }),
    focusInput: (name: keyof Values) => inputsRef.current.get(name)?.focus(),
  };
}
