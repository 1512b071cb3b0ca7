import type { Tools } from './tools.ts';

export async function accounts({ run }: Tools): Promise<void> {
  await run(`
    alter table companies
      add time_zone text not null default 'UTC',
      add hours jsonb,
      add closed_dates text[] not null default '{}',
      add remind_after_minutes integer default 15,
      add escalate_after_minutes integer default 60,
      add new_clients text not null default 'head' check (new_clients in ('head', 'rotate'));

    alter table members add takes_new_clients boolean, add away boolean not null default false`);
}
