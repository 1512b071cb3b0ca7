import { SUMMARY_TAG, TEST_TAG, type TestAlertResult, TRAY_SIZE } from '@sales-chat/core';
import { sql } from 'kysely';
import { forgetDevice } from '../auth/sessions.ts';
import type { Context } from '../context.ts';
import { countFor, countSeenBy, NOBODY } from '../conversations/waiting-counts.ts';
import { anyOf, insertAll, runTogether, updateAll } from '../database/queries.ts';
import type { DeviceAlertRecord } from '../database/schema.ts';
import { nextRetryAt } from '../work/due-work.ts';
import { placeOn } from './devices.ts';
import { type DueAlert, RETRY_DELAYS_MS } from './due-alerts.ts';
import { type Plan, planPush } from './plan.ts';
import { type Delivery, type Push, sendThroughRelay } from './relay.ts';

interface Attempt extends DueAlert {
  after: Plan['after'];
  push: Push | null;
  delivery: Delivery;
}

const NOTHING_QUEUED = {
  queued_at: null,
  reason: null,
  from_seq: null,
  burst: null,
  reword: false,
  tries: 0,
  retry_at: null,
};

const SENT: Delivery = { outcome: 'sent', cause: null };
const UNREADABLE_TOKEN: Delivery = {
  outcome: 'dead',
  cause: 'A phone’s push token was sealed with another SECRET_KEY. It gets no pushes until its app is opened',
};

const TEST_STOPS: Record<Delivery['outcome'], TestAlertResult['stoppedAt']> = {
  sent: null,
  unreachable: 'relay',
  refused: 'relay',
  failed: 'push_service',
  dead: 'push_service',
};

/** Sends these, and notes each one's result. Throws if the relay could not be reached, leaving those queued. */
export async function sendDueAlerts(context: Context, due: DueAlert[]): Promise<void> {
  const sealed = new Set(due.map(({ place }) => place.token_sealed));
  const tokens = new Map([...sealed].map((token) => [token, context.vault.open(token)]));
  const attempts = due.map((alert) => prepare(alert, tokens.get(alert.place.token_sealed), context.now()));
  const sending = attempts.filter((attempt): attempt is Attempt & { push: Push } => attempt.push !== null);
  const deliveries = await sendThroughRelay(
    context.settings,
    sending.map(({ push }) => push),
  );
  sending.forEach((attempt, index) => (attempt.delivery = deliveries[index] ?? SENT));
  await record(context, attempts);

  const failures = attempts.map(({ delivery }) => delivery).filter(({ outcome }) => outcome !== 'sent');
  for (const cause of new Set(
    failures.filter(({ outcome }) => outcome !== 'unreachable').map(({ cause }) => cause),
  )) {
    context.log.warn({ cause }, 'A push could not be delivered');
  }
  const outage = failures.find(({ outcome }) => outcome === 'unreachable');
  if (outage) throw new Error(outage.cause ?? undefined);
}

function prepare(due: DueAlert, token: string | null | undefined, now: Date): Attempt {
  const { place, person, counts } = due;
  const { push, after } = planPush(due, now.getTime());
  if (!push) return { ...due, after, push: null, delivery: SENT };
  if (!token) return { ...due, after, push: null, delivery: UNREADABLE_TOKEN };
  const badge = person.role ? countSeenBy(counts, person).unansweredCount : 0;
  return {
    ...due,
    after,
    push: { ...push, device: { token, platform: place.platform }, tag: place.tag, badge },
    delivery: SENT,
  };
}

/** The place as it is to be stored, or null to delete it. */
function placeAfter({ place, after, delivery }: Attempt, now: Date): DeviceAlertRecord | null {
  const { outcome, cause } = delivery;
  const done = { ...place, ...NOTHING_QUEUED };
  if (place.tag === TEST_TAG)
    return after && { ...done, test_result: { stoppedAt: TEST_STOPS[outcome], detail: cause } };
  if (outcome === 'sent') return after && { ...done, ...after };
  if (outcome === 'unreachable') return place;
  const retryAt = outcome === 'failed' && nextRetryAt(now, RETRY_DELAYS_MS, place.tries + 1);
  if (retryAt) return { ...place, tries: place.tries + 1, retry_at: retryAt };
  return after && outcome !== 'dead' ? done : null;
}

/** A phone that trims a full tray adds a summary itself, which has to be cleared in the end. */
function overflowsTray({ push, person, counts }: Attempt): boolean {
  const holders = person.role === 'head' ? [person.userId, NOBODY] : [person.userId];
  const held = holders.reduce((sum, holder) => sum + countFor(counts, holder).unansweredCount, 0);
  return push?.body.kind === 'alert' && push.device.platform === 'android' && held > TRAY_SIZE;
}

async function record(context: Context, attempts: Attempt[]): Promise<void> {
  const { db } = context;
  const places = attempts.map((attempt) => placeAfter(attempt, context.now()));
  const gone = attempts.filter((_, index) => !places[index]).map(({ place }) => place.id);
  const summaries = attempts
    .filter(overflowsTray)
    .map(({ place }) => ({ ...placeOn(place, SUMMARY_TAG), queued_at: null }));
  await runTogether(
    db,
    updateAll(
      'device_alerts',
      places.filter((place) => place !== null),
    ),
    sql`delete from device_alerts where id = ${anyOf(gone)}`,
  );
  await insertAll('device_alerts', summaries, sql`on conflict do nothing`)?.execute(db);

  const dead = attempts.flatMap(({ delivery, push }) =>
    delivery.outcome === 'dead' && push ? push.device.token : [],
  );
  for (const token of new Set(dead)) await forgetDevice(context, token);
}
