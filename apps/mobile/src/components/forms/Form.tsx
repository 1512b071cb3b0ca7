import { zodResolver } from '@hookform/resolvers/zod';
import { isErrorCode, type ErrorCode } from '@sales-chat/core';
import { useEffect, type ReactElement } from 'react';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { Button, ErrorText } from '@/components/ui';
import { describeProblem, problemCode } from '@/i18n';
import { space } from '@/theme';
import { vibrate } from '@/utils/vibrate';
import { TextField, type TextFieldProps } from './TextField';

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

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  form: SchemaForm<Values>;
  name: Path<Values>;
}

/** For an address, an id or a token, which the keyboard must leave as typed. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

/** A text field of a form, which Enter submits. */
export function FormField<Values extends FieldValues>({
  form,
  name,
  ...rest
}: FormFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  // The schema's message is an error code. The server's is already in words.
  const message = fieldState.error?.message;
  return (
    <TextField
      returnKeyType="go"
      onSubmitEditing={form.submit}
      {...rest}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={message && isErrorCode(message) ? describeProblem(message) : message}
    />
  );
}

interface FormFooterProps<Values extends FieldValues> {
  form: SchemaForm<Values>;
  label: string;
  guarded?: boolean;
}

/** The submit button, under any failure that belongs to no single field. */
export function FormFooter<Values extends FieldValues>({
  form,
  ...button
}: FormFooterProps<Values>): ReactElement {
  return (
    <View style={styles.footer}>
      <ErrorText message={form.error} />
      <Button size="large" {...button} busy={form.busy} onPress={form.submit} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: space.md } });
