import type { Context } from '../context.ts';
import type { Stoppable } from '../work/loop.ts';

export function startReminders(_context: Context): Stoppable | null {
  return null;
}
