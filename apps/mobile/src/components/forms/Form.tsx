import { isErrorCode } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, ErrorText } from '@/components/ui';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { describeProblem } from '@/i18n';
import { space } from '@/theme';
import { TextField, type TextFieldProps } from './TextField';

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
}

/** The submit button, under any failure that belongs to no single field. */
export function FormFooter<Values extends FieldValues>({
  form,
  label,
}: FormFooterProps<Values>): ReactElement {
  return (
    <View style={styles.footer}>
      <ErrorText message={form.error} />
      <Button size="large" label={label} busy={form.busy} onPress={form.submit} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: space.md } });
