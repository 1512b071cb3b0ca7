import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { toChannel } from '../../src/channels/serializers.ts';
import { inLongTransaction, migrateWithin } from '../../src/database/migrate.ts';
import { openTestDatabase } from '../support/databases.ts';
import { tempDir } from '../support/temp-dir.ts';

test('a channel that 0.1 left in error keeps its reason and its business account', async () => {
  const { pool, close } = await openTestDatabase('any', tempDir(), pino({ level: 'silent' }));
  onTestFinished(close);
  const { rows } = await inLongTransaction(pool, 'read write', async (client) => {
    await migrateWithin(client, () => undefined, '0001-initial');
    await client.query(`
      insert into companies (id, name, created_at) values (gen_random_uuid(), 'Shop', now());
      insert into channels (id, company_id, type, account_ref, parent_ref, display_name, status, error_message, is_stand_in)
      select id, id, 'messenger', '1', '2', 'Shop', 'error', 'The token has expired.', false from companies`);
    await migrateWithin(client, () => undefined);
    return client.query('select * from channels');
  });
  expect(toChannel(rows[0])).toMatchObject({
    status: 'error',
    errorMessage: 'The channel is not working. The token has expired.',
    businessAccountRef: '2',
  });
});
