import {
  type ConversationRow,
  dismissalCoverage,
  type DismissalTap,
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
  tap: DismissalTap,
): Promise<ConversationRow> {
  return changeConversations(context, actor, async (changes) => {
    const conversation = await changes.lock(id);
    if (await isRepeatedAction(changes, conversation, 'dismiss', tap.clientId)) return toRow(conversation);

    const { record, before } = conversation;
    const seenSeq = effectiveSeenSeq(tap.seenSeq, record.last_seq);
    const window = await RecentHistory.open(changes.tx, conversation);
    const coveredSeqs = dismissalCoverage(window.uncovered, { fromSeq: tap.fromSeq, seenSeq });
    if (coveredSeqs.length > 0) {
      const author = {
        author_id: actor.userId,
        author_name: actor.displayName,
        client_id: tap.clientId ?? null,
      };
      const facts = {
        id: newId(),
        kind: 'dismissal',
        ...author,
        at: changes.now,
        seen_seq: seenSeq,
      } as const;
      const dismissal = latestAnswer(conversation, facts, coveredSeqs);
      await window.apply(dismissal, { isNew: true });
      conversation.changedDismissals.push(toDismissal(dismissal));
    }

    // A wait that starts before the one that its author saw came back after the tap, with a failure.
    const predatesFailure = (record.waiting_from_seq ?? Infinity) < (tap.fromSeq ?? 0);
    if (!predatesFailure) {
      await clearNotDelivered(
        changes.tx,
        conversation,
        Math.min(tap.seenVersion ?? Infinity, before.version),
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
    const window = await RecentHistory.open(changes.tx, conversation, latest.covered_seqs?.[0]);
    await window.apply(undone, { isNew: false });
    conversation.changedDismissals.push(toDismissal(undone));
    return toRow(conversation);
  });
}
