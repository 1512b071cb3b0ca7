import type { Tools } from './tools.ts';

export async function intake({ run, secure }: Tools): Promise<void> {
  await run(`
    alter table messages add about jsonb;
    create index messages_by_quote on messages ((about -> 'quoted' ->> 'id'))
      where about -> 'quoted' ->> 'id' is not null;

    alter table contact_keys add claimed_at timestamptz(3);

    create table early_echoes (
      channel_id uuid not null references channels,
      external_id text not null,
      company_id uuid not null,
      client_keys text[] not null,
      event jsonb not null,
      received_at timestamptz(3) not null,
      primary key (channel_id, external_id)
    );
    create index on early_echoes using gin (client_keys) with (fastupdate = off);
    create index on early_echoes (received_at);

    create table edits (
      channel_id uuid not null,
      corrects text not null,
      external_id text not null,
      company_id uuid not null,
      conversation_id uuid not null,
      number double precision,
      at timestamptz(3) not null,
      primary key (channel_id, corrects, external_id)
    );
    create index on edits (conversation_id);
    insert into edits
    select channel_id, corrects, external_id, company_id, conversation_id,
      substring(external_id from '#edit-([0-9]{1,9})$')::int, created_at
    from messages where corrects is not null`);
  await secure('early_echoes');
  await secure('edits');
}
