import { NIL } from 'uuid';
import { expect, it, onTestFinished } from 'vitest';
import { hashToken, Vault } from '../../src/common/vault.ts';
import { startRelay } from '../support/relay.ts';
import { startTestServer } from '../support/server.ts';

const SECRET_KEY = 'a key that is at least 32 characters long';
const id = (n: number) => `00000000-0000-7000-8000-00000000000${n}`;
const [SHOP, IN_TRAY, ALERT_QUEUED, CLEAR_QUEUED] = [1, 2, 3, 4].map(id);

/** A head's iPhone under release 0.1, and three unassigned clients who wrote two days ago. */
const OLD_DATA = `
  insert into companies values ('${SHOP}', 'Shop', now() - interval '9 days');
  insert into users (id, email, display_name) values ('${SHOP}', 'head@shop.example', 'Head');
  insert into members (company_id, user_id, role, status) values ('${SHOP}', '${SHOP}', 'head', 'active');
  insert into sessions values ('${SHOP}', 'hash', '${SHOP}', now(),
    '${hashToken('iphone')}', '${new Vault(SECRET_KEY).seal('iphone')}', 'ios');
  insert into channels (id, company_id, type, account_ref, display_name, status, is_stand_in)
    values ('${SHOP}', '${SHOP}', 'messenger', '1001', 'Shop', 'active', true);
  insert into contacts (id, company_id, channel_id, identified_at)
    select unnest('{${IN_TRAY},${ALERT_QUEUED},${CLEAR_QUEUED}}'::uuid[]), '${SHOP}', '${SHOP}', now();
  insert into conversations (id, company_id, channel_id, channel_type, version, sort_key, last_seq, last_message_at,
      last_inbound_at, preview_seq, preview_at, preview_direction, preview_kind, preview_text, state,
      unanswered_since, waiting_from_seq, not_delivered, mended_version)
    select id, '${SHOP}', '${SHOP}', 'messenger', 5, extract(epoch from wrote) * 1000 - 2 ^ 50, 1, wrote,
      wrote, 1, wrote, 'in', 'text', 'Hello', 'unanswered', wrote, 1, false, 0
    from contacts, (select now() - interval '2 days' as wrote) client;
  insert into messages (id, company_id, channel_id, conversation_id, version, kind, attachments, seq, direction, text, created_at, status)
    select id, company_id, channel_id, id, 1, 'text', '[]', 1, 'in', 'Hello', last_message_at, 'delivered' from conversations;
  update conversations set state = 'answered', unanswered_since = null, waiting_from_seq = null, sort_key = 0
    where id = '${CLEAR_QUEUED}';
  insert into push_jobs (id, company_id, conversation_id, reason, leased_until) values
    ('${id(5)}', '${SHOP}', '${ALERT_QUEUED}', 'message', now()), ('${id(6)}', '${SHOP}', '${CLEAR_QUEUED}', 'clear', null)`;

it('the upgrade from 0.1 sends what was queued and nothing else, and its alerts can still be cleared', async () => {
  const relay = await startRelay();
  onTestFinished(relay.close);

  const server = await startTestServer({ oldData: OLD_DATA, env: { SECRET_KEY, PUSH_RELAY_URL: relay.url } });
  onTestFinished(server.close);
  await expect.poll(() => relay.notifications).toHaveLength(2);
  await (await server.signIn('head@shop.example')).dismiss(IN_TRAY);

  await expect
    .poll(() => relay.to('iphone'))
    .toMatchObject([
      { message: 'Hello', data: { body: { kind: 'alert', conversationId: ALERT_QUEUED } } },
      { data: { body: { kind: 'clear', conversationId: CLEAR_QUEUED } } },
      { message: 'No reply needed', data: { body: { kind: 'clear', conversationId: IN_TRAY } } },
    ]);
});

it('the upgrade from 0.2 sends the queued jobs, alerts and retries, and knows what the tray shows', async () => {
  const relay = await startRelay();
  onTestFinished(relay.close);
  const digest = (words: string) => hashToken(IN_TRAY + words).slice(0, 12);
  const dataOfSecondRelease = `
    update contacts set name = 'Zoë';
    delete from push_jobs where reason = 'message';
    update device_alerts set queued_at = now(), reason = 'message', is_shown = false, tries = 2, retry_at = now()
      where tag = '${ALERT_QUEUED}';
    update device_alerts set shown_reason = 'message', title_digest = '${digest('Zoë')}', body_digest = '${digest('Hello')}'
      where tag = '${IN_TRAY}';
    insert into push_jobs (id, company_id, conversation_id, reason, user_id) values
      ('${id(7)}', '${SHOP}', '${NIL}', 'summary', '${SHOP}'), ('${id(8)}', '${SHOP}', '${NIL}', 'recheck', '${SHOP}'),
      ('${id(9)}', '${SHOP}', '${IN_TRAY}', 'reword', null)`;
  const env = { SECRET_KEY, PUSH_RELAY_URL: relay.url };

  const server = await startTestServer({ oldData: OLD_DATA, dataOfSecondRelease, env });
  onTestFinished(server.close);
  await expect.poll(() => relay.kindsTo('iphone').sort()).toEqual(['alert', 'clear', 'summary']);
  expect(relay.to('iphone').find(({ message }) => message === 'Hello').collapse_id).toBe(ALERT_QUEUED);
  await (await server.signIn('head@shop.example')).dismiss(IN_TRAY);

  await expect
    .poll(() => relay.to('iphone').slice(3))
    .toMatchObject([{ message: 'No reply needed', collapse_id: IN_TRAY }]);
});
