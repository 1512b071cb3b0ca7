import type { Tools } from './tools.ts';

export async function accounts({ run, roles }: Tools): Promise<void> {
  await run(`
    alter table companies
      add time_zone text not null default 'UTC',
      add hours jsonb,
      add closed_dates text[] not null default '{}',
      add remind_after_minutes integer default 15,
      add escalate_after_minutes integer default 60,
      add new_clients text not null default 'head' check (new_clients in ('head', 'rotate'));

    alter table members add takes_new_clients boolean, add away boolean not null default false,
      add invitation_problem text
        check (invitation_problem in ('mail_delayed', 'mail_refused', 'withdrawn', 'lapsed'));
    -- Release 0.1 did not record how an invitation ended. One under 14 days old cannot have lapsed.
    update members
    set invitation_problem = case when invited_at > now() - interval '14 days' then 'withdrawn' else 'lapsed' end
    where status = 'deactivated' and joined_at is null;

    alter table sessions add last_used_at timestamptz(3) not null default now();
    create index on sessions (last_used_at);

    grant update (time_zone, hours, closed_dates, remind_after_minutes, escalate_after_minutes, new_clients)
      on companies to ${roles.head}`);
}
