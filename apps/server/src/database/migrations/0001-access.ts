const company = `(select nullif(current_setting('app.company_id', true), '')::uuid)`;
const user = `(select nullif(current_setting('app.user_id', true), '')::uuid)`;

const inCompany = `company_id = ${company}`;
// A scalar subquery is one index probe a row. With EXISTS the planner may hash all of a manager's conversations.
const inSeenConversation = (id: string): string =>
  `${inCompany} and (select true from conversations seen where seen.id = ${id})`;

interface Access {
  head?: [privileges: string, rows: string];
  manager?: [privileges: string, rows: string];
}

const followsConversation = (table: string, privileges: string): Access => ({
  head: [privileges, inCompany],
  manager: [privileges, inSeenConversation(`${table}.conversation_id`)],
});

/** A role that is not named here has neither privileges on the table nor any row of it. */
const ACCESS: Record<string, Access> = {
  installation: {},
  sessions: {},
  sign_in_codes: {},
  throttles: {},
  contact_keys: {},
  parked_news: {},
  fetch_jobs: {},
  socket_io_attachments: {},
  companies: { head: ['select, update (name)', `id = ${company}`], manager: ['select', `id = ${company}`] },
  users: {
    head: ['select', `(select true from members m where m.user_id = users.id)`],
    manager: ['select', `id = ${user}`],
  },
  members: {
    head: ['select, insert, update', inCompany],
    manager: ['select', `${inCompany} and user_id = ${user}`],
  },
  channels: {
    head: [
      'select (id, company_id, type, account_ref, display_name, status, error_message, last_event_at), insert, update',
      inCompany,
    ],
  },
  conversations: {
    head: ['select, update', inCompany],
    manager: ['select, update', `${inCompany} and holder = ${user}`],
  },
  waiting_counts: { head: ['select', inCompany], manager: ['select', `${inCompany} and holder = ${user}`] },
  contacts: { head: ['select', inCompany], manager: ['select', inSeenConversation('contacts.id')] },
  messages: followsConversation('messages', 'select, insert, update'),
  answers: followsConversation('answers', 'select, insert, update'),
  handled_taps: followsConversation('handled_taps', 'select, insert'),
  outbox: followsConversation('outbox', 'select, insert, update'),
  send_calls: followsConversation('send_calls', 'select'),
  push_jobs: followsConversation('push_jobs', 'insert'),
  media: {
    head: ['select, insert', inCompany],
    manager: [
      'select, insert',
      `${inCompany} and case when conversation_ids = '{}' then uploaded_by = ${user}
        else exists (select from conversations seen where seen.id = any (media.conversation_ids)) end`,
    ],
  },
};

/** One role for heads and one for managers, as a single policy with an OR cannot use the Inbox's indexes. */
export function accessRules(roles: { head: string; manager: string }, schema: string): string {
  const statements = Object.entries(ACCESS).flatMap(([table, access]) => {
    const rules = (['head', 'manager'] as const).flatMap((role) => {
      const [privileges, rows] = access[role] ?? [];
      return [
        `create policy ${role} on ${table} to ${roles[role]} using (${rows ?? 'false'})`,
        ...(privileges ? [`grant ${privileges} on ${table} to ${roles[role]}`] : []),
      ];
    });
    return [`alter table ${table} enable row level security`, ...rules];
  });
  const both = `${roles.head}, ${roles.manager}`;
  return [
    createRole(roles.head),
    createRole(roles.manager),
    `grant usage on schema ${schema} to ${both}`,
    `grant select on reply_stats to ${both}`,
    ...statements,
  ].join(';\n');
}

/** Roles belong to the whole PostgreSQL server, so another database may have made them, or be making them. */
function createRole(role: string): string {
  return `do $$ begin
    if not exists (select from pg_roles where rolname = '${role}') then
      create role ${role} nologin;
      grant ${role} to current_user;
    end if;
  exception when duplicate_object or unique_violation then null;
  end $$`;
}
