import IconFileText from '@tabler/icons-react-native/IconFileText';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { useStrings } from '@/i18n';
import { composerStrings } from '@/i18n/strings/composer';
import { deletePhoto } from '@/services/photos/photoFiles';
import { mapFiles } from '@/stores/conversation/actions';
import { changeDraft, draftOf, useDraft } from '@/stores/conversation/drafts';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { bestEffort } from '@/utils/errors';
import { Photo } from './Photo';

const PREVIEW_SIZE = 100;

export function DraftFiles({ conversationId }: { conversationId: string }): ReactElement | null {
  const strings = useStrings(composerStrings);
  const styles = useStyles();
  const files = [
    ...useDraft(conversationId, ({ photos }) => photos),
    ...useDraft(conversationId, ({ documents }) => documents),
  ];
  if (files.length === 0) return null;

  function remove(id: string): void {
    changeDraft(
      conversationId,
      mapFiles(draftOf(conversationId), (file) => (file.id === id ? [] : file)),
    );
    void bestEffort(deletePhoto(id));
  }

  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
      {files.map(({ id, name }) => (
        <View key={id}>
          {name ? (
            <View style={styles.document}>
              <Icon glyph={IconFileText} size={28} />
              <Text variant="caption" color="body" numberOfLines={2}>
                {name}
              </Text>
            </View>
          ) : (
            <Photo photo={{ savedId: id }} size={PREVIEW_SIZE} />
          )}
          <Touchable
            aria-label={name ? strings.removeFile(name) : strings.removePhoto}
            onPress={() => remove(id)}
            style={styles.remove}
          >
            <View style={styles.disc}>
              <Icon glyph={IconX} size={16} color="onFill" />
            </View>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { gap: space.sm, padding: 6 },
  document: {
    width: 140,
    minHeight: PREVIEW_SIZE,
    justifyContent: 'space-between',
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.control,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: 5,
  },
  disc: { padding: space.xs, borderRadius: radius.full, backgroundColor: colors.backdrop },
}));
