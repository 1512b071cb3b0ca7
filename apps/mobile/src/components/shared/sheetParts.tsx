import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, themedStyles } from '@/theme';

/** Keeps VoiceOver off the screen underneath. On the web, public/index.html styles it by its id. */
export function Host({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View testID="sheet-host" accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.host]}>
      {children}
    </View>
  );
}

export function Backdrop(props: BottomSheetBackdropProps): ReactElement {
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

export function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  host: { pointerEvents: 'box-none' },
  grip: { paddingTop: space.sm, paddingBottom: space.xs },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: 2, backgroundColor: colors.rule },
}));
