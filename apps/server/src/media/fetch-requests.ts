import { type Attachment, DAY } from '@sales-chat/core';
import { v7 as newId } from 'uuid';
import type { IncomingAttachment } from '../adapters/shared/events.ts';
import { plus } from '../common/time.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import type { LockedConversation } from '../conversations/locked-conversation.ts';
import { insertAll } from '../database/queries.ts';
import type { FetchJobRecord, MediaRecord, MessageRecord } from '../database/schema.ts';
import { mediaPath } from './locations.ts';

/** A profile picture's address lasts a few days. */
const PROFILE_LIFE_MS = 2 * DAY;

/** Downloads and profile look-ups, queued with their message so that storing it never waits for a channel. */
export class FetchRequests {
  private readonly media: MediaRecord[] = [];
  private readonly jobs: FetchJobRecord[] = [];

  constructor(private readonly changes: ChangeSet) {}

  attachment(message: MessageRecord, incoming: IncomingAttachment): Attachment {
    const { mime, name } = incoming;
    if ('url' in incoming) return { url: incoming.url, mime, size: 0, name };

    const id = newId();
    const { company_id, channel_id, conversation_id } = message;
    const owner = { id, company_id, conversation_ids: [conversation_id], uploaded_by: null };
    this.media.push({ ...owner, mime, size: null, name: name ?? null, created_at: this.changes.now });
    this.queue({
      id,
      company_id,
      channel_id,
      conversation_id,
      message_id: message.id,
      source_ref: incoming.mediaId,
    });
    return { url: mediaPath(id), mime, size: 0, name, download: 'pending' };
  }

  /** True if a look-up was queued, which the contact then records. */
  refreshProfile({ record, contact }: LockedConversation): boolean {
    const { context, now } = this.changes;
    const { id: conversation_id, company_id, channel_id, channel_user_id, looked_up_at } = contact;
    const isFresh = looked_up_at && plus(looked_up_at, PROFILE_LIFE_MS) > now;
    if (isFresh || !channel_user_id || !context.channels.get(record.channel_type)?.adapter.lookUpProfile)
      return false;
    contact.looked_up_at = now;
    this.queue({
      id: newId(),
      company_id,
      channel_id,
      conversation_id,
      message_id: null,
      source_ref: channel_user_id,
    });
    return true;
  }

  save(): void {
    if (this.jobs.length === 0) return;
    const { statements, afterCommit, context } = this.changes;
    statements.push(insertAll('media', this.media), insertAll('fetch_jobs', this.jobs));
    afterCommit.push(() => context.signals.emit('queued:fetch_jobs'));
  }

  private queue(job: Omit<FetchJobRecord, 'tries' | 'due_at'>): void {
    this.jobs.push({ ...job, tries: 0, due_at: this.changes.now });
  }
}
