import { countCharacters, MAX_PHOTOS_PER_REPLY, MAX_REPLY_CHARACTERS } from '@sales-chat/core';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import { memo, useState, type ReactElement } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { ErrorText, IconButton, Text } from '@/components/ui';
import { useComposerKeys } from '@/hooks/queue/useComposerKeys';
import { describeProblem, useStrings } from '@/i18n';
import { queueStrings } from '@/i18n/strings/queue';
import { pickPhotos } from '@/services/photos/pickPhotos';
import { changeDraft, draftOf, isBlank, useDraft } from '@/stores/queue/drafts';
import { radius, space, themedStyles, TOUCH_TARGET, typography, useTheme } from '@/theme';
import { logUnexpected } from '@/utils/errors';
import { DraftPhotos } from './DraftPhotos';

const COUNTER_FROM = MAX_REPLY_CHARACTERS - 200;

export const Composer = memo(function Composer({
  conversationId,
  onSend,
}: {
  conversationId: string;
  onSend: () => void;
}): ReactElement {
  const strings = useStrings(queueStrings);
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const draft = useDraft(conversationId);
  const [isPicking, setIsPicking] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const [photoProblem, setPhotoProblem] = useState<string>();

  // The field has no maximum length, which would silently cut a pasted text.
  const length = countCharacters(draft.text.trim());
  const isTooLong = length > MAX_REPLY_CHARACTERS;
  const canSend = !isBlank(draft) && !isTooLong && !isPicking;

  function send(): void {
    if (!canSend) return;
    setPhotoProblem(undefined);
    onSend();
  }

  async function addPhotos(): Promise<void> {
    setPhotoProblem(undefined);
    try {
      const { photos, refusal } = await pickPhotos(MAX_PHOTOS_PER_REPLY - draft.photos.length, () =>
        setIsPicking(true),
      );
      changeDraft(conversationId, { photos: [...draftOf(conversationId).photos, ...photos] });
      setPhotoProblem(refusal && describeProblem(refusal));
    } catch (error) {
      logUnexpected(error);
      setPhotoProblem(strings.photoNotSaved);
    }
    setIsPicking(false);
  }

  const keys = useComposerKeys(draft.text, send);
  const problem = isTooLong ? describeProblem('reply_too_long') : photoProblem;

  return (
    <View style={styles.composer}>
      <ErrorText message={problem} />
      {length > COUNTER_FROM && (
        <Text variant="caption" color={isTooLong ? 'dangerText' : 'secondary'} align="right">
          {`${length} / ${MAX_REPLY_CHARACTERS}`}
        </Text>
      )}
      <View style={[styles.capsule, isFocused && styles.focused]}>
        <DraftPhotos conversationId={conversationId} photos={draft.photos} />
        <View style={styles.line}>
          {isPicking ? (
            <ActivityIndicator color={colors.accentText} style={styles.round} />
          ) : (
            <IconButton glyph={IconPhoto} label={strings.addPhoto} color="secondary" onPress={addPhotos} />
          )}
          <TextInput
            multiline
            aria-label={strings.message}
            placeholder={strings.message}
            placeholderTextColor={colors.placeholder}
            keyboardAppearance={scheme}
            value={draft.text}
            onChangeText={(text) => changeDraft(conversationId, { text })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
            {...keys}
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
