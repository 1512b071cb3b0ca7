import { useIsFocused } from '@react-navigation/native';
import { MAX_SEARCH_CHARACTERS } from '@sales-chat/core';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconX from '@tabler/icons-react-native/IconX';
import { useState, type ReactElement } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import { useBackKey } from '@/components/shared/useBackKey';
import { Icon, IconButton } from '@/components/ui';
import { useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { setSearchText, useSearch } from '@/stores/inbox/search';
import { radius, ROW, space, themedStyles, TOUCH_TARGET, typography, useTheme } from '@/theme';

function clear(): void {
  setSearchText('');
  Keyboard.dismiss();
}

export function SearchField(): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const strings = useStrings(inboxStrings);
  const typed = useSearch((state) => state.typed);
  const [isFocused, setIsFocused] = useState(false);
  const isOnScreen = useIsFocused();

  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon glyph={IconSearch} size={18} />
      <TextInput
        role="searchbox"
        aria-label={strings.search}
        placeholder={strings.searchPlaceholder}
        placeholderTextColor={colors.placeholder}
        keyboardAppearance={scheme}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_SEARCH_CHARACTERS}
        value={typed}
        onChangeText={setSearchText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {typed !== '' && isOnScreen && <ClearButton />}
    </View>
  );
}

/** While it is there, the back key ends the search too. */
function ClearButton(): ReactElement {
  const strings = useStrings(inboxStrings);
  useBackKey(clear);
  return <IconButton glyph={IconX} size={18} label={strings.clearSearch} onPress={clear} />;
}

const useStyles = themedStyles(({ colors }) => ({
  field: {
    ...ROW,
    gap: space.sm,
    marginHorizontal: space.lg,
    marginBottom: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  focused: { borderColor: colors.accentText },
  input: {
    ...typography.body,
    // iOS sets a single line off centre when it has a line height.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    color: colors.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
