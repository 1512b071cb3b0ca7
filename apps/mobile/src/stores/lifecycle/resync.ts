import { throttle } from 'es-toolkit/function/throttle';
import { fetchErasures, useInbox } from '@/stores/inbox/inbox';
import { refreshInbox } from '@/stores/inbox/loading';
import { currentUser, perSession, useSession } from '@/stores/session/session';
import { connect, disconnect, isOnline, useConnection } from '@/stores/shared/connection';
import { applyServerEvent, type Unsubscribe } from '@/stores/shared/feature';
import { bestEffort, isTemporary, logUnexpected } from '@/utils/errors';
import { FEATURES } from './features';

const RESYNC_RETRY_MS = 5000;

/** With the socket up, no reconnect will come to repeat a fetch that failed. */
const resyncSoon = throttle(
  () => {
    if (isOnline()) void resync();
  },
  RESYNC_RETRY_MS,
  { edges: ['trailing'] },
);

const replayedErasures = perSession(() => new Set<string>());

/** A client who was erased while this app was away must leave its cache, drafts and queue too. */
async function replayErasures(): Promise<void> {
  const replayed = replayedErasures();
  try {
    for (const payload of await fetchErasures()) {
      if (replayed.has(payload.conversationId)) continue;
      replayed.add(payload.conversationId);
      applyServerEvent(FEATURES, { name: 'conversation:erased', payload });
    }
  } catch (error) {
    if (isTemporary(error)) resyncSoon();
    else logUnexpected(error);
  }
}

/** Fetches everything again, as events may have been missed. Never rejects. */
export async function resync(): Promise<void> {
  const user = currentUser();
  if (!user) return;
  useConnection.setState(({ resyncCount }) => ({ resyncCount: resyncCount + 1 }));
  FEATURES.forEach(({ onResync }) => onResync?.(user));
  if (!user.role) return;

  await Promise.all([refreshInbox(), replayErasures()]);
  const { error } = useInbox.getState();
  if (error) return isTemporary(error) ? resyncSoon() : undefined;
  await bestEffort(...FEATURES.map(({ afterResync }) => afterResync?.()));
}

/** Connects the socket, and keeps every feature current until the returned functions are called. */
export function startSync(token: string, onUnauthorized: () => void): Unsubscribe[] {
  connect(token, {
    onConnect: () => void resync(),
    onEvent: (event) => (event.name === 'inbox:stale' ? void resync() : applyServerEvent(FEATURES, event)),
    onUnauthorized,
  });
  const stopWatchingRole = useSession.subscribe(({ me }, { me: before }) => {
    if (!me || !before || (me.user.role === before.user.role && me.company?.id === before.company?.id))
      return;
    FEATURES.forEach(({ onRoleChange }) => onRoleChange?.());
    void resync();
  });
  return [disconnect, stopWatchingRole, resyncSoon.cancel];
}
