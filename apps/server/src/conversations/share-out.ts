import { setTimeout as sleep } from 'node:timers/promises';
import type { ShareOutRequest, ShareOutResult } from '@sales-chat/core';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { asMember } from '../database/row-security.ts';
import { changeInBatches } from './background-changes.ts';
import { readWaitingIds } from './inbox.ts';
import type { Assignee } from './locked-conversation.ts';
import { Rotation } from './rotation.ts';
import { NOBODY } from './waiting-counts.ts';

/** Before each pass over the conversations that were locked. One that stays locked keeps its holder. */
const RETRY_DELAYS_MS = [50, 150, 500];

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
  return tally(request.dryRun ? planned : await deal(context, head, from, ids));
}

/** Gives the new assignee of each conversation that moved. */
async function deal(
  context: Context,
  head: Actor,
  from: string | null,
  ids: string[],
  [delay, ...laterDelays] = RETRY_DELAYS_MS,
): Promise<Assignee[]> {
  const { results, skipped } = await changeInBatches(context, head, ids, async (batch, changes) => {
    const rotation = await Rotation.lock(changes.tx, head.companyId, from);
    const takers = batch.flatMap((conversation) => {
      const { assigned_to, state } = conversation.record;
      const taker = assigned_to === from && state === 'unanswered' ? rotation.next() : null;
      if (taker) conversation.assign(taker);
      return taker ?? [];
    });
    changes.statements.push(rotation.save());
    return takers;
  });
  if (skipped.length === 0 || delay === undefined) return results.flat();
  await sleep(delay);
  return [...results.flat(), ...(await deal(context, head, from, skipped, laterDelays))];
}

function tally(takers: Assignee[]): ShareOutResult {
  const shares = new Map<string, ShareOutResult['shares'][number]>();
  for (const { userId, displayName } of takers)
    shares.set(userId, { userId, displayName, count: (shares.get(userId)?.count ?? 0) + 1 });
  return { moved: takers.length, shares: [...shares.values()] };
}
