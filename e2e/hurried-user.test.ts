import { expect, test } from 'vitest';
import { playSeed } from './support/hurried/run.ts';
import { USER } from './support/hurried/shop.ts';
import { useStage } from './support/stage.ts';

/** Seeds spend most of their time waiting, so several play at once. */
const AT_ONCE = 4;

/** Such as "1-300" or "7,19". A seed fixes the dice and not the timing, so a fault may need a few runs. */
const seeds = (process.env.HURRIED_SEEDS ?? '1-4').split(',').flatMap((part) => {
  const [first, last = first] = part.split('-').map(Number);
  return Array.from({ length: last! - first! + 1 }, (_, index) => first! + index);
});
const rounds = seeds.flatMap((_, index) => (index % AT_ONCE ? [] : [[seeds.slice(index, index + AT_ONCE)]]));

const stage = useStage();

test.each(rounds)('a hurried user costs no client, text or follow-up, with seeds %j', async (some) => {
  const reports = (await Promise.all(some.map((seed) => playSeed(stage, seed)))).filter(Boolean);
  if (reports.length > 0) expect.fail(reports.join('\n\n'));

  // A user whose taps all miss would find nothing.
  const answers = stage.server.db.selectFrom('answers').select('id').where('author_name', '=', USER);
  expect(await answers.execute()).not.toEqual([]);
});
