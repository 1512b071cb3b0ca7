import type { InboxData } from '@/services/inbox/inboxData';
import type { Unsubscribe } from '@/services/signal';
import { bestEffort, paced } from '@/utils/pace';
import { clearAlert, showIconBadge } from './alerts';
import { saveCacheSoon } from './cache';
import { useConnection } from './connection';
import { changeDraft, draftOf, EMPTY_DRAFT, isBlank } from './drafts';
import { historyOf, useHistories } from './histories';
import { useInbox } from './inbox';
import { enqueue, removeAction, useOutbox } from './outbox';
import { runOutbox } from './outboxRunner';
import { dropSpareHistories, prefetchWaitingHistories } from './prefetch';
import { useSession } from './sessionState';
import { applyProfileChange, resync } from './sync';

const PREFETCH_DELAY_MS = 200;

const prefetchSoon = paced(() => {
  if (useConnection.getState().status === 'online') void prefetchWaitingHistories();
}, PREFETCH_DELAY_MS);

/** A conversation taken from the user leaves nothing behind, except what they had typed for it. */
function tidyAfterWithdrawals(data: InboxData, before: InboxData): void {
  for (const { id, row } of data.known.values()) {
    const lost = row === null && before.known.get(id)?.row;
    if (!lost) continue;
    void clearAlert(id);
    const draft = draftOf(id);
    if (isBlank(draft)) continue;
    const kept = enqueue(lost, { kind: 'reply', seenSeq: 0, ...draft }, { code: 'forbidden' });
    void bestEffort(kept.then(() => changeDraft(id, EMPTY_DRAFT)));
  }
}

/** A request whose answers were all lost may still have got through. */
function dropFailuresThatGotThrough(): void {
  for (const { clientId, conversationId, failure } of useOutbox.getState().actions) {
    const { messages, dismissals } = historyOf(conversationId);
    if (failure && [...messages, ...dismissals].some((item) => item.clientId === clientId))
      void removeAction(clientId);
  }
}

/** What follows from a change in one store, whatever made it. */
export function startReactions(): Unsubscribe[] {
  return [
    useSession.subscribe(({ me }, { me: before }) => {
      if (me && before) applyProfileChange(me, before);
      else if (me) void resync();
    }),
    useInbox.subscribe(({ data }, { data: before }) => {
      if (data === before || useSession.getState().status !== 'signedIn') return;
      if (data.known !== before.known) {
        tidyAfterWithdrawals(data, before);
        dropSpareHistories();
        prefetchSoon();
      }
      if (data.count && data.count !== before.count) void showIconBadge(data.count.value);
      saveCacheSoon();
    }),
    useHistories.subscribe(() => {
      dropFailuresThatGotThrough();
      saveCacheSoon();
    }),
    useOutbox.subscribe(() => {
      dropFailuresThatGotThrough();
      runOutbox();
    }),
    prefetchSoon.cancel,
  ];
}
