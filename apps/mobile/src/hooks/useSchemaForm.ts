import { zodResolver } from '@hookform/resolvers/zod';
import type { ErrorCode } from '@sales-chat/core';
import { useEffect } from 'react';
import { useForm, type Control, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { describeProblem, problemCode } from '@/i18n';
import { vibrate } from '@/utils/vibrate';

interface SchemaFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaults: DefaultValues<Values>;
  /** The field under which each of the server's refusals belongs. Any other is the form's `error`. */
  fieldOf?: Partial<Record<ErrorCode, Path<Values>>>;
  onSubmit: (values: Values) => Promise<void>;
}

export interface SchemaForm<Values extends FieldValues> {
  control: Control<Values>;
  busy: boolean;
  error: string | undefined;
  submit: () => void;
  reset: () => void;
}

/** A form checked by the API's own schema. What was typed stays until it has gone through. */
export function useSchemaForm<Values extends FieldValues>(
  options: SchemaFormOptions<Values>,
): SchemaForm<Values> {
  const { schema, defaults, fieldOf, onSubmit } = options;
  const { control, handleSubmit, setError, reset, formState } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: defaults,
  });

  const { isSubmitSuccessful } = formState;
  useEffect(() => {
    if (isSubmitSuccessful) reset();
  }, [isSubmitSuccessful, reset]);

  const send = handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (problem) {
      vibrate('failed');
      const code = problemCode(problem);
      setError(
        (code && fieldOf?.[code]) ?? 'root',
        { message: describeProblem(problem) },
        { shouldFocus: true },
      );
    }
  });

  return {
    control,
    busy: formState.isSubmitting,
    error: formState.errors.root?.message,
    submit: () => void (formState.isSubmitting || send()),
    reset: () => reset(),
  };
}
