import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useLayoutEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '@/theme';

export type SheetFrameProps = PropsWithChildren<{ onClose: () => void }>;

const MOTION = { duration: 250 };

/** Mounted once. Every sheet is drawn in it, over its children. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={[styles.root, styles.host]}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}

/** The moving part of a sheet: it rises when mounted, and slides away when unmounted or dragged down. */
export function SheetFrame({ onClose, children }: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);

  useLayoutEffect(() => {
    const sheet = modal.current;
    sheet?.present();
    // Unmounted alone, a sheet that has not begun to rise would stay behind, with nothing to close it.
    return () => sheet?.dismiss();
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={(height - insets.top) * 0.92}
      keyboardBlurBehavior="restore"
      animationConfigs={MOTION}
      containerComponent={Host}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={styles.sheet}
      // Once unmounted it slides away by itself, and must not then close a sheet that has opened since.
      onDismiss={() => modal.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">{children}</BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Keeps VoiceOver off the screen underneath. On the web, public/index.html styles it by its id. */
function Host({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View testID="sheet-host" accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.host]}>
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  root: { flex: 1 },
  sheet: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl, backgroundColor: colors.page },
  host: { pointerEvents: 'box-none' },
  grip: { paddingTop: space.sm, paddingBottom: space.xs },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: 2, backgroundColor: colors.rule },
}));
