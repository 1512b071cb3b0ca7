import {
  type ConversationRow,
  dismissalCoverage,
  type DismissalRequest,
  effectiveSeenSeq,
} from '@sales-chat/core';
import { v7 as newId } from 'uuid';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { clearNotDelivered, latestAnswer, readAnswer, RecentHistory } from './answers.ts';
import { changeConversations, isRepeatedAction } from './change-set.ts';
import { toDismissal, toRow } from './serializers.ts';

export function dismiss(
  context: Context,
  actor: Actor,
  id: string,
  request: DismissalRequest,
): Promise<ConversationRow> {
  return changeConversations(context, actor, async (changes) => {
    const conversation = await changes.lock(id);
    if (await isRepeatedAction(changes, conversation, 'dismiss', request.clientId))
      return toRow(conversation);

    const { record, before } = conversation;
    const seenSeq = effectiveSeenSeq(request.seenSeq, record.last_seq);
    const recent = await RecentHistory.open(changes.tx, conversation);
    const coveredSeqs = dismissalCoverage(recent.uncovered, { fromSeq: request.fromSeq, seenSeq });
    if (coveredSeqs.length > 0) {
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
      } as const;
      const dismissal = latestAnswer(conversation, facts, coveredSeqs);
      await recent.apply(dismissal, { isNew: true });
      conversation.changedDismissals.push(toDismissal(dismissal));
    }

    // If the wait starts earlier than its author saw, a reply has failed since: "Not delivered" must stay.
    const predatesFailure = (record.waiting_from_seq ?? Infinity) < (request.fromSeq ?? 0);
    if (!predatesFailure) {
      await clearNotDelivered(
        changes.tx,
        conversation,
        Math.min(request.seenVersion ?? Infinity, before.version),
      );
    }
    return toRow(conversation);
  });
}

export function undoDismissal(
  context: Context,
  actor: Actor,
  id: string,
  dismissalId: string | null | undefined,
): Promise<ConversationRow> {
  return changeConversations(context, actor, async (changes) => {
    const conversation = await changes.lock(id);
    const latestId = conversation.record.dismissal_id;
    const latest =
      latestId && (dismissalId ?? latestId) === latestId && (await readAnswer(changes.tx, latestId));
    if (!latest) throw new Refusal('nothing_to_undo');

    const undone = { ...latest, ended_at: changes.now };
    const recent = await RecentHistory.open(changes.tx, conversation, latest.covered_seqs?.[0]);
    await recent.apply(undone, { isNew: false });
    conversation.changedDismissals.push(toDismissal(undone));
    return toRow(conversation);
  });
}
