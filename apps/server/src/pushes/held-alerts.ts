import {
  type ConversationRow,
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
import { insertAll } from '../database/queries.ts';
import { asMember } from '../database/row-security.ts';
import { type NewDeviceAlert, placeOn, readDevices } from './devices.ts';

/** Tells an app what its tray should hold. */
export async function matchTray(context: Context, identity: Identity, inTray: string[]): Promise<HeldAlerts> {
  const actor = memberOf(identity);
  const serverTime = context.now().toISOString();
  const { kept, ...held } = await asMember(context, actor, async (tx) => {
    const groups = (await readWaitGroups(tx, actor.companyId)).filter((group) => holdsAlert(actor, group));
    return {
      kept: (await readConversations(tx, inTray)).map(toRow).filter((row) => keepsAlert(actor, row)),
      items: (await selectConversations(tx, longestWaitsOf(groups, PAGE_SIZE))).map(toRow),
      count: heldBy(actor, groups).count,
      ...countSeenBy(await readWaitingCounts(tx, actor.companyId), actor),
    };
  });
  if (context.settings.pushRelayUrl) await noteShown(context, identity.sessionId, kept, held);
  return { ...held, staleIds: inTray.filter((id) => !kept.some((row) => row.id === id)), serverTime };
}

/** The app fills its tray by itself, and clears go only to phones that are known to show the alert. */
async function noteShown(
  { db }: Context,
  sessionId: string,
  kept: ConversationRow[],
  { items, count }: Pick<HeldAlerts, 'items' | 'count'>,
): Promise<void> {
  const [device] = await readDevices(db, 's.id', [sessionId]);
  if (!device) return;
  const restored = items.filter(({ id }) => !kept.some((row) => row.id === id));
  const shown = [...kept, ...restored.slice(0, Math.max(0, TRAY_SIZE - kept.length))];
  // A new place is queued for a check, since its wait may have ended after it was read.
  const place = (tag: string, isWaiting: boolean): NewDeviceAlert => ({
    ...placeOn(device, tag),
    is_shown: true,
    shown_reason: isWaiting ? null : 'undelivered',
  });
  const places = shown.map(({ id, state }) => place(id, state === 'unanswered'));
  if (count > TRAY_SIZE) places.push(place(SUMMARY_TAG, true));
  const onConflict = sql`on conflict (tag, token_hash) do update set is_shown = true where not device_alerts.is_shown`;
  await insertAll('device_alerts', places, onConflict)?.execute(db);
}
