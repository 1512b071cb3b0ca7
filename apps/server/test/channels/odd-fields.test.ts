import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { oddValue, pathsIn, samples, withField } from '../support/samples.ts';
import { webhooksFrom } from '../support/stand-in.ts';
import { DATABASES, useWorld } from '../support/suite.ts';
import { addressedTo, AFTER_THE_SAMPLES, channelOf, postRaw } from './helpers.ts';

const anyField = fc.constantFrom(...samples).chain((sample) => {
  const paths = pathsIn(JSON.parse(sample.raw)).filter((path) => path.length > 1);
  return fc.record({ sample: fc.constant(sample), path: fc.constantFrom(...paths) });
});

describe.each(DATABASES)('on %s', (kind) => {
  const world = useWorld(kind);

  test('with any field of a sample missing, null or of another type, the rest of the batch is stored', async () => {
    const { server, company } = world;
    server.clock.set(AFTER_THE_SAMPLES);
    let run = 0;
    await fc.assert(
      fc.asyncProperty(anyField, oddValue, async ({ sample, path }, value) => {
        // New ids, so that no message is passed over as a repeat.
        const raw = addressedTo(company, sample).replace(/SAMPLE-|sample-mid-/g, `${++run}-`);
        const body = withField(raw, path, value);
        const ids = [`before-${run}`, `after-${run}`];
        const bystander = webhooksFrom(channelOf(company, sample.type), 'Bystander');
        const [before, after] = ids.map((id) => (bystander.text('Hi', { id }) as typeof body).entry[0]);
        body.entry = [before, ...body.entry, after];

        expect(await postRaw(server, sample.type, JSON.stringify(body))).toBe(200);
        const stored = server.db.selectFrom('messages').select('id').where('external_id', 'in', ids);
        expect(await stored.execute()).toHaveLength(2);
      }),
      { seed: kind === 'PGlite' ? 4 : 5, numRuns: 400 },
    );
    expect(server.logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
    expect((await company.head.inbox()).items.length).toBeGreaterThan(10);
  });
});
