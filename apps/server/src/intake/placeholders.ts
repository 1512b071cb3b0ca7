/** A channel may send a message first without its content, and then again, under the same id, with it. */
import { sql } from 'kysely';
import type { IncomingContent } from '../adapters/shared/events.ts';
import { joinLines } from '../adapters/shared/lenient-json.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import type { MessageRecord } from '../database/schema.ts';
import type { StoredCopy } from './known.ts';

export function hasMoreThan(stored: StoredCopy, { kind, text, attachments }: IncomingContent): boolean {
  return (
    stored.kind !== 'deleted' &&
    ((stored.kind === 'unsupported' && kind !== 'unsupported') ||
      (!stored.hasText && text !== '') ||
      (!stored.hasFiles && attachments.length > 0))
  );
}

/** Keeps what only the placeholder had, such as the ad that led to it. */
export function filledIn(placeholder: MessageRecord, content: IncomingContent): IncomingContent {
  return {
    ...content,
    kind: content.kind === 'unsupported' ? placeholder.kind : content.kind,
    text: content.text.includes(placeholder.text)
      ? content.text
      : joinLines([content.text, placeholder.text], '\n\n'),
    attachments: placeholder.attachments.length > 0 ? [] : content.attachments,
  };
}

/** A reply that is still on its way, or has failed, counts too: it may yet take effect. */
export async function hasBeenAnswered(
  { tx }: ChangeSet,
  { conversation_id, seq }: MessageRecord,
): Promise<boolean> {
  const { rows } = await sql`
    select where exists (
      select from answers where conversation_id = ${conversation_id} and seen_seq >= ${seq} and ended_at is null
    ) or exists (
      select from messages where conversation_id = ${conversation_id} and seq > ${seq} and seen_seq >= ${seq}
    )`.execute(tx);
  return rows.length > 0;
}
