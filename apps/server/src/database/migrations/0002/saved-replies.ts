import { IN_COMPANY, type Tools, USER } from './tools.ts';

export async function savedReplies({ run, secure, roles }: Tools): Promise<void> {
  await run(`
    create table saved_replies (
      id uuid primary key,
      company_id uuid not null references companies,
      title text not null,
      text text not null,
      author_id uuid not null
    );
    create index on saved_replies (company_id)`);
  const privileges = 'select, insert, update (title, text), delete';
  await secure('saved_replies', { head: [privileges, IN_COMPANY], manager: [privileges, IN_COMPANY] });
  await run(`
    create policy adds_as_self on saved_replies as restrictive for insert to ${roles.head}, ${roles.manager}
      with check (author_id = ${USER});
    create policy changes_own on saved_replies as restrictive for update to ${roles.manager}
      using (author_id = ${USER});
    create policy deletes_own on saved_replies as restrictive for delete to ${roles.manager}
      using (author_id = ${USER})`);
}
