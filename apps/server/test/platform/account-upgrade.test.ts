import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../support/server.ts';

it('counts 0.1’s sign-ins from the upgrade, and works out how its invitations ended', async () => {
  const server = await startTestServer({
    oldData: `
    insert into companies values (gen_random_uuid(), 'Oak', now());
    insert into users (id, email, display_name)
      select gen_random_uuid(), name, name from unnest(array['lapsed', 'left', 'withdrawn']) name;
    insert into members (company_id, user_id, role, status, invited_at, joined_at)
      select c.id, u.id, 'manager', 'deactivated',
        now() - interval '1 day' * case when email = 'withdrawn' then 2 else 20 end,
        case when email = 'left' then now() end
      from companies c, users u;
    insert into sessions (id, token_hash, user_id, created_at)
      select gen_random_uuid(), email, id, now() - interval '200 days' from users`,
  });
  onTestFinished(server.close);

  const { rows } = await sql`
    select email, invitation_problem as problem, last_used_at > now() - interval '1 hour' as "isFresh"
    from users u join members m on m.user_id = u.id join sessions s on s.user_id = u.id order by email`.execute(
    server.db,
  );
  expect(rows).toEqual([
    { email: 'lapsed', problem: 'lapsed', isFresh: true },
    { email: 'left', problem: null, isFresh: true },
    { email: 'withdrawn', problem: 'withdrawn', isFresh: true },
  ]);
});
