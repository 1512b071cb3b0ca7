import type { MessageEvent } from '../adapters/shared/events.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import type { LockedConversation } from '../conversations/locked-conversation.ts';
import type { EditRecord } from '../database/schema.ts';

export function editsOf(
  { tx }: ChangeSet,
  { record }: LockedConversation,
  corrects: string,
): Promise<EditRecord[]> {
  return tx
    .selectFrom('edits')
    .selectAll()
    .where('channel_id', '=', record.channel_id)
    .where('corrects', '=', corrects)
    .execute();
}

function isLater(edit: EditRecord, other: EditRecord): boolean {
  return edit.number === null || other.number === null ? edit.at > other.at : edit.number > other.number;
}

/**
 * Records an edit, whether or not it will be shown. False for a repeat, and for one that a later edit has
 * overtaken.
 */
export async function recordEdit(
  changes: ChangeSet,
  conversation: LockedConversation,
  corrects: string,
  { externalId, editNumber, at }: MessageEvent,
): Promise<boolean> {
  const earlier = await editsOf(changes, conversation, corrects);
  if (earlier.some(({ external_id }) => external_id === externalId)) return false;
  const { id: conversation_id, company_id, channel_id } = conversation.record;
  const place = { number: editNumber ?? null, at: new Date(at ?? changes.now) };
  const edit = { conversation_id, company_id, channel_id, corrects, external_id: externalId, ...place };
  await changes.tx.insertInto('edits').values(edit).execute();
  return !earlier.some((other) => isLater(other, edit));
}
