import type { Tools } from './tools.ts';

export async function stats(_tools: Tools): Promise<void> {}
