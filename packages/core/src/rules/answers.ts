/** The answer rules. Times are epoch milliseconds. */

/** What waits for an answer: a client's message, or a follow-up that has fallen due. */
export interface ClientMessage {
  seq: number;
  createdAt: number;
  followUp?: { note: string | null };
}

interface AnswerBase {
  id: string;
  by: string;
  at: number;
}

export interface ReplyAnswer extends AnswerBase {
  kind: 'reply';
  seenSeq: number;
  /** It covers only the client's messages. */
  keepFollowUps?: boolean;
}

export interface DismissalAnswer extends AnswerBase {
  kind: 'dismissal';
  /** Fixed when the dismissal is made, so that it never covers messages that a failed reply brings back. */
  coveredSeqs: readonly number[];
}

export type Answer = ReplyAnswer | DismissalAnswer;

export interface AnswerState {
  state: 'unanswered' | 'answered' | 'dismissed';
  unansweredSince: number | null;
  waitingFromSeq: number | null;
  waitingFor: 'client' | 'follow_up' | null;
  dueFollowUps: { seq: number; note: string | null }[];
  answeredBy: string | null;
  answeredAt: number | null;
  dismissedBy: string | null;
  dismissalId: string | null;
}

export interface ReplyStat {
  replyId: string;
  managerId: string;
  waitStartedAt: number;
  repliedAt: number;
  seconds: number;
}

export interface Verdict {
  answerState: AnswerState;
  replyStats: ReplyStat[];
  uncovered: ClientMessage[];
}

/** The state when no client message is waiting: the latest standing answer decides it. */
function settledBy(latest: Answer | undefined): AnswerState {
  const reply = latest?.kind === 'reply' ? latest : undefined;
  const dismissal = latest?.kind === 'dismissal' ? latest : undefined;
  return {
    state: dismissal ? 'dismissed' : 'answered',
    unansweredSince: null,
    waitingFromSeq: null,
    waitingFor: null,
    dueFollowUps: [],
    answeredBy: reply?.by ?? null,
    answeredAt: reply?.at ?? null,
    dismissedBy: dismissal?.by ?? null,
    dismissalId: dismissal?.id ?? null,
  };
}

/** Adds one uncovered message. A message just stored is always uncovered, so it needs no history. */
export function withUncovered(current: AnswerState, message: ClientMessage): AnswerState {
  return {
    state: 'unanswered',
    unansweredSince: Math.min(current.unansweredSince ?? Infinity, message.createdAt),
    waitingFromSeq: Math.min(current.waitingFromSeq ?? Infinity, message.seq),
    waitingFor: message.followUp ? (current.waitingFor ?? 'follow_up') : 'client',
    dueFollowUps: current.dueFollowUps.concat(
      message.followUp ? { seq: message.seq, ...message.followUp } : [],
    ),
    answeredBy: null,
    answeredAt: null,
    dismissedBy: null,
    dismissalId: current.dismissalId,
  };
}

/**
 * Derives a conversation's state and stats from its client messages, in `seq` order, and its standing
 * answers, in the order in which they took effect.
 */
export function judge(messages: readonly ClientMessage[], standing: readonly Answer[]): Verdict {
  const dismissedSeqs = new Set<number>();
  const replyStats: ReplyStat[] = [];
  let firstUnreplied = 0;
  let followUpsRepliedTo = 0;

  for (const answer of standing) {
    if (answer.kind === 'dismissal') {
      for (const seq of answer.coveredSeqs) dismissedSeqs.add(seq);
      continue;
    }
    if (!answer.keepFollowUps) followUpsRepliedTo = Math.max(followUpsRepliedTo, answer.seenSeq);
    let waitStartedAt = Infinity;
    for (let next; (next = messages[firstUnreplied]) && next.seq <= answer.seenSeq; firstUnreplied++) {
      if (next.followUp || dismissedSeqs.has(next.seq)) continue;
      waitStartedAt = Math.min(waitStartedAt, next.createdAt);
    }
    if (waitStartedAt === Infinity) continue;
    replyStats.push({
      replyId: answer.id,
      managerId: answer.by,
      waitStartedAt,
      repliedAt: answer.at,
      seconds: wholeSecondsBetween(waitStartedAt, answer.at),
    });
  }

  const uncovered = messages
    .filter(({ seq, followUp }, index) => (followUp ? seq > followUpsRepliedTo : index >= firstUnreplied))
    .filter(({ seq }) => !dismissedSeqs.has(seq));
  const answerState = uncovered.reduce(withUncovered, settledBy(standing[standing.length - 1]));
  return { answerState, replyStats, uncovered };
}

/** The messages that a "No reply needed" covers: those waiting now that its author saw waiting. */
export function dismissalCoverage(
  uncovered: readonly ClientMessage[],
  tap: { fromSeq?: number | null; seenSeq: number; keepFollowUps?: boolean | null },
): number[] {
  return uncovered
    .filter(({ followUp }) => !(followUp && tap.keepFollowUps))
    .map(({ seq }) => seq)
    .filter((seq) => seq >= (tap.fromSeq ?? 0) && seq <= tap.seenSeq);
}

/** Nobody can have seen a message that was not yet stored. */
export function effectiveSeenSeq(claimed: number | null | undefined, lastSeq: number): number {
  return Math.min(claimed ?? lastSeq, lastSeq);
}

export function wholeSecondsBetween(start: number, end: number): number {
  return Math.max(0, Math.floor((end - start) / 1000));
}
