import { expect, onTestFinished, test } from 'vitest';
import { toChannel } from '../../src/channels/serializers.ts';
import { startTestServer } from '../support/server.ts';

test('a channel that 0.1 left in error keeps its reason and its business account', async () => {
  const server = await startTestServer({
    oldData: `
      insert into companies (id, name, created_at) values (gen_random_uuid(), 'Shop', now());
      insert into channels (id, company_id, type, account_ref, parent_ref, display_name, status, error_message, is_stand_in)
      select id, id, 'messenger', '1', '2', 'Shop', 'error', 'The token has expired.', false from companies`,
  });
  onTestFinished(server.close);
  const rows = await server.db.selectFrom('channels').selectAll().execute();
  expect(toChannel(rows[0])).toMatchObject({
    status: 'error',
    errorMessage: 'The channel is not working. The token has expired.',
    businessAccountRef: '2',
  });
});
