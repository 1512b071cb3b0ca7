import * as z from 'zod/mini';
import type { AlertData, LocalAlert } from './gateway';

const alertData = z.object({
  kind: z.enum(['alert', 'undelivered', 'clear', 'summary', 'test', 'unsent']),
  conversationId: z.optional(z.string()),
  version: z.optional(z.number()),
  isRestored: z.optional(z.boolean()),
});

/** Reads a push's `data.body`, or what the app stored with an alert of its own. */
export function readAlertData(data: unknown): AlertData | undefined {
  const found = alertData.safeParse(data).data;
  if (!found) return undefined;
  const tag = found.kind === 'unsent' ? found.kind : (found.conversationId ?? found.kind);
  // Alerts that release 0.1 left in a tray have no version.
  return { ...found, tag, version: found.version ?? 0 };
}

export function toAlertData({
  kind,
  conversationId,
  version,
  isRestored = false,
}: LocalAlert): Record<string, unknown> {
  return { kind, ...(conversationId && { conversationId }), version, isRestored };
}
