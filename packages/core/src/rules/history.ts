interface Placed {
  seq: number;
  direction: 'in' | 'out' | 'note';
  createdAt: string;
}

/**
 * Oldest first, by `seq`. Only within a run of client messages does the channel's time decide, so a
 * delayed message never hides above a reply, nor above a dismissal whose `seenSeq` is in `runEnds`.
 */
export function inShownOrder<T extends Placed>(messages: readonly T[], runEnds?: ReadonlySet<number>): T[] {
  let run = 0;
  let previous: T | undefined;
  return [...messages]
    .sort((a, b) => a.seq - b.seq)
    .map((message) => {
      if (message.direction !== 'in' || previous?.direction !== 'in' || runEnds?.has(previous.seq)) run++;
      previous = message;
      return { message, run, time: Date.parse(message.createdAt) };
    })
    .sort((a, b) => a.run - b.run || a.time - b.time || a.message.seq - b.message.seq)
    .map(({ message }) => message);
}

/** Whether a new message becomes the row's preview. A delayed client message may sort earlier, and then does not. */
export function takesOverPreview(previewed: Placed, added: Placed): boolean {
  return inShownOrder([previewed, added])[1] === added;
}
