import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, ErrorText } from '@/components/ui';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { space } from '@/theme';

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
