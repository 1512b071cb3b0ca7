import { sql } from 'kysely';
import { queuePushes, toAlertNotice, toPushJob } from '../alerts/alert-changes.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import { inboxSelection } from '../conversations/inbox.ts';
import { selectConversations } from '../conversations/queries.ts';
import { toRow } from '../conversations/serializers.ts';
import type { MemberRecord } from '../database/schema.ts';
import { emit, type Rooms, setRooms, userRoom } from '../notices.ts';

/**
 * The app reloads on `me:updated`. These events only correct its Inbox until then, so the first rows are
 * enough.
 */
const ROWS_TO_ANNOUNCE = 200;
/** A phone's notification tray shows no more than this. */
const ALERTS_TO_HAND_OVER = 50;

/** A new head gains everyone's conversations and the alerts of unassigned ones. A former head loses them. */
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

  const unassigned = inboxSelection({ filter: 'unanswered', manager: 'none' }, ALERTS_TO_HAND_OVER);
  const alerts = (await selectConversations(changes.tx, unassigned)).map(
    ({ record }) =>
      ({ conversation: record, reason: isHead ? 'waiting' : 'clear', pushTo: userId, rooms }) as const,
  );
  changes.notices.push(...alerts.map(toAlertNotice));
  queuePushes(changes, alerts.map(toPushJob));
}
