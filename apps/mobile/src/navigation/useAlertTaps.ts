import { SUMMARY_TAG } from '@sales-chat/core';
import { useEffect } from 'react';
import { leaveLostConversation, navigationRef, returnToInbox, switchToConversation } from '@/routes';
import { useAlerts } from '@/stores/alerts/device';
import { fetchRow, setInboxFilters, useInbox } from '@/stores/inbox/inbox';
import { setSearchText } from '@/stores/inbox/search';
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
  if (data.known.get(conversationId)?.row === null) return leaveLostConversation(conversationId);
  if (openId !== conversationId) switchToConversation(conversationId);
}

/** A search or a filter left on from earlier would hide the clients that the summary counts. */
function showEveryWait(): void {
  setSearchText('');
  setInboxFilters({});
  if (navigationRef.isReady()) returnToInbox();
}

/** Call once, in the navigator. A tap that launched the app is held until a member's screens are there. */
export function useAlertTaps(): void {
  const tapped = useAlerts((state) => state.tapped);
  const isMember = useSession(({ me }) => Boolean(me?.company));
  useEffect(() => {
    if (!tapped || !isMember) return;
    useAlerts.setState({ tapped: null });
    if (tapped.tag === SUMMARY_TAG) showEveryWait();
    else if (tapped.conversationId) void openTapped(tapped.conversationId);
  }, [tapped, isMember]);
}
