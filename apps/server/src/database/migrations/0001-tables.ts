/** Frozen once released: a later change is a new migration. */
export const tables = `
create table installation (
  singleton boolean primary key default true check (singleton),
  has_been_live boolean not null
);

create table users (
  id uuid primary key,
  email text not null unique,
  display_name text not null,
  notifications_on boolean not null default true,
  language text
);

create table sessions (
  id uuid primary key,
  token_hash text not null unique,
  user_id uuid not null references users,
  created_at timestamptz(3) not null,
  push_token_hash text unique,
  push_token_sealed text,
  push_platform text
);
create index on sessions (user_id);

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz(3) not null
);

create table throttles (
  key text primary key,
  hits integer not null,
  ends_at timestamptz(3) not null
);

create table companies (
  id uuid primary key,
  name text not null,
  created_at timestamptz(3) not null
);

create table members (
  company_id uuid not null references companies,
  user_id uuid not null references users,
  role text not null check (role in ('manager', 'head')),
  status text not null check (status in ('invited', 'active', 'deactivated')),
  invited_by uuid references users,
  invited_at timestamptz(3),
  invitation_mail_due_at timestamptz(3),
  joined_at timestamptz(3),
  primary key (company_id, user_id)
);
create unique index members_one_company on members (user_id) where status <> 'deactivated';
create index on members (invited_at) where status = 'invited';

create table channels (
  id uuid primary key,
  company_id uuid not null references companies,
  type text not null,
  account_ref text not null,
  parent_ref text,
  display_name text not null,
  status text not null check (status in ('active', 'error', 'disconnected')),
  error_message text,
  last_event_at timestamptz(3),
  is_stand_in boolean not null,
  credential_sealed text,
  check_due_at timestamptz(3),
  unique (company_id, type, account_ref)
);
create unique index channels_one_company on channels (type, account_ref) where status <> 'disconnected';

create table contacts (
  id uuid primary key,
  company_id uuid not null,
  channel_id uuid not null references channels,
  channel_user_id text,
  phone text,
  name text,
  username text,
  avatar_url text,
  identified_at timestamptz(3) not null,
  looked_up_at timestamptz(3)
);

create table contact_keys (
  channel_id uuid not null,
  key text not null,
  company_id uuid not null,
  contact_id uuid not null references contacts,
  retired_at timestamptz(3),
  primary key (channel_id, key)
);

-- A contact has one conversation, which shares its id.
create table conversations (
  id uuid primary key references contacts,
  company_id uuid not null,
  channel_id uuid not null,
  channel_type text not null,
  assigned_to uuid,
  -- "is null" cannot lead an ordered index scan, and equality with the nil id can.
  holder uuid not null generated always as (coalesce(assigned_to, '00000000-0000-0000-0000-000000000000')) stored,
  version integer not null,
  sort_key bigint not null,
  last_seq integer not null,
  last_message_at timestamptz(3) not null,
  last_inbound_at timestamptz(3),
  preview_seq integer not null,
  preview_at timestamptz(3) not null,
  preview_direction text not null,
  preview_kind text not null,
  preview_text text not null,
  state text not null check (state in ('unanswered', 'answered', 'dismissed')),
  unanswered_since timestamptz(3),
  waiting_from_seq integer,
  answered_by uuid,
  answered_at timestamptz(3),
  dismissed_by uuid,
  dismissal_id uuid,
  not_delivered boolean not null,
  mended_version integer not null,
  foreign key (company_id, assigned_to) references members
) with (fillfactor = 85);
create index conversations_inbox on conversations (company_id, sort_key, id);
create index conversations_by_holder on conversations (company_id, holder, sort_key, id);
create index conversations_by_type on conversations (company_id, channel_type, sort_key, id);
create index conversations_by_holder_and_type on conversations (company_id, holder, channel_type, sort_key, id);

create table waiting_counts (
  company_id uuid not null,
  holder uuid not null,
  waiting integer not null,
  version bigint not null,
  primary key (company_id, holder)
) with (fillfactor = 30);

create table messages (
  id uuid primary key,
  company_id uuid not null,
  channel_id uuid not null,
  conversation_id uuid not null references conversations,
  seq integer not null,
  version integer not null,
  direction text not null check (direction in ('in', 'out')),
  kind text not null,
  text text not null,
  attachments jsonb not null,
  external_id text,
  corrects text,
  reaction text,
  reaction_at timestamptz(3),
  created_at timestamptz(3) not null,
  status text not null check (status in ('pending', 'sent', 'delivered', 'failed')),
  sent_by uuid,
  sent_by_name text,
  client_id text,
  seen_seq integer,
  parts jsonb,
  attempt integer,
  attempt_version integer,
  failure jsonb,
  failed_version integer,
  unique (conversation_id, seq)
);
create unique index on messages (channel_id, external_id) where sent_by is null;
create unique index on messages (conversation_id, client_id) where client_id is not null;
create index on messages (channel_id, corrects) where corrects is not null;
create index on messages (conversation_id, failed_version) where failed_version is not null;

-- A reply's answer shares its message's id. The ordinal is the order in which answers took effect.
create table answers (
  id uuid primary key,
  company_id uuid not null,
  conversation_id uuid not null references conversations,
  kind text not null check (kind in ('reply', 'dismissal')),
  ordinal integer not null,
  author_id uuid not null,
  author_name text not null,
  client_id text,
  at timestamptz(3) not null,
  seen_seq integer not null,
  covered_seqs integer[],
  ended_at timestamptz(3),
  wait_started_at timestamptz(3),
  wait_seconds integer,
  unique (conversation_id, ordinal)
);
create index on answers (conversation_id, seen_seq);
create index answers_for_dashboard on answers (company_id, author_id, at) include (kind, wait_seconds)
  where ended_at is null;

create view reply_stats with (security_invoker = true) as
  select id as message_id, company_id, conversation_id, author_id as manager_id, wait_started_at,
    at as replied_at, wait_seconds as seconds
  from answers where ended_at is null and wait_seconds is not null;

create table handled_taps (
  conversation_id uuid not null references conversations,
  action text not null,
  client_id text not null,
  company_id uuid not null,
  primary key (conversation_id, action, client_id)
);

create table outbox (
  message_id uuid primary key references messages,
  company_id uuid not null,
  channel_id uuid not null,
  conversation_id uuid not null,
  position integer not null,
  call_id uuid,
  due_at timestamptz(3) not null,
  unique (conversation_id, position)
);

create table send_calls (
  id uuid primary key,
  company_id uuid not null,
  channel_id uuid not null,
  conversation_id uuid not null,
  message_id uuid not null references messages,
  number integer not null,
  attempt integer not null,
  part_index integer not null,
  outcome text not null,
  failure jsonb,
  external_id text,
  started_at timestamptz(3) not null,
  accepted_at timestamptz(3),
  unique (message_id, number)
);
create index on send_calls (channel_id, external_id) where external_id is not null;
create index on send_calls (conversation_id) where outcome in ('sending', 'unconfirmed');

create table parked_news (
  id uuid primary key,
  company_id uuid not null,
  channel_id uuid not null references channels,
  target_id text not null,
  news jsonb not null,
  received_at timestamptz(3) not null
);
create index on parked_news (channel_id, target_id);

create table push_jobs (
  id uuid primary key,
  company_id uuid not null,
  conversation_id uuid not null,
  reason text not null,
  user_id uuid,
  leased_until timestamptz(3)
);
create index on push_jobs (leased_until) where leased_until is not null;

create table media (
  id uuid primary key,
  company_id uuid not null references companies,
  conversation_ids uuid[] not null,
  uploaded_by uuid,
  mime text not null,
  size integer,
  name text,
  created_at timestamptz(3) not null
);
create index on media (created_at) where conversation_ids = '{}';

create table fetch_jobs (
  id uuid primary key,
  company_id uuid not null,
  channel_id uuid not null,
  conversation_id uuid not null,
  message_id uuid,
  source_ref text not null,
  tries integer not null,
  due_at timestamptz(3) not null
);
create index on fetch_jobs (due_at);

-- Socket.IO's adapter passes large payloads between processes through this table.
create unlogged table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz default now(),
  payload bytea
);
`;
