import type { Tools } from './tools.ts';

export async function search(_tools: Tools): Promise<void> {}
