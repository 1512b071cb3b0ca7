import { useIsFocused } from '@react-navigation/native';
import IconX from '@tabler/icons-react-native/IconX';
import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetFrame } from '@/components/gestures';
import { IconButton, Text } from '@/components/ui';
import { useBackKey } from '@/hooks/useBackKey';
import { useCoversList } from '@/hooks/useCoversList';
import { commonStrings, useStrings } from '@/i18n';
import { hideToast } from '@/stores/shared/toast';
import { space, themedStyles } from '@/theme';

interface SheetProps {
  visible?: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted and `visible`. Its content scrolls, and stays above the keyboard. */
export function Sheet({ visible = true, ...rest }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...rest} /> : null;
}

function OpenSheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const common = useStrings(commonStrings);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();

  useBackKey(onClose);
  useCoversList();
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
    <SheetFrame onClose={onClose}>
      <View
        ref={takeFocus}
        tabIndex={-1}
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" color="title" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton glyph={IconX} label={common.close} color="secondary" onPress={onClose} />
        </View>
        {children}
      </View>
    </SheetFrame>
  );
}

/** So that a browser's Tab key and screen reader go on from the sheet, not from the page under it. */
function takeFocus(content: unknown): void {
  if (Platform.OS === 'web' && content instanceof HTMLElement) content.focus({ preventScroll: true });
}

const useStyles = themedStyles(() => ({
  content: { gap: space.lg, paddingHorizontal: space.lg, outlineStyle: 'solid', outlineWidth: 0 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md, marginBottom: -space.sm },
  title: { flex: 1 },
}));
