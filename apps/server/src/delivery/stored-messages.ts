/** Reads a locked conversation's messages as they stand, with the transaction's unwritten changes. */
import { sql } from 'kysely';
import type { ChangeSet } from '../conversations/change-set.ts';
import type { LockedConversation } from '../conversations/locked-conversation.ts';
import type { MessageRecord } from '../database/schema.ts';

export async function readMessage(
  { tx }: ChangeSet,
  { addedMessages, changedMessages }: LockedConversation,
  id: string,
): Promise<MessageRecord> {
  return (
    changedMessages.get(id) ??
    addedMessages.find((added) => added.id === id) ??
    tx.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirstOrThrow()
  );
}

/** The message that the channel knows by this id, ours or the client's, or its latest correction. */
export async function latestVersionOf(
  { tx }: ChangeSet,
  conversation: LockedConversation,
  externalId: string,
): Promise<MessageRecord | undefined> {
  const { record, addedMessages, changedMessages } = conversation;
  const inChannel = sql`channel_id = ${record.channel_id}`;
  const { rows } = await sql<MessageRecord>`
    select * from messages where ${inChannel} and external_id = ${externalId} and sent_by is null
    union all select * from messages where ${inChannel} and corrects = ${externalId}
    union all select * from messages
      where id = (select message_id from send_calls where ${inChannel} and external_id = ${externalId} limit 1)
    order by seq`.execute(tx);
  const versions = [
    ...rows
      .filter((row) => row.conversation_id === record.id)
      .map((row) => changedMessages.get(row.id) ?? row),
    ...addedMessages.filter(
      ({ corrects, external_id }) => corrects === externalId || external_id === externalId,
    ),
  ];
  return versions.findLast(({ corrects }) => corrects !== null) ?? versions[0];
}
