import IconPhotoOff from '@tabler/icons-react-native/IconPhotoOff';
import { Image, type ImageSource } from 'expo-image';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { imageSourceOf } from '@/services/device/links';
import { showPhoto } from '@/services/photos/photoFiles';
import { radius, space, themedStyles } from '@/theme';
import { PhotoViewer } from './PhotoViewer';

// Fixed, so that the list does not jump when a photo arrives.
const PHOTO_SIZE = 220;
const STICKER_SIZE = 128;

interface PhotoProps {
  source: ImageSource | undefined;
  size: number;
  isSticker?: boolean;
}

function Photo({ source, size, isSticker }: PhotoProps): ReactElement {
  const strings = useStrings(conversationStrings);
  const styles = useStyles();
  const [isViewing, setIsViewing] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      <Touchable
        aria-label={hasFailed ? `${strings.photoUnavailable}. ${strings.retry}` : strings.viewPhoto}
        onPress={() => (hasFailed ? setHasFailed(false) : setIsViewing(true))}
        style={[styles.frame, (!isSticker || hasFailed) && styles.filled, { width: size, height: size }]}
      >
        {hasFailed ? (
          <>
            <Icon glyph={IconPhotoOff} size={28} />
            <Text variant="caption" color="secondary" align="center">
              {strings.photoUnavailable}
            </Text>
          </>
        ) : (
          source && (
            <Image
              source={source}
              contentFit={isSticker ? 'contain' : 'cover'}
              onError={() => setHasFailed(true)}
              style={StyleSheet.absoluteFill}
            />
          )
        )}
      </Touchable>
      {isViewing && source && <PhotoViewer source={source} onClose={() => setIsViewing(false)} />}
    </>
  );
}

export function ServerPhoto({ url, isSticker }: { url: string; isSticker: boolean }): ReactElement {
  // A new object would make the image load again.
  const source = useMemo(() => imageSourceOf(url), [url]);
  return <Photo source={source} size={isSticker ? STICKER_SIZE : PHOTO_SIZE} isSticker={isSticker} />;
}

export function UnsentPhoto({ id, size = PHOTO_SIZE }: { id: string; size?: number }): ReactElement {
  const [source, setSource] = useState<ImageSource>();
  useEffect(() => {
    const showing = showPhoto(id);
    void showing.then(({ uri }) => setSource({ uri }));
    return () => void showing.then(({ release }) => release());
  }, [id]);
  return <Photo source={source} size={size} />;
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  filled: { backgroundColor: colors.control },
}));
