import { describe, expect, it } from 'vitest';
import { endUnusedSessions } from '../../src/auth/sessions.ts';
import { useWorld } from '../support/suite.ts';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

describe('a sign-in', () => {
  const world = useWorld();
  const lastUses = ({ userId }) =>
    world.server.db.selectFrom('sessions').select('last_used_at').where('user_id', '=', userId).execute();

  it('ends after 90 days unused, with its socket, and each use starts them again', async () => {
    const [used, forgotten] = [world.company.head, await world.company.hire('Ana')];
    const { socket } = await world.socketOf(forgotten);

    world.server.clock.advance(89 * DAY);
    await used.get('/me');
    world.server.clock.advance(DAY);

    expect((await forgotten.call('GET', '/me')).status).toBe(401);
    await expect(forgotten.listen()).rejects.toThrow('unauthorized');
    await endUnusedSessions(world.server.context);
    expect(await lastUses(forgotten)).toEqual([]);
    await expect.poll(() => socket.connected).toBe(false);
    expect((await used.call('GET', '/me')).status).toBe(200);
  });

  it('is not written to at each request', async () => {
    const { head } = world.company;
    const before = await lastUses(head);
    world.server.clock.advance(50 * MINUTE);
    await head.get('/me');
    expect(await lastUses(head)).toEqual(before);
  });
});
