import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { UnsentPhoto } from '@/components/messages/Photo';
import { Icon, Touchable } from '@/components/ui';
import { useStrings } from '@/i18n';
import { queueStrings } from '@/i18n/strings/queue';
import { deletePhoto } from '@/services/photos/photoFiles';
import type { SavedPhoto } from '@/stores/queue/actions';
import { changeDraft } from '@/stores/queue/drafts';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { bestEffort } from '@/utils/errors';

const PREVIEW_SIZE = 100;

export function DraftPhotos({
  conversationId,
  photos,
}: {
  conversationId: string;
  photos: SavedPhoto[];
}): ReactElement | null {
  const strings = useStrings(queueStrings);
  const styles = useStyles();
  if (photos.length === 0) return null;

  function remove(id: string): void {
    changeDraft(conversationId, { photos: photos.filter((photo) => photo.id !== id) });
    void bestEffort(deletePhoto(id));
  }

  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.strip}>
      {photos.map(({ id }) => (
        <View key={id}>
          <UnsentPhoto id={id} size={PREVIEW_SIZE} />
          <Touchable aria-label={strings.removePhoto} onPress={() => remove(id)} style={styles.remove}>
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
  strip: { gap: space.sm, padding: 6 },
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
