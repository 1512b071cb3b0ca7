import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Icon, KeyboardStickyView, Text, Touchable } from '@/components/ui';
import { useInbox } from '@/stores/inbox/inbox';
import { useCovers } from '@/stores/shared/overlays';
import { hideToast, useToastStore, type ToastMessage } from '@/stores/shared/toast';
import { radius, ROW, space, themedStyles } from '@/theme';

const SHOWN_MS = 5000;
const ABOVE_BOTTOM = 90;
const BELOW_TOP = 100;

const TONES = {
  info: { glyph: IconInfoCircle, color: 'accentText' },
  success: { glyph: IconCircleCheck, color: 'successText' },
  error: { glyph: IconAlertCircle, color: 'dangerText' },
} as const;

/** Mounted once, above the navigator. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const isInConversation = useInbox(({ openId }) => openId !== null);
  const { top, bottom } = useSafeAreaInsets();
  if (!toast) return null;
  // At the foot of a conversation it would hide the newest message.
  const position = isInConversation ? { top: top + BELOW_TOP } : { bottom: bottom + ABOVE_BOTTOM };
  return (
    <KeyboardStickyView enabled={!isInConversation} style={[styles.host, position]}>
      <Toast toast={toast} />
    </KeyboardStickyView>
  );
}

function Toast({ toast }: { toast: ToastMessage }): ReactElement {
  const styles = useStyles();
  const [entrance] = useState(() => new Animated.Value(0));
  const { top } = useSafeAreaInsets();
  const { title, tone = 'info', action } = toast;

  useEffect(() => () => useCovers.setState({ toastEdge: 0 }), []);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.title);
    Animated.timing(entrance, { toValue: 1, duration: 200, useNativeDriver: Platform.OS !== 'web' }).start();
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, entrance]);

  const translateY = entrance.interpolate({ inputRange: [0, 1], outputRange: [space.lg, 0] });
  return (
    <Animated.View
      role="status"
      onLayout={({ nativeEvent }) =>
        useCovers.setState({ toastEdge: top + BELOW_TOP + nativeEvent.layout.height })
      }
      style={[styles.toast, { opacity: entrance, transform: [{ translateY }] }]}
    >
      <Touchable onPress={hideToast} style={styles.message}>
        <Icon {...TONES[tone]} />
        <Text variant="previewStrong" color="title" style={styles.title}>
          {title}
        </Text>
      </Touchable>
      {action && (
        <Button
          guarded
          variant="text"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  host: { position: 'absolute', left: space.lg, right: space.lg },
  toast: {
    ...ROW,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  message: { ...ROW, flex: 1, gap: space.md, padding: space.lg },
  title: { flex: 1 },
}));
