import type { Me } from '@sales-chat/core';
import { api, isTemporary } from '@/services/api';
import { forNewRole, withCount, withoutRow } from '@/services/inbox/merge';
import { resyncs } from '@/services/realtime/events';
import type { ServerEvent } from '@/services/realtime/transport';
import { revokeSignedOutTokens } from '@/services/storage/credentials';
import { bestEffort, paced } from '@/utils/pace';
import { clearAlert, emptyTray, enableAlerts, matchTrayToServer, raiseAlert } from './alerts';
import { channels } from './channels';
import { useConnection } from './connection';
import { receiveDismissal, receiveMessage } from './histories';
import { changeInbox, receiveRow, setInboxFilters, useInbox } from './inbox';
import { refreshInbox } from './inboxLoading';
import { endRests, runOutbox } from './outboxRunner';
import { doubtHistories, prefetchWaitingHistories } from './prefetch';
import { currentUser, setMe, useSession } from './session';
import { team } from './team';

const RESYNC_RETRY_MS = 5000;

export function applyServerEvent({ name, payload }: ServerEvent): void {
  switch (name) {
    case 'conversation:updated':
      return receiveRow(payload);
    case 'conversation:removed':
      return changeInbox((data) => withoutRow(data, payload.conversationId, payload));
    case 'inbox:count':
      return changeInbox((data) => withCount(data, payload));
    case 'inbox:stale':
      return resyncs.emit();
    case 'message:new':
    case 'message:updated':
      return receiveMessage(payload);
    case 'dismissal:updated':
      return receiveDismissal(payload);
    case 'alert:raised':
      return void bestEffort(raiseAlert(payload.conversationId, payload.reason));
    case 'alert:cleared':
      return void clearAlert(payload.conversationId);
    case 'channel:status':
      return channels.upsert(payload);
    case 'team:changed':
      return currentUser()?.role === 'head' ? void team.load() : undefined;
    case 'me:updated': {
      const { me } = useSession.getState();
      return me ? setMe({ ...me, ...payload }) : undefined;
    }
  }
}

async function refreshMe(): Promise<void> {
  const before = useSession.getState().me;
  const me = await api.getMe();
  // A change that came meanwhile is newer than this answer.
  if (useSession.getState().me === before) setMe(me);
}

/** With the socket up, no reconnect will come to mend a list whose fetch failed. */
export const resyncSoon = paced(() => {
  if (useConnection.getState().status === 'online') resyncs.emit();
}, RESYNC_RETRY_MS);

export async function resync(): Promise<void> {
  const user = currentUser();
  if (!user) return;
  endRests();
  runOutbox();
  void bestEffort(revokeSignedOutTokens());
  void bestEffort(refreshMe());
  if (!user.role) return;

  if (user.role === 'head') void Promise.all([channels.load(), team.load()]);
  void enableAlerts();
  doubtHistories();
  await refreshInbox();
  const { error } = useInbox.getState();
  if (error) return isTemporary(error) ? resyncSoon() : undefined;
  await Promise.allSettled([matchTrayToServer(), prefetchWaitingHistories()]);
}

export function applyProfileChange(me: Me, before: Me): void {
  if (me.user.role !== before.user.role || me.company?.id !== before.company?.id) {
    setInboxFilters({});
    changeInbox(forNewRole);
    channels.reset();
    team.reset();
    resyncs.emit();
  } else if (me.user.notificationsOn !== before.user.notificationsOn) {
    void bestEffort(me.user.notificationsOn ? matchTrayToServer() : emptyTray());
  }
}
