import { createHash } from 'node:crypto';

/** Random numbers that follow from `key` alone. */
export function diceOf(key: string) {
  let throws = 0;
  const fraction = () => createHash('sha256').update(`${key} ${throws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (low: number, high: number) => low + Math.floor(fraction() * (high - low + 1));
  return {
    fraction,
    between,
    chance: (odds: number) => fraction() < odds,
    oneOf: <T>(items: readonly T[]) => items[between(0, items.length - 1)]!,
    weighted<T>(items: readonly T[], weightOf: (item: T) => number) {
      let left = fraction() * items.reduce((sum, item) => sum + weightOf(item), 0);
      return items.find((item) => (left -= weightOf(item)) < 0);
    },
  };
}

export type Dice = ReturnType<typeof diceOf>;

/** Makes some choices much likelier for a whole run, so that rare ones meet each other in some runs. */
export function withHabits<T>(choices: [weight: number, choice: T][], dice: Dice): (dice: Dice) => T {
  const leaning = choices.map(([weight, choice]) => ({
    weight: weight * dice.oneOf([0.3, 1, 1, 4]),
    choice,
  }));
  return (dice) => dice.weighted(leaning, ({ weight }) => weight)!.choice;
}
