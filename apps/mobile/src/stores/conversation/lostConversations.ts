import { fetchRow, isErased, knownRow } from '@/stores/inbox/inbox';
import { perSession } from '@/stores/session/session';
import { bestEffort, hasStatus } from '@/utils/errors';
import { changeDraft, draftedIds, draftOf, EMPTY_DRAFT, isBlank } from './drafts';
import { actionsOf, deleteFiles, enqueue, removeAction } from './queue';

/** A resync and an event can both report the same loss. */
const beingQueued = perSession(() => new Set<string>());

/** The conversation can no longer be opened, so its draft is listed among the unsent replies. */
export async function keepDraftAsUnsent(id: string, knownName?: string): Promise<void> {
  const draft = draftOf(id);
  if (isBlank(draft) || beingQueued().has(id)) return;
  const { text, photos, documents, contactName = '' } = draft;
  const conversation = { id, contact: { name: knownName ?? contactName } };
  const reply = { kind: 'reply', text, photos, documents, seenSeq: 0 } as const;
  beingQueued().add(id);
  await bestEffort(
    enqueue(conversation, reply, { code: 'forbidden' }).then(() => changeDraft(id, EMPTY_DRAFT)),
  );
  beingQueued().delete(id);
  if (isErased(id)) await forgetUnsent(id);
}

/** No event tells a phone that was offline of a reassignment, so it asks about each draft that the Inbox lacks. */
export async function checkUnlistedDrafts(): Promise<void> {
  for (const id of draftedIds()) {
    if (knownRow(id)) continue;
    await fetchRow(id).catch((error: unknown) => {
      if (!hasStatus(error, 403)) throw error;
      return keepDraftAsUnsent(id);
    });
  }
}

export async function forgetUnsent(id: string): Promise<void> {
  const draft = draftOf(id);
  if (!isBlank(draft)) changeDraft(id, EMPTY_DRAFT);
  // Newest first, as removing an earlier action would let a later one be sent.
  const removals = actionsOf(id)
    .reverse()
    .map(({ clientId }) => removeAction(clientId));
  await bestEffort(deleteFiles(draft), ...removals);
}
