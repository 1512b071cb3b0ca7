import { createContext, useContext, useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { ErrorText, Text } from '@/components/ui';
import { radius, space, themedStyles, typography, useTheme } from '@/theme';
import { SheetTextInput } from './SheetTextInput';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: (input: TextInput | null | undefined) => void;
  label: string;
  help?: string;
  error?: string;
}

/** True inside a sheet, which a field must lift above the keyboard. */
export const InSheetContext = createContext(false);

export function TextField({ label, help, error, style, ...rest }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const Input = useContext(InSheetContext) ? SheetTextInput : TextInput;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="title">
        {label}
      </Text>
      <Input
        aria-label={label}
        placeholderTextColor={colors.placeholder}
        keyboardAppearance={scheme}
        submitBehavior="submit"
        blurOnSubmit={false}
        {...rest}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, focused && styles.focused, error ? styles.invalid : null, style]}
      />
      <ErrorText message={error} />
      {help ? <Text variant="footnote">{help}</Text> : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    ...typography.body,
    // iOS sets a single line off centre when it has a line height.
    lineHeight: undefined,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.control,
    backgroundColor: colors.control,
    color: colors.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.dangerText },
}));
