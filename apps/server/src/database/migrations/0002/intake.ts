import type { Tools } from './tools.ts';

export async function intake({ run }: Tools): Promise<void> {
  await run(`
    alter table messages add about jsonb`);
}
