import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../support/server.ts';

const ID = '00000000-0000-7000-8000-000000000001';

/** A client of release 0.1 who has waited 23 hours, and whose row shows a reply that failed. */
const OLD_DATA = `
  insert into companies values ('${ID}', 'Shop', now());
  insert into channels (id, company_id, type, account_ref, display_name, status, is_stand_in)
    values ('${ID}', '${ID}', 'messenger', '1001', 'Shop', 'active', true);
  insert into contacts (id, company_id, channel_id, identified_at) values ('${ID}', '${ID}', '${ID}', now());
  insert into conversations (id, company_id, channel_id, channel_type, version, sort_key, last_seq, last_message_at,
      last_inbound_at, preview_seq, preview_at, preview_direction, preview_kind, preview_text, state,
      unanswered_since, waiting_from_seq, not_delivered, mended_version)
    select '${ID}', '${ID}', '${ID}', 'messenger', 5, extract(epoch from wrote) * 1000 - 2 ^ 50, 2, now(),
      wrote, 2, now(), 'out', 'text', '40 euros', 'unanswered', wrote, 1, true, 0
    from (select now() - interval '23 hours' as wrote) client;
  insert into messages (id, company_id, channel_id, conversation_id, version, kind, attachments,
      seq, direction, text, created_at, status, failed_version)
    select gen_random_uuid(), '${ID}', '${ID}', '${ID}', 1, 'text', '[]', sent.* from (values
      (1, 'in', E'How\\n much?', now() - interval '23 hours', 'delivered', null),
      (2, 'out', '40 euros', now(), 'failed', 5)) sent;
  insert into answers (id, company_id, conversation_id, kind, ordinal, author_id, author_name, at, seen_seq, wait_seconds)
    values ('${ID}', '${ID}', '${ID}', 'reply', 1, '${ID}', 'Ana', now(), 0, 420)`;

it('a wait from release 0.1 starts its clock at the upgrade, and loses a failed reply as its preview', async () => {
  const upgradedAt = Date.now();

  const server = await startTestServer({ oldData: OLD_DATA, database: 'PGlite' });
  onTestFinished(server.close);

  const stored = () => server.db.selectFrom('conversations').selectAll().executeTakeFirstOrThrow();
  const firstStepAfterMs = () => stored().then(({ due_at, clock_started_at }) => +due_at - +clock_started_at);
  await expect.poll(firstStepAfterMs).toBe(15 * 60_000);
  expect(+(await stored()).clock_started_at).toBeGreaterThanOrEqual(upgradedAt);
  expect(await server.db.selectFrom('answers').selectAll().execute()).toMatchObject([
    { working_seconds: 420, client_working_seconds: 420 },
  ]);
  // The mended preview is its only change: any alert would have raised the version again.
  expect(await stored()).toMatchObject({
    version: 6,
    waiting_for: 'client',
    preview_seq: 1,
    preview_text: 'How much?',
    preview_direction: 'in',
  });
});

it('a follow-up that was due in release 0.2 stays due, and one that was dismissed does not return', async () => {
  const dataOfSecondRelease = `
    update conversations set last_seq = 5, due_note = 'Ask about oak';
    insert into messages (id, company_id, channel_id, conversation_id, version, kind, attachments, direction,
        created_at, status, seq, text)
      select gen_random_uuid(), '${ID}', '${ID}', '${ID}', 1, 'follow_up', '[]', 'note', now(), 'delivered', due.*
      from (values (3, ''), (4, 'Dismissed'), (5, 'Ask about oak')) due;
    insert into answers (id, company_id, conversation_id, kind, ordinal, author_id, author_name, at, seen_seq, covered_seqs)
      values (gen_random_uuid(), '${ID}', '${ID}', 'dismissal', 2, '${ID}', 'Ana', now(), 4, '{4}')`;

  const server = await startTestServer({ oldData: OLD_DATA, dataOfSecondRelease, database: 'PGlite' });
  onTestFinished(server.close);

  expect(await server.db.selectFrom('conversations').select('due_follow_ups').execute()).toEqual([
    {
      due_follow_ups: [
        { seq: 3, note: null },
        { seq: 5, note: 'Ask about oak' },
      ],
    },
  ]);
});
