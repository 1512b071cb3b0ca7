import { contentLabel } from '@sales-chat/core';
import IconX from '@tabler/icons-react-native/IconX';
import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui';
import { commonStrings, useLanguage, useStrings } from '@/i18n';
import { useCoversScreen, type PhotoAddress } from '@/stores/shared/overlays';
import { radius, space } from '@/theme';
import { black } from '@/theme/colors';
import { usePhotoSource } from './Photo';

export function PhotoViewer({ photo, onClose }: { photo: PhotoAddress; onClose: () => void }): ReactElement {
  const common = useStrings(commonStrings);
  const label = contentLabel('photo', useLanguage());
  const { top } = useSafeAreaInsets();
  const source = usePhotoSource(photo);
  useCoversScreen();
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

/** Enough to read a screenshot that is many screens long. */
const MAX_SCALE = 12;
/** Each double tap zooms in by this much, until the next would pass the limit. */
const TAP_FACTOR = 2.5;

/** Fills the window. Pinch or double-tap to zoom, and drag to look around. */
function Zoomable({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function show(scale: number, x: number, y: number): void {
    'worklet';
    const [maxX, maxY] = [((scale - 1) * width) / 2, ((scale - 1) * height) / 2];
    view.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  }

  /** What is under the point stays under it. */
  function zoomAt(pointX: number, pointY: number, wanted: number): void {
    'worklet';
    const { scale, x, y } = view.get();
    const factor = clamp(wanted, 1, MAX_SCALE) / scale;
    const [fromCentreX, fromCentreY] = [pointX - width / 2, pointY - height / 2];
    show(scale * factor, fromCentreX + (x - fromCentreX) * factor, fromCentreY + (y - fromCentreY) * factor);
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) =>
      zoomAt(focalX, focalY, view.get().scale * scaleChange),
    ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        show(view.get().scale, view.get().x + changeX, view.get().y + changeY),
      ),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd(({ x, y }) => {
        const closer = view.get().scale * TAP_FACTOR;
        zoomAt(x, y, closer > MAX_SCALE ? 1 : closer);
      }),
  );
  const zoomed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  // On Android a modal lies outside the app's own gesture root.
  return (
    <GestureHandlerRootView style={styles.zoomFrame}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.zoomFrame}>
          <Animated.View style={[styles.photo, zoomed]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: black },
  fill: { flex: 1 },
  close: { position: 'absolute', right: space.sm, borderRadius: radius.full, backgroundColor: black },
  zoomFrame: { flex: 1, overflow: 'hidden' },
  // A browser would otherwise drag the picture out of the page.
  photo: { flex: 1, pointerEvents: 'none' },
});
