import type { Tools } from './tools.ts';

export async function waits({ run }: Tools): Promise<void> {
  await run(`
    alter table conversations
      add assignee_away boolean not null default false,
      add waiting_for text,
      add due_note text,
      add overdue boolean not null default false,
      add follow_up jsonb;
    update conversations set waiting_for = 'client' where state = 'unanswered';

    alter table messages drop constraint messages_direction_check,
      add constraint messages_direction_check check (direction in ('in', 'out', 'note'));

    alter table answers
      add reason text,
      add undone_by_name text,
      add working_seconds integer,
      add client_working_seconds integer,
      add only_follow_ups boolean not null default false;
    update answers set working_seconds = wait_seconds, client_working_seconds = wait_seconds
    where wait_seconds is not null`);
}
