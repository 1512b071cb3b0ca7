import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Button, RequestError, Text, Touchable } from '@/components/ui';
import { commonStrings, useStrings, type Question } from '@/i18n';
import { useCoversScreen } from '@/stores/shared/overlays';
import { CENTRED, radius, space, themedStyles } from '@/theme';

export interface DialogProps extends Question {
  /** A second way on, between Cancel and the main one. */
  other?: { label: string; onPress: () => void };
  destructive?: boolean;
  busy?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The back button and the backdrop only ever cancel. */
export function Dialog(props: DialogProps): ReactElement {
  const { title, message, confirmLabel, other, destructive, busy, error, onConfirm, onCancel } = props;
  const styles = useStyles();
  const common = useStrings(commonStrings);
  useCoversScreen();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.words}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text variant="preview">{message}</Text>
            <RequestError error={error ?? null} />
          </ScrollView>
          <View style={styles.actions}>
            <Button variant="inline" label={common.cancel} onPress={onCancel} />
            {other && <Button guarded variant="inline" {...other} />}
            <Button
              guarded
              variant={destructive ? 'dangerText' : 'text'}
              size="small"
              label={confirmLabel}
              busy={busy}
              onPress={onConfirm}
            />
          </View>
        </View>
        <Touchable guarded aria-hidden tabIndex={-1} onPress={onCancel} style={StyleSheet.absoluteFill} />
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  backdrop: { ...CENTRED, flex: 1, padding: space.xl, backgroundColor: colors.backdrop },
  dialog: {
    zIndex: 1,
    width: '100%',
    maxWidth: 420,
    maxHeight: '90%',
    borderRadius: radius.xl,
    backgroundColor: colors.page,
  },
  words: { gap: space.sm, padding: 20, paddingBottom: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', padding: space.md },
}));

interface ConfirmActionProps extends Question {
  action: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before a destructive request, and stays open with the reason if it fails. */
export function ConfirmAction({ action, onClose, ...words }: ConfirmActionProps): ReactElement {
  const { isPending, error, mutate } = useMutation({ mutationFn: () => action().then(onClose) });
  return (
    <Dialog
      {...words}
      destructive
      busy={isPending}
      error={error}
      onConfirm={() => mutate()}
      onCancel={onClose}
    />
  );
}
