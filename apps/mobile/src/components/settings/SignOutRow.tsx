import IconLogout from '@tabler/icons-react-native/IconLogout';
import { useState, type ReactElement } from 'react';
import { Dialog, Row } from '@/components/shared';
import { useStrings } from '@/i18n';
import { settingsStrings } from '@/i18n/strings/settings';
import { draftShelf } from '@/services/outbox/actions';
import { useOutbox } from '@/stores/outbox';
import { signOut } from '@/stores/session';

/** Signing out erases whatever has not left the phone, so it asks first if there is any. */
export function SignOutRow({ userId }: { userId: string }): ReactElement {
  const words = useStrings(settingsStrings);
  const [warning, setWarning] = useState<string | null>(null);

  async function warnOrSignOut(): Promise<void> {
    const drafts = (await draftShelf.readAll(userId)).size;
    const { actions } = useOutbox.getState();
    const dismissals = actions.filter(({ kind }) => kind === 'dismissal').length;
    const replies = actions.length - dismissals;
    const losses = [
      replies > 0 && words.unsentReplies(replies),
      dismissals > 0 && words.unsentDismissals(dismissals),
      drafts > 0 && words.drafts(drafts),
    ].filter(Boolean);
    if (losses.length === 0) await signOut();
    else setWarning([...losses, words.signOutMessage].join(' '));
  }

  return (
    <>
      <Row danger icon={IconLogout} label={words.signOut} onPress={() => void warnOrSignOut()} />
      {warning !== null && (
        <Dialog
          destructive
          title={words.signOutTitle}
          message={warning}
          confirmLabel={words.signOut}
          onConfirm={() => void signOut()}
          onCancel={() => setWarning(null)}
        />
      )}
    </>
  );
}
