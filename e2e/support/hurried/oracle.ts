import type { ConversationRow, FollowUpMark, Message } from '@sales-chat/core';
import { type Tap, tagsIn, type Testimony } from './witness.ts';

/** The rule is half a second. A crowded machine only ever makes a sight longer. */
const SEEN_MS = 400;

const GO_ON = /^(Clear|Answer) (it|all)/;
const KEEP_OR_END = /^(Keep it|End it too)$/;
const SEND_AGAIN = /^(Send anyway|Send now|Retry)$/;
const DISMISS = /^(No reply needed|Done|Retry)$/;
const SET_FOLLOW_UP = /^(In \d hours?|Tomorrow morning|Keep the time|Set follow-up)/;

interface Answer {
  /** A reply's is its message's. */
  id: string;
  isUsers: boolean;
  at: number;
  covers: (message: Message) => boolean;
}

/** One client's story: what the witness noted, and how it came out. */
export interface Story extends Testimony {
  writtenAt: Map<string, number>;
  row: ConversationRow;
  messages: Message[];
  /** Oldest first. */
  marks: FollowUpMark[];
  /** In the order in which they took effect. */
  answers: Answer[];
  /** The texts that reached the client. */
  received: string[];
}

const has = (text: string | null | undefined, tag: string) => tagsIn(text ?? '').includes(tag);
const isSendOf = (tag: string) => (tap: Tap) => tap.label === 'Send' && has(tap.draft, tag);

/** Of the taps that could have ended this message's wait, the last: it had seen the most. */
function tapBehind({ taps }: Story, answer: Answer, reply: Message | undefined, ended: Message) {
  const controls = [GO_ON, KEEP_OR_END, reply ? SEND_AGAIN : DISMISS];
  if (!reply && ended.direction === 'note') controls.push(SET_FOLLOW_UP);
  const couldGiveIt = (tap: Tap) =>
    controls.some((control) => control.test(tap.label)) ||
    tagsIn(reply?.text ?? '').some((tag) => isSendOf(tag)(tap));
  return taps.findLast((tap) => tap.at <= answer.at && couldGiveIt(tap));
}

/** By when the draft that was there at `time` had been begun. A new draft opens with a new tag. */
function typingBegan({ sights }: Story, time: number): number {
  const opening = (index: number) => tagsIn(sights[index]?.draft ?? '')[0];
  const first = sights.findLast(
    ({ from }, index) => from <= time && opening(index) && opening(index) !== opening(index - 1),
  );
  return first?.begunBy ?? time;
}

function msInView({ sights }: Story, edge: string, until: number): number {
  return sights
    .filter(({ edges, from }) => edges.includes(edge) && from <= until)
    .reduce((sum, { from, to }) => sum + Math.min(to, until) - from + 1, 0);
}

/** No wait ends over a message that was not seen, unless the question was answered. */
function* waitsEndedUnseen(story: Story) {
  const { taps, messages, answers, writtenAt } = story;
  const waited = messages.filter(({ direction }) => direction !== 'out');
  for (const answer of answers.filter(({ isUsers }) => isUsers)) {
    const ended = waited.filter((message) => answers.find(({ covers }) => covers(message)) === answer);
    const reply = messages.find(({ id }) => id === answer.id);
    for (const message of ended) {
      const { text, direction } = message;
      const tap = tapBehind(story, answer, reply, message);
      const [tag] = tagsIn(text);
      if (!tag) continue;
      if (!tap) {
        yield `The wait over ${tag} ended with no tap.`;
        continue;
      }
      const tapped = (control: RegExp) =>
        taps.some(({ label, at }) => control.test(label) && at >= writtenAt.get(tag)! && at <= tap.at);
      // "Later" ends a due follow-up only to set it again.
      const isPutOff = direction === 'note' && tapped(SET_FOLLOW_UP);
      const isSeen = (edge: string) =>
        msInView(story, edge, reply ? tap.at : tap.downAt) >= SEEN_MS ||
        (reply !== undefined && msInView(story, edge, typingBegan(story, tap.at)) > 0);
      const unseen = [`${tag} top`, `${tag} bottom`].find((edge) => !isSeen(edge));
      if (unseen && !tapped(GO_ON) && !isPutOff)
        yield `"${tap.label}" ended the wait with ${unseen} in view for ${msInView(story, unseen, tap.downAt)} ms.`;
      if (direction === 'note' && ended.some((one) => one.direction === 'in') && !tapped(/^End it too$/))
        yield `"${tap.label}" ended follow-up ${tag} along with a client's message, and did not ask.`;
    }
  }
}

/** A client gets a text once, only if it was sent to them, and not if it was cancelled or crossed another. */
function* wrongDeliveries(story: Story) {
  const { taps, sights, messages, received, writtenAt } = story;
  const tags = received.flatMap(tagsIn);
  for (const tag of new Set(tags)) {
    if (tags.indexOf(tag) !== tags.lastIndexOf(tag)) yield `${tag} was delivered twice.`;
    if (!tag.startsWith('T')) continue;
    const send = taps.findLast(isSendOf(tag));
    if (!send) {
      yield `${tag} was delivered, but never sent to this client.`;
      continue;
    }
    // A tap can come too late. The app says that it worked by putting the text back in the composer.
    const cancel = taps.find(
      ({ label, item, at }) => label === 'Cancel sending' && has(item, tag) && at > send.at,
    );
    if (cancel && sights.some(({ begunBy, draft }) => begunBy >= cancel.at && has(draft, tag)))
      yield `${tag} was delivered, though it was cancelled.`;

    const reply = messages.find(({ text }) => has(text, tag))!;
    const crossed = messages
      .filter(({ seq }) => seq < reply.seq)
      .flatMap(({ text }) => tagsIn(text))
      .find((other) => other.startsWith('H') && writtenAt.get(other)! > typingBegan(story, send.at));
    const since = writtenAt.get(crossed ?? '') ?? 0;
    const wasTold =
      sights.some(({ dialog, to }) => dialog.includes('just replied') && to > since) ||
      taps.some(({ label, at }) => SEND_AGAIN.test(label) && at > since);
    if (crossed && !wasTold) yield `${tag} crossed the head's ${crossed}, and its author was not asked.`;
  }
}

export const faultsIn = (story: Story) => [...waitsEndedUnseen(story), ...wrongDeliveries(story)];

/** No follow-up or typed text vanishes: these reached nobody and were not given up, so the app must show them. */
export function tagsOwed({ taps, sights, typed, row, messages, marks, received }: Story): string[] {
  const isDiscarded = (tag: string) => taps.some(({ label, item }) => label === 'Discard' && has(item, tag));
  const texts = typed
    .flatMap(({ text }) => tagsIn(text))
    .filter((tag) => !received.some((text) => has(text, tag)));

  const notes = [...marks.map(({ note }) => note ?? ''), ...sights.map(({ followUp }) => followUp)]
    .flatMap(tagsIn)
    .filter((tag) => {
      const isReplaced = marks.some(
        ({ note }, index) => has(note, tag) && marks[index + 1]?.action === 'replaced',
      );
      const isEnded = taps.some(
        ({ label, followUp }) => has(followUp, tag) && (label === 'Done' || SET_FOLLOW_UP.test(label)),
      );
      const isKept = has(row.followUp?.note, tag) || messages.some(({ text }) => has(text, tag));
      return !isReplaced && !isEnded && !isKept;
    });
  return [...new Set([...texts, ...notes])].filter((tag) => !isDiscarded(tag));
}
