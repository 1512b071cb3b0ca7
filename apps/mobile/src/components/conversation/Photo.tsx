import IconPhotoOff from '@tabler/icons-react-native/IconPhotoOff';
import { Image, type ImageSource } from 'expo-image';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { imageSourceOf } from '@/services/device/links';
import { showPhoto } from '@/services/photos/photoFiles';
import { noteFileOpened } from '@/stores/conversation/watching';
import { useConnection } from '@/stores/shared/connection';
import { openOverlay, type PhotoAddress } from '@/stores/shared/overlays';
import { CENTRED, radius, space, themedStyles } from '@/theme';
import { useLongPress } from './LongPress';

// Fixed, so that the list does not jump when a photo arrives.
const PHOTO_SIZE = 220;
const STICKER_SIZE = 128;

interface PhotoProps {
  photo: PhotoAddress;
  size?: number;
  isSticker?: boolean;
}

export function Photo(props: PhotoProps): ReactElement {
  const { photo, isSticker, size = isSticker ? STICKER_SIZE : PHOTO_SIZE } = props;
  const strings = useStrings(conversationStrings);
  const styles = useStyles();
  const source = usePhotoSource(photo);
  const onLongPress = useLongPress();
  // A failure lasts until the next resync, which every reconnect brings.
  const [failedAtResync, setFailedAtResync] = useState<number>();
  const hasFailed = useConnection(({ resyncCount }) => resyncCount === failedAtResync);
  return (
    <Touchable
      aria-label={hasFailed ? `${strings.photoUnavailable}. ${strings.retry}` : strings.viewPhoto}
      onPress={() => (hasFailed ? setFailedAtResync(undefined) : openOverlay({ kind: 'photo', photo }))}
      onLongPress={onLongPress}
      style={[styles.frame, (!isSticker || hasFailed) && styles.filled, { width: size, height: size }]}
    >
      {hasFailed ? (
        <>
          <Icon glyph={IconPhotoOff} size={28} />
          <Text variant="caption" align="center">
            {strings.photoUnavailable}
          </Text>
        </>
      ) : (
        source && (
          <Image
            source={source}
            contentFit={isSticker ? 'contain' : 'cover'}
            onLoad={() => 'url' in photo && noteFileOpened(photo.url)}
            onError={() => setFailedAtResync(useConnection.getState().resyncCount)}
            style={StyleSheet.absoluteFill}
          />
        )
      )}
    </Touchable>
  );
}

/** The same object for as long as the photo is the same, as a new one would make it load again. */
export function usePhotoSource(photo: PhotoAddress): ImageSource | undefined {
  const url = 'url' in photo ? photo.url : undefined;
  const savedId = 'savedId' in photo ? photo.savedId : undefined;
  const [saved, setSaved] = useState<ImageSource>();
  useEffect(() => {
    if (savedId === undefined) return undefined;
    const showing = showPhoto(savedId);
    void showing.then(({ uri }) => setSaved({ uri }));
    return () => void showing.then(({ release }) => release());
  }, [savedId]);
  return useMemo(() => (url === undefined ? saved : imageSourceOf(url)), [url, saved]);
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { ...CENTRED, gap: space.xs, padding: space.sm, borderRadius: radius.lg, overflow: 'hidden' },
  filled: { backgroundColor: colors.control },
}));
