import { IN_COMPANY, type Tools } from './tools.ts';

export async function erasure({ run, secure }: Tools): Promise<void> {
  await run(`
    create table erased_conversations (
      id uuid primary key,
      company_id uuid not null,
      erased_at timestamptz(3) not null
    );
    create index on erased_conversations (company_id, erased_at);

    create table erased_messages (hash text primary key);

    -- An erased client's answers stay, for the figures.
    alter table answers drop constraint answers_conversation_id_fkey;
    create index on contact_keys (contact_id);
    create index on media using gin (conversation_ids)`);
  await secure('erased_conversations', { head: ['select', IN_COMPANY], manager: ['select', IN_COMPANY] });
  await secure('erased_messages');
}
