import { useEffect } from 'react';
import { navigationRef, returnToInbox, returnToInboxAsReassigned } from '@/routes';
import { useAlerts } from '@/stores/alerts/alerts';
import { fetchRow, useInbox } from '@/stores/inbox/inbox';
import { useSession } from '@/stores/session/session';
import { bestEffort } from '@/utils/errors';

/** On a slow network the cached conversation opens, and closes again if the server then refuses it. */
const ACCESS_CHECK_MS = 1500;

async function openTapped(conversationId: string): Promise<void> {
  await Promise.race([
    bestEffort(fetchRow(conversationId)),
    new Promise((done) => setTimeout(done, ACCESS_CHECK_MS)),
  ]);
  if (!useSession.getState().me?.company || !navigationRef.isReady()) return;
  const { data, openId } = useInbox.getState();
  if (data.known.get(conversationId)?.row === null) return returnToInboxAsReassigned();
  if (openId === conversationId) return;
  // One conversation is open at a time, so that none counts as seen from under another.
  returnToInbox();
  navigationRef.navigate('Conversation', { conversationId });
}

/** Call once, in the navigator. A tap that launched the app is held until a member's screens are there. */
export function useAlertTaps(): void {
  const tappedId = useAlerts((state) => state.tappedId);
  const isMember = useSession(({ me }) => Boolean(me?.company));
  useEffect(() => {
    if (!tappedId || !isMember) return;
    useAlerts.setState({ tappedId: null });
    void openTapped(tappedId);
  }, [tappedId, isMember]);
}
