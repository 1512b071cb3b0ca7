import { holdsAlert, MAX_ALERTS_AT_ONCE, type Member, type MemberChange, PAGE_SIZE } from '@sales-chat/core';
import { sql } from 'kysely';
import { heldBy, longestWaitsOf, readWaitGroups } from '../alerts/held-waits.ts';
import { queuePushes, recheckTrays } from '../alerts/push-jobs.ts';
import type { Actor } from '../auth/identity.ts';
import { memberRenamed } from '../auth/users.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { changeConversations, type ChangeSet } from '../conversations/change-set.ts';
import { selectConversations } from '../conversations/queries.ts';
import { followAwayChange } from '../conversations/reviews.ts';
import { toRow } from '../conversations/serializers.ts';
import { isId } from '../database/queries.ts';
import { asOwner } from '../database/row-security.ts';
import type { MemberRecord } from '../database/schema.ts';
import { emit, type Rooms, setRooms, userRoom } from '../notices.ts';
import { countInvitation, expireInvitations, freshInvitation } from './invitations.ts';
import { announceMember, readMember, refuseIfInAnotherCompany, renameMember } from './members.ts';

/** After a change of role the app reloads. Events correct its Inbox until then, so the first rows are enough. */
const ROWS_TO_ANNOUNCE = 200;

const isActiveHead = ({ role, status }: MemberRecord): boolean => role === 'head' && status === 'active';

export async function changeMember(
  context: Context,
  head: Actor,
  userId: string,
  change: MemberChange,
): Promise<Member> {
  if (!isId(userId)) throw new Refusal('forbidden');
  if (change.status === 'active') await countInvitation(context, head);
  await expireInvitations(context);
  const member = await changeConversations(context, head, async (changes) => {
    const { tx } = changes;
    // One change at a time, so that two heads cannot each leave the other as the last.
    await tx.selectFrom('companies').select('id').forNoKeyUpdate().execute();
    const team = await tx.selectFrom('members').selectAll().execute();
    const before = await tx
      .selectFrom('members')
      .selectAll()
      .where('user_id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!before) throw new Refusal('forbidden');

    const after = {
      ...before,
      role: change.role ?? before.role,
      takes_new_clients: change.takesNewClients ?? before.takes_new_clients,
      away: change.away ?? before.away,
      ...statusChange(context, head, before, change),
    };
    const others = team.filter(({ user_id }) => user_id !== before.user_id);
    if (![...others, after].some(isActiveHead)) throw new Refusal('last_head');
    if (!team.some((member) => member.user_id === head.userId && isActiveHead(member)))
      throw new Refusal('head_only');

    const { company_id: _company, user_id: _user, ...columns } = after;
    await tx.updateTable('members').set(columns).where('user_id', '=', userId).execute();
    if (change.displayName !== undefined) await renameMember(tx, head.companyId, userId, change.displayName);
    if (before.status === 'active' && after.status === 'deactivated') await deactivate(changes, after);
    else if (after.status === 'active' && isActiveHead(before) !== isActiveHead(after))
      await followRoleChange(changes, after);
    if (after.status === 'active' && before.away !== after.away) await followAwayChange(changes, after);
    return readMember(tx, userId);
  }).catch(refuseIfInAnotherCompany);

  await announceMember(context, member);
  if (change.displayName !== undefined && member.status === 'active')
    context.publish([memberRenamed(head.companyId, userId)]);
  if (change.status === 'deactivated')
    await recheckTrays(context, { company_id: head.companyId, user_id: userId });
  return member;
}

export function setOwnAway(context: Context, actor: Actor, away: boolean): Promise<void> {
  return changeConversations(context, actor, async (changes) => {
    const changed = await asOwner(changes.tx, () =>
      changes.tx
        .updateTable('members')
        .set({ away })
        .where('company_id', '=', actor.companyId)
        .where('user_id', '=', actor.userId)
        .where('away', '<>', away)
        .returningAll()
        .executeTakeFirst(),
    );
    if (changed) await followAwayChange(changes, changed);
  });
}

/** Reactivating someone whose invitation ended invites them again, as only signing in makes a member active. */
function statusChange(
  context: Context,
  head: Actor,
  member: MemberRecord,
  { status }: MemberChange,
): Partial<MemberRecord> {
  if (status === 'deactivated')
    return member.status === 'invited' ? { status, invitation_problem: 'withdrawn' } : { status };
  if (status !== 'active' || member.status !== 'deactivated') return {};
  return member.invitation_problem ? freshInvitation(context, head) : { status };
}

/** Their clients pass to the heads, and their tokens and sockets end. */
async function deactivate(changes: ChangeSet, member: MemberRecord): Promise<void> {
  const { tx } = changes;
  await unassignClientsOf(changes, member);
  await asOwner(tx, () => tx.deleteFrom('sessions').where('user_id', '=', member.user_id).execute());
  changes.notices.push({ type: 'disconnect', room: userRoom(member.user_id) });
}

async function unassignClientsOf(changes: ChangeSet, { company_id, user_id }: MemberRecord): Promise<void> {
  const held = await changes.tx
    .selectFrom('conversations')
    .select('id')
    .where('company_id', '=', company_id)
    .where('holder', '=', user_id)
    .execute();
  for (const conversation of await changes.lockAll(held.map(({ id }) => id))) {
    if (conversation.record.assigned_to === user_id) conversation.assign(null);
  }
}

/** Run at each start, as a restored backup can give clients back to someone who has been deactivated since. */
export function unassignDeactivatedMembers(context: Context): Promise<void> {
  return changeConversations(context, 'server', async (changes) => {
    const { rows } = await sql<MemberRecord>`
      select * from members m where status = 'deactivated'
        and exists (select from conversations where company_id = m.company_id and holder = m.user_id)
      for share`.execute(changes.tx);
    for (const member of rows) await unassignClientsOf(changes, member);
  });
}

/** A new head gains everyone's conversations and the heads' alerts. A former head loses them. */
async function followRoleChange(changes: ChangeSet, member: MemberRecord): Promise<void> {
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
