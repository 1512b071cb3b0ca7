import type { Tools } from './tools.ts';

export async function replies({ run }: Tools): Promise<void> {
  await run(`
    alter table messages add template jsonb, add sent_at timestamptz(3)`);
}
