import { limitAsync } from 'es-toolkit/promise/limitAsync';
import { AppState } from 'react-native';
import { getStrings } from '@/i18n';
import { alertStrings } from '@/i18n/strings/alerts';
import { clearAlert } from '@/services/push/tray';
import type { QueuedAction } from '@/stores/conversation/actions';
import { useQueue } from '@/stores/conversation/queue';
import { currentUser } from '@/stores/session/session';
import { bestEffort } from '@/utils/errors';
import type { Unsubscribe } from '@/stores/shared/feature';
import { gateway } from './device';

/** A phone stops the app's timers in the background, so a queued reply stalls there. The system says so. */

const TAG = 'unsent';
const DELAY_SECONDS = 20;

const firstUnsent = (actions: readonly QueuedAction[]): QueuedAction | undefined =>
  actions.find(({ kind, failure }) => kind === 'reply' && !failure);

export async function scheduleUnsentNotice(): Promise<void> {
  const reply = firstUnsent(useQueue.getState().actions);
  if (!reply || !currentUser()?.notificationsOn) return;
  const words = getStrings(alertStrings);
  const text = { title: words.notSentYet, body: words.notSentTo(reply.contactName) };
  const { conversationId } = reply;
  await gateway().schedule(
    { tag: TAG, kind: TAG, conversationId, version: 0, ...text, silent: false },
    DELAY_SECONDS,
  );
}

export async function cancelUnsentNotice(): Promise<void> {
  await gateway().unschedule(TAG);
  await clearAlert(gateway(), TAG);
}

/** One at a time, so that a slow cancel cannot take away the next reply's notice. */
const updateNotice = limitAsync(async (hasReplyLeft: boolean): Promise<void> => {
  if (hasReplyLeft) await cancelUnsentNotice();
  if (AppState.currentState === 'background') await scheduleUnsentNotice();
}, 1);

export function watchUnsentReplies(): Unsubscribe {
  return useQueue.subscribe(({ actions }, { actions: before }) => {
    const was = firstUnsent(before);
    if (firstUnsent(actions)?.clientId === was?.clientId) return;
    // One that failed for good is still in the queue, and the notice is still true.
    const hasLeft = !!was && !actions.some(({ clientId }) => clientId === was.clientId);
    void bestEffort(updateNotice(hasLeft));
  });
}
