import type { Tools } from './tools.ts';

export async function alerts(_tools: Tools): Promise<void> {}
