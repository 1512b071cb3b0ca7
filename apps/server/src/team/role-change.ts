import { holdsAlert, MAX_ALERTS_AT_ONCE, PAGE_SIZE } from '@sales-chat/core';
import { sql } from 'kysely';
import { heldBy, longestWaitsOf, readWaitGroups } from '../alerts/held-waits.ts';
import { queuePushes } from '../alerts/push-jobs.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import { selectConversations } from '../conversations/queries.ts';
import { toRow } from '../conversations/serializers.ts';
import type { MemberRecord } from '../database/schema.ts';
import { emit, type Rooms, setRooms, userRoom } from '../notices.ts';

/**
 * The app reloads on `me:updated`. These events only correct its Inbox until then, so the first rows are
 * enough.
 */
const ROWS_TO_ANNOUNCE = 200;

/** A new head gains everyone's conversations and the heads' alerts. A former head loses them. */
export async function followRoleChange(changes: ChangeSet, member: MemberRecord): Promise<void> {
  const { user_id: userId, company_id: companyId } = member;
  const isHead = member.role === 'head';
  const rooms: Rooms = [userRoom(userId)];
  changes.notices.push(setRooms({ userId, role: member.role, away: member.away }, companyId));

  const others = sql`where c.holder <> ${userId} order by c.sort_key, c.id limit ${sql.lit(ROWS_TO_ANNOUNCE)}`;
  for (const row of (await selectConversations(changes.tx, others)).map(toRow)) {
    const removal = { conversationId: row.id, version: row.version };
    changes.notices.push(
      isHead ? emit(rooms, 'conversation:updated', row) : emit(rooms, 'conversation:removed', removal),
    );
  }
  await handOverHeadsAlerts(changes, member, rooms);
}

async function handOverHeadsAlerts(changes: ChangeSet, member: MemberRecord, rooms: Rooms): Promise<void> {
  const { user_id: userId, company_id, role, away } = member;
  const { tx, notices } = changes;
  const job = { company_id, user_id: userId };
  const asHead = { userId, role: 'head' } as const;
  const groups = await readWaitGroups(tx, company_id);
  const ofHeads = groups.filter((group) => group.assignedTo !== userId && holdsAlert(asHead, group));
  const ids = (await selectConversations(tx, longestWaitsOf(ofHeads, PAGE_SIZE))).map(
    ({ record }) => record.id,
  );

  if (role !== 'head') {
    notices.push(...ids.map((conversationId) => emit(rooms, 'alert:cleared', { conversationId })));
    const clears = ids.map((id) => ({ ...job, conversation_id: id }));
    return queuePushes(changes, [...clears, job]);
  }
  if (away) return;
  if (ids.length > MAX_ALERTS_AT_ONCE) {
    notices.push(emit(rooms, 'alert:summary', { count: heldBy(asHead, groups).count }));
    return queuePushes(changes, [{ ...job, reason: 'summary' }]);
  }
  notices.push(
    ...ids.map((conversationId) => emit(rooms, 'alert:raised', { conversationId, reason: 'waiting' })),
  );
  queuePushes(
    changes,
    ids.map((id) => ({ ...job, conversation_id: id, reason: 'waiting' })),
  );
}
