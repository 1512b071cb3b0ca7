import { afterStep, clockAfterChange, clockAfterUndo, dueStep, judge, nextStepAt } from '@sales-chat/core';

/** What happened, kept whole. The server sees only the end of it, and must agree with the rules on all of it. */
export class History {
  lastSeq = 0;
  /** The client's messages, and the follow-ups that fell due. */
  messages = [];
  replies = [];
  answers = [];
  assignedTo = null;
  assignedAt = null;
  clock = null;
  lastInboundAt = null;
  windowWarned = false;
  followUp = null;
  /** Each is `pending`, `due` or `ended`. */
  followUps = [];
  steps = [];
  private lastWait = { unansweredSince: null, assignedTo: null };

  get standing() {
    return this.answers.filter((answer) => answer.stands);
  }

  get verdict() {
    return judge(this.messages, this.standing);
  }

  get waits() {
    return this.verdict.uncovered.length > 0;
  }

  receive(createdAt, id) {
    this.messages.push({ seq: ++this.lastSeq, createdAt, id });
    if (createdAt > this.lastInboundAt) [this.lastInboundAt, this.windowWarned] = [createdAt, false];
  }

  assign(userId, now) {
    if (userId !== this.assignedTo) [this.assignedTo, this.assignedAt] = [userId, now];
  }

  accept(reply, message, now) {
    Object.assign(reply, { externalId: message.externalId, status: 'sent' });
    reply.answer = {
      kind: 'reply',
      id: message.id,
      by: message.sentBy,
      at: now,
      seenSeq: reply.seenSeq,
      keepFollowUps: reply.keepFollowUps,
      stands: true,
    };
    this.answers.push(reply.answer);
    this.assign(this.assignedTo ?? message.sentBy, now);
  }

  undo(dismissal) {
    dismissal.stands = false;
    if (!this.waits) return;
    this.clock = clockAfterUndo(dismissal.clock, this.clock, this.assignedAt);
    this.lastWait = this.wait;
  }

  setFollowUp(followUp) {
    if (this.followUp) this.followUp.fate = 'ended';
    this.followUp = followUp && { ...followUp, fate: 'pending' };
    if (followUp) this.followUps.push(this.followUp);
  }

  /** Follows the last action with the clock, and then fires whatever is due. */
  catchUp(settings, now) {
    this.followWait(now);
    if (this.followUp?.dueAt <= now) {
      const { dueAt, note } = Object.assign(this.followUp, { fate: 'due' });
      this.messages.push({ seq: ++this.lastSeq, createdAt: dueAt, followUp: { note } });
      this.followUp = null;
      this.steps.push('follow_up');
      this.followWait(now);
    }
    for (let step; (step = this.clock && dueStep(settings, this, now)); this.steps.push(step)) {
      const { clock, windowWarned } = afterStep(this, step);
      Object.assign(this, { clock, windowWarned });
    }
  }

  dueAt(settings, now) {
    const soonest = Math.min(
      this.clock ? nextStepAt(settings, this, now) : Infinity,
      this.followUp?.dueAt ?? Infinity,
    );
    return soonest === Infinity ? null : new Date(soonest);
  }

  private get wait() {
    return { unansweredSince: this.verdict.answerState.unansweredSince, assignedTo: this.assignedTo };
  }

  private followWait(now) {
    this.clock = clockAfterChange(this.clock, this.lastWait, this.wait, now);
    this.lastWait = this.wait;
  }
}

/** The managers, whoever was given a client longest ago first. */
export class Team {
  away = new Set<string>();

  constructor(private queue: string[]) {}

  takers(except = null) {
    return this.queue.filter((userId) => userId !== except && !this.away.has(userId));
  }

  deal(except = null) {
    const [taker = null] = this.takers(except);
    if (taker) this.queue = [...this.queue.filter((userId) => userId !== taker), taker];
    return taker;
  }
}
