import { countCharacters, MAX_PHOTOS_PER_REPLY, MAX_REPLY_CHARACTERS } from '@sales-chat/core';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import { memo, useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { ErrorText, IconButton, Text } from '@/components/ui';
import { describeProblem, useStrings } from '@/i18n';
import { composerStrings } from '@/i18n/strings/composer';
import { filesOf } from '@/stores/conversation/actions';
import { changeDraft, draftOf, isBlank, useDraft, useHasDraft } from '@/stores/conversation/drafts';
import { completeSlash } from '@/stores/conversation/savedReplies';
import { radius, space, themedStyles, TOUCH_TARGET, typography, useTheme } from '@/theme';
import { ComposerTools, useAttaching } from './ComposerTools';
import { DraftFiles } from './DraftFiles';
import { SlashMatches } from './SavedReplies';
import { useComposerKeys } from './useComposerKeys';

const COUNTER_FROM = MAX_REPLY_CHARACTERS - 200;

interface ComposerProps {
  conversationId: string;
  onSend: () => void;
}

export const Composer = memo(function Composer({ conversationId, onSend }: ComposerProps): ReactElement {
  const strings = useStrings(composerStrings);
  const styles = useStyles();
  const { colors } = useTheme();
  const attaching = useAttaching(conversationId);
  const [isFocused, setIsFocused] = useState(false);
  // The field has no maximum length, which would silently cut a pasted text.
  const nearLimit = useDraft(conversationId, ({ text }) =>
    text.length > COUNTER_FROM ? countCharacters(text.trim()) : 0,
  );
  const isTooLong = nearLimit > MAX_REPLY_CHARACTERS;
  // Cancel sending joins a reply's files to the draft's.
  const hasTooManyFiles = useDraft(conversationId, (draft) => filesOf(draft).length > MAX_PHOTOS_PER_REPLY);
  const refusal = isTooLong ? 'reply_too_long' : hasTooManyFiles ? 'too_many_photos' : null;
  const canSend = useHasDraft(conversationId) && !refusal && !attaching.isBusy;

  function send(): void {
    // The draft is read afresh, as a second tap can come before the first has been drawn.
    if (completeSlash(conversationId) || !canSend || isBlank(draftOf(conversationId))) return;
    attaching.clearProblem();
    onSend();
  }

  return (
    <View style={styles.composer}>
      <SlashMatches conversationId={conversationId} />
      <ErrorText message={refusal ? describeProblem(refusal) : attaching.problem} />
      {nearLimit > COUNTER_FROM && (
        <Text variant="caption" color={isTooLong ? 'dangerText' : 'secondary'} align="right">
          {`${nearLimit} / ${MAX_REPLY_CHARACTERS}`}
        </Text>
      )}
      <View style={[styles.capsule, isFocused && styles.focused]}>
        <DraftFiles conversationId={conversationId} />
        <View style={styles.line}>
          <ComposerTools conversationId={conversationId} attaching={attaching} />
          <DraftField
            conversationId={conversationId}
            onEnter={send}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
          <IconButton
            glyph={IconArrowUp}
            label={strings.send}
            color={canSend ? 'onFill' : 'secondary'}
            disabled={!canSend}
            onPress={send}
            style={[styles.round, { backgroundColor: canSend ? colors.accentFill : colors.control }]}
          />
        </View>
      </View>
    </View>
  );
});

interface DraftFieldProps extends Pick<TextInputProps, 'onFocus' | 'onBlur'> {
  conversationId: string;
  onEnter: () => void;
}

/** A component of its own, so that a keystroke renders only the field. */
function DraftField({ conversationId, onEnter, ...focusProps }: DraftFieldProps): ReactElement {
  const strings = useStrings(composerStrings);
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const value = useDraft(conversationId, ({ text }) => text);
  const keys = useComposerKeys(value, onEnter);
  return (
    <TextInput
      multiline
      aria-label={strings.message}
      placeholder={strings.message}
      placeholderTextColor={colors.placeholder}
      keyboardAppearance={scheme}
      value={value}
      onChangeText={(text) => changeDraft(conversationId, { text })}
      style={styles.input}
      {...focusProps}
      {...keys}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  composer: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
  capsule: {
    padding: 3,
    borderRadius: 26,
    borderWidth: 1,
    borderColor: colors.composerRim,
    backgroundColor: colors.composer,
  },
  focused: { borderColor: colors.secondary },
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    ...typography.body,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingVertical: 11,
    paddingLeft: 0,
    paddingRight: space.sm,
    color: colors.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  round: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radius.full },
}));
