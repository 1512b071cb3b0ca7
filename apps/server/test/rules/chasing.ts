import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import type { Person } from '../support/client.ts';
import type { useWorld } from '../support/suite.ts';
import { at } from './times.ts';

type World = ReturnType<typeof useWorld>;

const everyWeekday = (from: string, to: string) =>
  Object.fromEntries(['mon', 'tue', 'wed', 'thu', 'fri'].map((day) => [day, [{ from, to }]]));

export const NINE_TO_SEVEN = everyWeekday('09:00', '19:00');

/** Waits until the server has dealt with all that is due for the test's company. */
export async function untilNothingIsDue({ server, company }: World) {
  server.passTime(0);
  const isBusy = async () => {
    const { rows } = await sql`
      select from conversations where company_id = ${company.id} and due_at <= ${server.clock.now()}
      union all select from wait_reviews where company_id = ${company.id} and not is_second_pass`.execute(
      server.db,
    );
    return rows.length > 0;
  };
  await expect.poll(isBusy, { interval: 3 }).toBe(false);
}

/** Takes a clock time on the cases' Monday, or any moment. */
export function goTo(world: World, time: string | Date | number) {
  world.server.clock.set(typeof time === 'string' ? at(time) : time);
  return untilNothingIsDue(world);
}

/** Gives a function that returns the reasons of the alerts raised for this person since it was last called. */
export async function alertsOf(world: World, person: Person) {
  const socket = await world.socketOf(person);
  let taken = 0;
  return async () => {
    await socket.drain();
    const reasons = socket.payloads('alert:raised').map(({ reason }) => reason);
    return reasons.slice(taken, (taken = reasons.length));
  };
}

/** Holds a conversation's lock, as a stuck transaction would. Needs PostgreSQL. */
export async function holdLock({ server }: World, id: string) {
  const tx = await server.db.startTransaction().execute();
  await tx.selectFrom('conversations').select('id').where('id', '=', id).forUpdate().execute();
  const release = async () => void (tx.isRolledBack || (await tx.rollback().execute()));
  onTestFinished(release);
  return release;
}
