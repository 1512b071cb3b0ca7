import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings, useLanguage, useStrings } from '@/i18n';
import { formatFullDate, formatTimeOfDay } from '@/i18n/time';
import { space } from '@/theme';
import { TextField, type TextFieldProps } from './TextField';

interface ParsedFieldProps extends TextFieldProps {
  /** What `parseDate` or `parseTime` made of the text. It is shown under the field, to be checked. */
  parsed: string | null;
  /** Whether text that cannot be read is an error yet. */
  isChecked: boolean;
}

const TYPED_OVER = { selectTextOnFocus: true, autoCorrect: false, autoComplete: 'off' } as const;

export function DateField({ parsed, isChecked, ...field }: ParsedFieldProps): ReactElement {
  const { dateHint } = useStrings(commonStrings);
  const language = useLanguage();
  const error = isChecked && !parsed ? dateHint : undefined;
  const help = parsed ? formatFullDate(parsed, language) : undefined;
  return (
    <View style={styles.column}>
      <TextField {...TYPED_OVER} {...field} help={help} error={error} />
    </View>
  );
}

export function TimeField({ parsed, isChecked, ...field }: ParsedFieldProps): ReactElement {
  const { timeHint } = useStrings(commonStrings);
  const language = useLanguage();
  const error = isChecked && !parsed ? timeHint : undefined;
  const help = field.help ?? (parsed && formatTimeOfDay(parsed, language));
  return (
    <View style={styles.column}>
      <TextField
        {...TYPED_OVER}
        {...field}
        keyboardType="numbers-and-punctuation"
        help={help && help !== field.value ? help : undefined}
        error={error}
      />
    </View>
  );
}

/** Date and time fields side by side. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  column: { flex: 1 },
});
