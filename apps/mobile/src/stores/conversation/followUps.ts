import { HOUR, nextOpening, singleLine, type ConversationRow, type DueFollowUp } from '@sales-chat/core';
import dayjs from 'dayjs';
import { useShallow } from 'zustand/react/shallow';
import { currentUser, useSession } from '@/stores/session/session';
import { vibrate } from '@/utils/vibrate';
import type { QueuedAction } from './actions';
import { queueOnce } from './answers';
import { actionsOf, removeAction, useQueue } from './queue';

const MORNING_HOUR = 9;

export interface ShownFollowUp {
  dueAt: string;
  note: string | null;
  /** The server has not got it yet. */
  isPending: boolean;
  /** Set if the server could not be given it, so that no reminder will come. */
  failedAction: QueuedAction | null;
}

const changesFollowUp = ({ kind }: QueuedAction): boolean => kind === 'followUp' || kind === 'followUpDone';

/** The row's follow-up, as it will be once the queue has gone through. */
export function useFollowUp({ id, followUp }: ConversationRow): ShownFollowUp | null {
  return useQueue(
    useShallow(({ actions }) => {
      const queued = actions.findLast((action) => action.conversationId === id && changesFollowUp(action));
      const shown = queued ? queued.kind === 'followUp' && queued : followUp;
      if (!shown) return null;
      const failedAction = queued?.failure ? queued : null;
      return { dueAt: shown.dueAt, note: shown.note, isPending: queued !== undefined, failedAction };
    }),
  );
}

/** Only the last choice counts, and an earlier one whose time has passed would fall due on arrival. */
async function dropReplaced(replaced: QueuedAction[]): Promise<void> {
  for (const { kind, clientId, attempted, failure } of replaced) {
    if (kind === 'followUp' && (failure || !attempted)) await removeAction(clientId);
  }
}

export async function setFollowUp(
  conversationId: string,
  time: number,
  note = '',
  replyId?: string,
): Promise<boolean> {
  const earlier = new Set(actionsOf(conversationId).map(({ clientId }) => clientId));
  const followUp = { dueAt: new Date(time).toISOString(), note: singleLine(note) || null, replyId };
  if (!(await queueOnce(conversationId, { kind: 'followUp', ...followUp }))) return false;
  vibrate('done');
  await dropReplaced(actionsOf(conversationId).filter(({ clientId }) => earlier.has(clientId)));
  return true;
}

/** Ends the follow-up that is shown, and those of its author's that it was to replace. Never a colleague's newer one. */
export async function endFollowUp({ id, followUp }: ConversationRow): Promise<void> {
  vibrate('done');
  const queued = actionsOf(id).filter(({ kind }) => kind === 'followUp');
  await dropReplaced(queued);
  for (const { clientId, attempted } of queued) {
    if (attempted) await queueOnce(id, { kind: 'followUpDone', followUpId: null, setBy: clientId });
  }
  if (followUp && (queued.length === 0 || followUp.by === currentUser()?.userId))
    await queueOnce(id, { kind: 'followUpDone', followUpId: followUp.id });
}

function endsEntry(action: QueuedAction, seq: number): boolean {
  if (action.kind !== 'reply' && action.kind !== 'dismissal') return false;
  const fromSeq = (action.kind === 'dismissal' && action.fromSeq) || 0;
  return !action.failure && !action.keepFollowUps && fromSeq <= seq && seq <= action.seenSeq;
}

/** The row's due follow-ups, without those that a queued answer will end. */
export function stillDue(row: ConversationRow, actions: readonly QueuedAction[]): DueFollowUp[] {
  return row.dueFollowUps.filter(({ seq }) => !actions.some((action) => endsEntry(action, seq)));
}

/** "No reply needed" for that entry alone. */
export async function endDueFollowUp({ id, version }: ConversationRow, { seq }: DueFollowUp): Promise<void> {
  if (await queueOnce(id, { kind: 'dismissal', fromSeq: seq, seenSeq: seq, seenVersion: version }))
    vibrate('done');
}

/** By the phone's clock face, as a company with no hours may never have set its zone. */
export function tomorrowMorning(now: number): number {
  return dayjs(now).add(1, 'day').hour(MORNING_HOUR).startOf('hour').valueOf();
}

type QuickTime = 'sameTime' | 'inOneHour' | 'inThreeHours' | 'nextOpening' | 'tomorrow';

export function quickTimes(now: number, currentTime?: number): [QuickTime, number][] {
  const company = useSession.getState().me?.company;
  const kept: [QuickTime, number][] = currentTime ? [['sameTime', currentTime]] : [];
  return [
    ...kept,
    ['inOneHour', now + HOUR],
    ['inThreeHours', now + 3 * HOUR],
    company?.hours ? ['nextOpening', nextOpening(company, now)] : ['tomorrow', tomorrowMorning(now)],
  ];
}
