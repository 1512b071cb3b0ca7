import {
  type ConversationRow,
  describeAlert,
  type HeldAlerts,
  holdsAlert,
  keepsAlert,
  PAGE_SIZE,
  SUMMARY_TAG,
  TRAY_SIZE,
} from '@sales-chat/core';
import { sql } from 'kysely';
import { heldBy, longestWaitsOf, readWaitGroups } from '../alerts/held-waits.ts';
import { type Identity, memberOf } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { readConversations, selectConversations } from '../conversations/queries.ts';
import { toRow } from '../conversations/serializers.ts';
import { countSeenBy, readWaitingCounts } from '../conversations/waiting-counts.ts';
import { anyOf, insertAll } from '../database/queries.ts';
import { asMember } from '../database/row-security.ts';
import { digestOf, newDeviceAlert, readPhones } from './device-alerts.ts';

/** Tells an app what its tray should hold. */
export async function matchTray(context: Context, identity: Identity, inTray: string[]): Promise<HeldAlerts> {
  const actor = memberOf(identity);
  const serverTime = context.now().toISOString();
  const { kept, ...held } = await asMember(context, actor, async (tx) => {
    const groups = (await readWaitGroups(tx, actor.companyId)).filter((group) => holdsAlert(actor, group));
    const items = (await selectConversations(tx, longestWaitsOf(groups, PAGE_SIZE))).map(toRow);
    const unlisted = await readConversations(
      tx,
      inTray.filter((id) => !items.some((row) => row.id === id)),
    );
    return {
      items,
      kept: [...items, ...unlisted.map(toRow)].filter(
        (row) => inTray.includes(row.id) && keepsAlert(actor, row),
      ),
      count: heldBy(actor, groups).count,
      ...countSeenBy(await readWaitingCounts(tx, actor.companyId), actor),
    };
  });
  if (context.settings.pushRelayUrl) await noteShown(context, identity, kept, held);
  return { ...held, staleIds: inTray.filter((id) => !kept.some((row) => row.id === id)), serverTime };
}

/** The app fills its tray by itself, so the server notes what it will then have to clear or reword. */
async function noteShown(
  { db, now }: Context,
  { sessionId, user }: Identity,
  kept: ConversationRow[],
  { items, count }: Pick<HeldAlerts, 'items' | 'count'>,
): Promise<void> {
  const [phone] = await readPhones(db, 's.id', [sessionId]);
  if (!phone) return;
  const restored = items.filter(({ id }) => !kept.some((row) => row.id === id));
  const shown = [...kept, ...restored.slice(0, Math.max(0, TRAY_SIZE - kept.length))];
  const known = await db
    .selectFrom('device_alerts')
    .select('tag')
    .where('tag', '=', anyOf(shown.map(({ id }) => id)))
    .where('token_hash', '=', phone.token_hash)
    .where('shown_reason', 'is not', null)
    .execute();
  const added = shown.filter(({ id }) => !known.some(({ tag }) => tag === id));
  // A new row is due at once, since its wait may have ended after it was read.
  const due_at = now();
  const alerts = added.map((row) => {
    const shown_reason = row.state === 'unanswered' ? 'waiting' : 'undelivered';
    const shown_digest = digestOf(row.id, describeAlert(row, shown_reason, user.language));
    return newDeviceAlert(phone, row.id, { due_at, shown_reason, shown_digest });
  });
  if (count > TRAY_SIZE) alerts.push(newDeviceAlert(phone, SUMMARY_TAG, { due_at, shown_reason: 'summary' }));
  const onConflict = sql`on conflict (tag, token_hash) do update
    set shown_reason = excluded.shown_reason, shown_digest = excluded.shown_digest
    where device_alerts.shown_reason is null`;
  await insertAll('device_alerts', alerts, onConflict)?.execute(db);
}
