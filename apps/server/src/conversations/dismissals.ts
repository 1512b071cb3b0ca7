import {
  type ConversationRow,
  type Dismissal,
  dismissalCoverage,
  type DismissalReason,
  type DismissalRequest,
} from '@sales-chat/core';
import { v7 as newId } from 'uuid';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { isId, updateAll } from '../database/queries.ts';
import { clearNotDelivered, latestAnswer, readAnswer, RecentHistory } from './answers.ts';
import { changeConversation, changeConversations } from './change-set.ts';
import { resumeClock } from './clocks.ts';
import { isRepeatedAction } from './repeated-actions.ts';
import { toDismissal } from './serializers.ts';

export function dismiss(
  context: Context,
  actor: Actor,
  id: string,
  request: DismissalRequest,
): Promise<ConversationRow> {
  return changeConversation(context, actor, id, async (conversation, changes) => {
    if (await isRepeatedAction(changes, conversation, 'dismiss', request.clientId)) return;

    const { record, before } = conversation;
    const seenSeq = conversation.seenSeqOf(request);
    const recent = await RecentHistory.open(changes.tx, conversation);
    const { uncovered } = recent;
    const coveredSeqs = new Set(dismissalCoverage(uncovered, { ...request, seenSeq }));
    if (coveredSeqs.size > 0) {
      const author = {
        author_id: actor.userId,
        author_name: actor.displayName,
        client_id: request.clientId ?? null,
      };
      const facts = {
        id: newId(),
        kind: 'dismissal',
        ...author,
        at: changes.now,
        seen_seq: seenSeq,
        keep_follow_ups: request.keepFollowUps ?? false,
      } as const;
      const dismissal = latestAnswer(
        conversation,
        facts,
        uncovered.filter(({ seq }) => coveredSeqs.has(seq)),
      );
      await recent.apply(dismissal, { isNew: true });
      conversation.changedDismissals.push(toDismissal(dismissal));
    }

    // If the wait starts earlier than its author saw, a reply has failed since: "Not delivered" must stay.
    const predatesFailure = (record.waiting_from_seq ?? Infinity) < (request.fromSeq ?? 0);
    // Done on a follow-up says nothing about a client who still waits.
    const isOnlyDone =
      record.waiting_for === 'client' && before.due_follow_ups?.some(({ seq }) => seq === seenSeq);
    if (!predatesFailure && !isOnlyDone) {
      await clearNotDelivered(
        changes.tx,
        conversation,
        Math.min(request.seenVersion ?? Infinity, before.version),
      );
    }
  });
}

export function undoDismissal(
  context: Context,
  actor: Actor,
  id: string,
  dismissalId: string | null | undefined,
): Promise<ConversationRow> {
  return changeConversation(context, actor, id, async (conversation, { tx, now }) => {
    const latestId = conversation.record.dismissal_id;
    const latest = latestId && (dismissalId ?? latestId) === latestId && (await readAnswer(tx, latestId));
    if (!latest) throw new Refusal('nothing_to_undo');

    const undone = { ...latest, ended_at: now, undone_by_name: actor.displayName };
    const recent = await RecentHistory.open(tx, conversation, latest.covered_seqs?.[0]);
    await recent.apply(undone, { isNew: false });
    if (latest.stopped_clock) resumeClock(conversation, latest.stopped_clock, now);
    conversation.changedDismissals.push(toDismissal(undone));
  });
}

/** Only its author may say why, and only while they may see the client. */
export function setDismissalReason(
  context: Context,
  actor: Actor,
  id: string,
  reason: DismissalReason | null,
): Promise<Dismissal> {
  return changeConversations(context, actor, async (changes) => {
    const found = isId(id) ? await readAnswer(changes.tx, id) : undefined;
    if (found?.kind !== 'dismissal' || found.author_id !== actor.userId) throw new Refusal('forbidden');
    const conversation = await changes.lock(found.conversation_id);
    // Read again under the lock, as an Undo may have come in between.
    const dismissal = toDismissal({ ...found, ...(await readAnswer(changes.tx, id)), reason });
    changes.statements.push(updateAll('answers', [{ id: found.id, reason }]));
    conversation.changedDismissals.push(dismissal);
    conversation.bumpVersion();
    return dismissal;
  });
}
