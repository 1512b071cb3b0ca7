import type { Tools } from './tools.ts';

export async function alerts({ run, secure }: Tools): Promise<void> {
  await run(`
    create table device_alerts (
      id uuid primary key,
      company_id uuid not null,
      tag text not null,
      user_id uuid not null,
      session_id uuid not null,
      token_hash text not null,
      token_sealed text not null,
      platform text not null,
      queued_at timestamptz(3) default clock_timestamp(),
      reason text,
      from_seq integer,
      burst text,
      reword boolean not null default false,
      tries integer not null default 0,
      retry_at timestamptz(3),
      is_shown boolean not null default false,
      shown_reason text,
      title_digest text,
      body_digest text,
      clears_silently boolean not null default false,
      test_result jsonb,
      unique (tag, token_hash)
    );
    create index on device_alerts (company_id) where queued_at is not null;

    create table push_lease (id boolean primary key, holder uuid not null, ends_at timestamptz(3) not null);

    create table day_summaries (
      company_id uuid primary key references companies,
      sent_at timestamptz(3) not null,
      local_day integer
    )`);
  for (const table of ['device_alerts', 'push_lease', 'day_summaries']) await secure(table);

  // So that an upgrade after the day's opening sends no summary.
  await run(`insert into day_summaries (company_id, sent_at) select id, now() from companies`);

  // Release 0.1 kept no note of what it sent. Its alerts went to the holders.
  await run(`
    insert into device_alerts
      (id, company_id, tag, user_id, session_id, token_hash, token_sealed, platform, queued_at, is_shown, shown_reason)
    select gen_random_uuid(), c.company_id, c.id::text, s.user_id, s.id,
      s.push_token_hash, s.push_token_sealed, s.push_platform, null, true,
      case when c.state <> 'unanswered' then 'undelivered' end
    from conversations c
    join members m on m.company_id = c.company_id and m.status = 'active'
      and (m.user_id = c.assigned_to or (c.assigned_to is null and m.role = 'head'))
    join sessions s on s.user_id = m.user_id and s.push_token_hash is not null
    where c.state = 'unanswered' or c.not_delivered;

    alter table push_jobs
      drop leased_until,
      add to_heads boolean not null default false,
      add from_seq integer,
      add session_id uuid;
    update push_jobs set reason = 'check', to_heads = user_id is null where reason = 'clear';
    update push_jobs j set user_id = c.assigned_to, to_heads = c.assigned_to is null
    from conversations c where c.id = j.conversation_id and j.reason <> 'check' and j.user_id is null`);
}
