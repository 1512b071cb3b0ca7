import type { Tools } from './tools.ts';

/** The dashboard reads these indexes alone, and never the table. */
export function stats({ run }: Tools): Promise<void> {
  return run(`
    drop index answers_for_dashboard;
    create index replies_by_author on answers (company_id, author_id, at)
      include (wait_seconds, working_seconds, client_working_seconds)
      where kind = 'reply' and ended_at is null;
    create index replies_by_conversation on answers (company_id, conversation_id)
      where kind = 'reply' and ended_at is null;
    create index counted_dismissals on answers (company_id, at, id) include (author_id, conversation_id, reason)
      where kind = 'dismissal' and ended_at is null and not only_follow_ups`);
}
