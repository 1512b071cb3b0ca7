import type { Member, MemberChange } from '@sales-chat/core';
import { sql } from 'kysely';
import { recheckTrays } from '../alerts/push-jobs.ts';
import type { Actor } from '../auth/identity.ts';
import { memberRenamed } from '../auth/users.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { changeConversations, type ChangeSet } from '../conversations/change-set.ts';
import { followAwayChange } from '../conversations/reviews.ts';
import { isId } from '../database/queries.ts';
import { asOwner } from '../database/row-security.ts';
import type { MemberRecord } from '../database/schema.ts';
import { userRoom } from '../notices.ts';
import { countInvitation, expireInvitations, freshInvitation } from './invitations.ts';
import { announceMember, readMember, refuseIfInAnotherCompany, renameMember } from './members.ts';
import { followRoleChange } from './role-change.ts';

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
