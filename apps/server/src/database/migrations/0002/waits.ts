import { IN_COMPANY, type Tools, withConversation } from './tools.ts';

const conversations = `
  alter table conversations
    add assigned_at timestamptz(3),
    add assigned_by_reply uuid,
    add assignee_away boolean not null default false,
    add rewritten jsonb,
    add waiting_for text,
    add due_note text,
    add clock_started_at timestamptz(3),
    add reminded boolean not null default false,
    add overdue boolean not null default false,
    add window_warned boolean not null default false,
    add follow_up jsonb,
    add due_at timestamptz(3);

  -- Open waits start their clocks now, and a window's warning whose time has passed is not caught up on.
  -- Being due makes the server work out each one's first step.
  update conversations
  set waiting_for = 'client', clock_started_at = now(), due_at = now(),
    window_warned = coalesce(last_inbound_at < now() - interval '22 hours', false)
  where state = 'unanswered';

  create index conversations_due on conversations (due_at) where due_at is not null;
  create index conversations_with_follow_up on conversations (company_id, sort_key, id)
    where follow_up is not null;
  create index conversations_with_follow_up_by_holder on conversations (company_id, holder, sort_key, id)
    where follow_up is not null`;

/** Release 0.1 left a failed reply as the row's preview. */
const previews = String.raw`
  update conversations c
  set preview_seq = shown.seq, preview_at = shown.created_at, preview_direction = shown.direction,
    preview_kind = shown.kind, version = c.version + 1,
    preview_text = left(btrim(regexp_replace(shown.text, '[\s[:cntrl:]]+', ' ', 'g')), 200)
  from messages failed cross join lateral (
    select * from messages
    where conversation_id = failed.conversation_id and failed_version is null and seq >= coalesce((
      select max(seq) from messages
      where conversation_id = failed.conversation_id and direction = 'out' and failed_version is null
    ), 0)
    order by direction = 'in' desc, created_at desc, seq desc limit 1
  ) shown
  where failed.failed_version is not null and c.id = failed.conversation_id and c.preview_seq = failed.seq`;

const history = `
  alter table messages drop constraint messages_direction_check,
    add constraint messages_direction_check check (direction in ('in', 'out', 'note'));

  alter table answers
    add reason text,
    add undone_by_name text,
    add working_seconds integer generated always as (wait_seconds) stored,
    add client_working_seconds integer generated always as (wait_seconds) stored,
    add only_follow_ups boolean not null default false,
    add author_assigned_at timestamptz(3),
    add stopped_clock jsonb;
  -- Generating them only filled them in: one rewrite of the table is quicker than updating each row.
  alter table answers alter working_seconds drop expression, alter client_working_seconds drop expression;

  create table follow_up_marks (
    id uuid primary key,
    company_id uuid not null,
    conversation_id uuid not null references conversations,
    ordinal integer not null,
    after_seq integer not null,
    action text not null,
    due_at timestamptz(3) not null,
    note text,
    author_id uuid not null,
    author_name text not null,
    client_id text,
    at timestamptz(3) not null
  );
  create index on follow_up_marks (conversation_id, after_seq);

  alter table handled_taps add handled_at timestamptz(3) not null default now();
  create index on handled_taps (handled_at)`;

const companyWide = `
  create table rotation_turns (
    company_id uuid not null,
    user_id uuid not null,
    turn bigint not null,
    primary key (company_id, user_id)
  ) with (fillfactor = 30);

  create table wait_reviews (
    id uuid primary key,
    company_id uuid not null,
    is_second_pass boolean not null,
    due_at timestamptz(3) not null
  )`;

export async function waits({ run, secure }: Tools): Promise<void> {
  for (const script of [conversations, previews, history, companyWide]) await run(script);
  await secure('follow_up_marks', withConversation('follow_up_marks', 'select, insert'));
  await secure('rotation_turns', { head: ['select, insert, update', IN_COMPANY] });
  await secure('wait_reviews', { head: ['insert', IN_COMPANY], manager: ['insert', IN_COMPANY] });
}
