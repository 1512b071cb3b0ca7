import { contentLabel } from '@sales-chat/core';
import IconX from '@tabler/icons-react-native/IconX';
import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui';
import { commonStrings, useLanguage, useStrings } from '@/i18n';
import { radius, space } from '@/theme';
import { black } from '@/theme/ramps';

const MAX_ZOOM = 4;

export function PhotoViewer({ source, onClose }: { source: ImageSource; onClose: () => void }): ReactElement {
  const common = useStrings(commonStrings);
  const label = contentLabel('photo', useLanguage());
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={styles.page}>
        <ScrollView maximumZoomScale={MAX_ZOOM} contentContainerStyle={styles.fill}>
          <Image source={source} contentFit="contain" accessibilityLabel={label} style={styles.fill} />
        </ScrollView>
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
