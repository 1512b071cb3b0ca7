import { contentLabel } from '@sales-chat/core';
import IconX from '@tabler/icons-react-native/IconX';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Zoomable } from '@/components/gestures';
import { IconButton } from '@/components/ui';
import { usePhotoSource } from './Photo';
import { useCoversList } from '@/hooks/useCoversList';
import { commonStrings, useLanguage, useStrings } from '@/i18n';
import type { PhotoAddress } from '@/stores/shared/overlays';
import { radius, space } from '@/theme';
import { black } from '@/theme/colors';

export function PhotoViewer({ photo, onClose }: { photo: PhotoAddress; onClose: () => void }): ReactElement {
  const common = useStrings(commonStrings);
  const label = contentLabel('photo', useLanguage());
  const { top } = useSafeAreaInsets();
  const source = usePhotoSource(photo);
  useCoversList();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={styles.page}>
        <Zoomable>
          <Image
            source={source}
            contentFit="contain"
            allowDownscaling={false}
            accessibilityLabel={label}
            style={styles.fill}
          />
        </Zoomable>
        <IconButton
          glyph={IconX}
          label={common.close}
          color="onFill"
          onPress={onClose}
          style={[styles.close, { top: top + space.sm }]}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: black },
  fill: { flex: 1 },
  close: { position: 'absolute', right: space.sm, borderRadius: radius.full, backgroundColor: black },
});
