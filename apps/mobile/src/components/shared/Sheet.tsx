import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import IconX from '@tabler/icons-react-native/IconX';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InSheetContext } from '@/components/forms/TextField';
import { IconButton, TakesTaps, Text } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { useCoversScreen } from '@/stores/shared/overlays';
import { hideToast } from '@/stores/shared/toast';
import { radius, ROW, space, themedStyles } from '@/theme';
import { useBackKey } from './useBackKey';

const MOTION = { duration: 250 };

interface SheetProps extends PropsWithChildren {
  visible?: boolean;
  title: string;
  onClose: () => void;
}

/** Open while mounted and `visible`. Its content scrolls, and stays above the keyboard. */
export function Sheet({ visible = true, ...rest }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...rest} /> : null;
}

/** It rises when mounted, and slides away when unmounted or dragged down. */
function OpenSheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const common = useStrings(commonStrings);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);
  const isLeaving = useRef(false);
  // Its content is still drawn while it slides away, and would take a second choice.
  const takesTaps = useCallback(() => modal.current !== null && !isLeaving.current, []);

  useLayoutEffect(() => {
    const sheet = modal.current;
    sheet?.present();
    // Without this, a sheet that is unmounted before it begins to rise would stay open for good.
    return () => sheet?.dismiss();
  }, []);
  useBackKey(onClose);
  useCoversScreen(MOTION.duration);
  // A tapped alert opens a conversation from anywhere, and the sheet must not stay on top of it.
  useEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);
  useLayoutEffect(() => {
    // An earlier toast would lie over the sheet's controls.
    hideToast();
    return () => Keyboard.dismiss();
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
      onAnimate={(_from, to) => (isLeaving.current = to < 0)}
      onChange={(index) => (isLeaving.current = index < 0)}
      // Once unmounted it slides away by itself, and must not then close a sheet that has opened since.
      onDismiss={() => modal.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          ref={takeFocus}
          tabIndex={-1}
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton glyph={IconX} label={common.close} onPress={onClose} />
          </View>
          <InSheetContext value={true}>
            <TakesTaps value={takesTaps}>{children}</TakesTaps>
          </InSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** So that a browser's Tab key and screen reader go on from the sheet, not from the page under it. */
function takeFocus(content: unknown): void {
  if (Platform.OS === 'web' && content instanceof HTMLElement) content.focus({ preventScroll: true });
}

/** Mounted once. Every sheet is drawn in it, over its children. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={[styles.root, styles.host]}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </GestureHandlerRootView>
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
  content: { gap: space.lg, paddingHorizontal: space.lg, outlineStyle: 'solid', outlineWidth: 0 },
  header: { ...ROW, marginRight: -space.md, marginBottom: -space.sm },
  title: { flex: 1 },
  root: { flex: 1 },
  sheet: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl, backgroundColor: colors.page },
  host: { pointerEvents: 'box-none' },
  grip: { paddingTop: space.sm, paddingBottom: space.xs },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: 2, backgroundColor: colors.rule },
}));
