import { IN_COMPANY, type Tools } from './tools.ts';

export async function savedReplies({ run, secure }: Tools): Promise<void> {
  await run(`
    create table saved_replies (
      id uuid primary key,
      company_id uuid not null references companies,
      title text not null,
      text text not null,
      author_id uuid not null
    );
    create index on saved_replies (company_id)`);
  await secure('saved_replies', { head: ['select', IN_COMPANY], manager: ['select', IN_COMPANY] });
}
