import IconLogout from '@tabler/icons-react-native/IconLogout';
import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/shared/Dialog';
import { Row } from '@/components/shared/Row';
import { useStrings } from '@/i18n';
import { settingsStrings } from '@/i18n/strings/settings';
import { signOut } from '@/stores/lifecycle/signIn';
import { countDrafts } from '@/stores/conversation/drafts';
import { useQueue } from '@/stores/conversation/queue';

/** Signing out erases whatever has not left the phone, so it asks first if there is any. */
export function SignOutRow(): ReactElement {
  const words = useStrings(settingsStrings);
  const [warning, setWarning] = useState<string | null>(null);

  function warnOrSignOut(): void {
    const drafts = countDrafts();
    const { actions } = useQueue.getState();
    const dismissals = actions.filter(({ kind }) => kind === 'dismissal').length;
    const replies = actions.filter(({ kind }) => kind === 'reply' || kind === 'retry').length;
    const others = actions.length - dismissals - replies;
    const losses = [
      replies > 0 && words.unsentReplies(replies),
      dismissals > 0 && words.unsentDismissals(dismissals),
      others > 0 && words.unsentChanges(others),
      drafts > 0 && words.drafts(drafts),
    ].filter(Boolean);
    if (losses.length === 0) void signOut();
    else setWarning([...losses, words.signOutMessage].join(' '));
  }

  return (
    <>
      <Row danger icon={IconLogout} label={words.signOut} onPress={warnOrSignOut} />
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
