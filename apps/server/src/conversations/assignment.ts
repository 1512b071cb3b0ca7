import { setTimeout as sleep } from 'node:timers/promises';
import type { ConversationRow, Role, ShareOutRequest, ShareOutResult } from '@sales-chat/core';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import type { Database } from '../database/connect.ts';
import { asMember } from '../database/row-security.ts';
import { changeInBatches } from './background-changes.ts';
import { changeConversations } from './change-set.ts';
import { readWaitingIds } from './inbox.ts';
import type { Assignee } from './locked-conversation.ts';
import { Rotation } from './rotation.ts';
import { toRow } from './serializers.ts';
import { NOBODY } from './waiting-counts.ts';

/** Locks the member's row, so that they cannot be deactivated while a client is being assigned to them. */
export function lockActiveMember(
  tx: Database,
  companyId: string,
  userId: string,
): Promise<(Assignee & { role: Role }) | undefined> {
  return tx
    .selectFrom('members as m')
    .innerJoin('users as u', 'u.id', 'm.user_id')
    .select(['m.user_id as userId', 'u.display_name as displayName', 'm.role', 'm.away'])
    .where('m.company_id', '=', companyId)
    .where('m.user_id', '=', userId)
    .where('m.status', '=', 'active')
    .forShare('m')
    .executeTakeFirst();
}

export async function assign(
  context: Context,
  head: Actor,
  id: string,
  userId: string | null,
): Promise<ConversationRow> {
  const assigned = await changeConversations(context, head, async (changes) => {
    // Member first, then conversation: the order in which a deactivation takes them.
    const assignee = userId === null ? null : await lockActiveMember(changes.tx, head.companyId, userId);
    const conversation = await changes.lock(id);
    if (assignee === undefined) throw new Refusal('invalid_assignee');
    conversation.assign(assignee);
    return conversation;
  });
  return toRow(assigned);
}

/** Before each pass. A later pass takes those that were locked, and one that stays locked keeps its holder. */
const PASS_DELAYS_MS = [0, 50, 150, 500];

/** Deals one holder's waiting clients to the others in the rotation, the longest wait first. */
export async function shareOut(
  context: Context,
  head: Actor,
  request: ShareOutRequest,
): Promise<ShareOutResult> {
  const { companyId } = head;
  const from = request.from?.toLowerCase() ?? null;
  const { ids, planned } = await asMember(context, head, async (tx) => {
    const member =
      from &&
      (await tx.selectFrom('members').select('user_id').where('user_id', '=', from).executeTakeFirst());
    if (from && !member) throw new Refusal('invalid_assignee');
    const ids = await readWaitingIds(tx, companyId, from ?? NOBODY);
    const rotation = await Rotation.lock(tx, companyId, from);
    if (rotation.isEmpty) throw new Refusal('nobody_in_rotation');
    return { ids, planned: ids.flatMap(() => rotation.next() ?? []) };
  });
  const plan = tally(planned);
  if (request.shares && spell(request.shares) !== spell(plan.shares)) throw new Refusal('shares_changed');
  return request.dryRun ? plan : tally(await deal(context, head, from, ids));
}

function spell(shares: { userId: string; count: number }[]): string {
  return String(shares.map(({ userId, count }) => `${userId} ${count}`).sort());
}

/** Gives the new assignee of each conversation that moved. */
async function deal(context: Context, head: Actor, from: string | null, ids: string[]): Promise<Assignee[]> {
  const takers: Assignee[] = [];
  for (const delay of PASS_DELAYS_MS) {
    if (ids.length === 0) break;
    await sleep(delay);
    const { results, skipped } = await changeInBatches(context, head, ids, async (batch, changes) => {
      const rotation = await Rotation.lock(changes.tx, head.companyId, from);
      const dealt = batch.flatMap((conversation) => {
        const { assigned_to, state } = conversation.record;
        const taker = assigned_to === from && state === 'unanswered' ? rotation.next() : null;
        if (taker) conversation.assign(taker);
        return taker ?? [];
      });
      changes.statements.push(rotation.save());
      return dealt;
    });
    takers.push(...results.flat());
    ids = skipped;
  }
  return takers;
}

function tally(takers: Assignee[]): ShareOutResult {
  const shares = new Map<string, ShareOutResult['shares'][number]>();
  for (const { userId, displayName } of takers)
    shares.set(userId, { userId, displayName, count: (shares.get(userId)?.count ?? 0) + 1 });
  return { moved: takers.length, shares: [...shares.values()] };
}
