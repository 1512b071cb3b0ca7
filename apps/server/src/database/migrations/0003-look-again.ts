import { type Migration, sql } from 'kysely';

/**
 * Gives the data an epoch, lists each row's due follow-ups, and puts the push queue on a due time. What was
 * queued, and what each tray holds, is carried over.
 */
const SCRIPT = `
  alter table installation add data_epoch text not null default '0';

  alter table messages add keep_follow_ups boolean not null default false;
  alter table answers add keep_follow_ups boolean not null default false;

  drop index conversations_with_follow_up, conversations_with_follow_up_by_holder;
  alter table conversations drop due_note, add due_follow_ups jsonb;
  update conversations c set due_follow_ups = (
    select jsonb_agg(jsonb_build_object('seq', seq, 'note', nullif(text, '')) order by seq) from messages
    where conversation_id = c.id and seq >= c.waiting_from_seq and direction = 'note' and not exists (
      select from answers where conversation_id = c.id and ended_at is null and seq = any (covered_seqs))
  ) where state = 'unanswered';
  create index conversations_with_follow_up on conversations (company_id, sort_key, id)
    where follow_up is not null or due_follow_ups is not null;
  create index conversations_with_follow_up_by_holder on conversations (company_id, holder, sort_key, id)
    where follow_up is not null or due_follow_ups is not null;

  drop table push_lease;

  alter table push_jobs
    drop from_seq,
    drop session_id,
    alter conversation_id drop not null,
    alter reason drop not null;
  update push_jobs set conversation_id = null where reason in ('summary', 'recheck');
  update push_jobs set reason = null where reason in ('check', 'passed_on', 'reword', 'recheck');

  delete from device_alerts where tag = 'test';
  alter table device_alerts
    add due_at timestamptz(3),
    add is_claimed boolean not null default false,
    add burst_began_at timestamptz(3),
    add shown_digest text;
  update device_alerts set
    due_at = case when queued_at is not null then coalesce(retry_at, queued_at) end,
    burst_began_at = case when burst = 'alerts' then queued_at end,
    shown_digest = title_digest || body_digest,
    shown_reason = case when not is_shown then null when tag = 'summary' then 'summary'
      else coalesce(shown_reason, 'waiting') end;
  alter table device_alerts
    drop session_id, drop queued_at, drop from_seq, drop burst, drop reword, drop retry_at, drop is_shown,
    drop title_digest, drop body_digest, drop clears_silently, drop test_result;
  create index on device_alerts (due_at) where due_at is not null`;

export const lookAgain: Migration = { up: async (db) => void (await sql.raw(SCRIPT).execute(db)) };
