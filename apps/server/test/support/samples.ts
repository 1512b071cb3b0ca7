import fs from 'node:fs';
import type { ChannelType } from '@sales-chat/core';
import fc from 'fast-check';

const FOLDER = new URL('../fixtures/webhooks/', import.meta.url);

export const SAMPLE_ACCOUNTS = { messenger: '100000000000001', social_dm: '170000000000001' };

export const samples = (['messenger', 'social_dm'] as ChannelType[]).flatMap((type) =>
  fs
    .readdirSync(new URL(type, FOLDER))
    .sort()
    .map((file) => ({
      type,
      name: `${type}/${file.replace('.json', '')}`,
      raw: fs.readFileSync(new URL(`${type}/${file}`, FOLDER), 'utf8'),
    })),
);

export function sample(name: string) {
  const found = samples.find((candidate) => candidate.name.startsWith(name));
  if (!found) throw new Error(`There is no sample ${name}.`);
  return found;
}

export function pathsIn(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...pathsIn(child).map((path) => [key, ...path]),
  ]);
}

/** The body with one field replaced, or missing if `value` is undefined. */
export function withField(raw: string, path: string[], value: unknown) {
  const body = JSON.parse(raw);
  path.slice(0, -1).reduce((parent, key) => parent[key], body)[path.at(-1)!] = value;
  return JSON.parse(JSON.stringify(body));
}

export const ODD_VALUES = [
  undefined,
  null,
  true,
  0,
  -1.5,
  1e300,
  '',
  'constructor',
  '__proto__',
  'nul\0 and half a pair \ud83d',
  'x'.repeat(9000),
  [],
  [null, 7],
  {},
  { toString: 1 },
];

export const oddValue = fc.oneof(fc.constantFrom<unknown>(...ODD_VALUES), fc.jsonValue({ maxDepth: 2 }));

/** Webhooks that belong together, in the order in which they came. */
export function sequence(name: string) {
  const file = new URL(`../fixtures/sequences/${name}.json`, import.meta.url);
  const { webhooks, ...rest } = JSON.parse(fs.readFileSync(file, 'utf8'));
  const steps = (webhooks as { object: string }[]).map((body) => ({
    type: (body.object === 'instagram' ? 'social_dm' : 'messenger') as ChannelType,
    name,
    raw: JSON.stringify(body),
  }));
  return { steps, ...rest } as { steps: typeof steps; firstDownload?: { type: string; body: string } };
}
