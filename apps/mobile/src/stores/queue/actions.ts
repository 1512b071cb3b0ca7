import * as z from 'zod/mini';
import { defineRecordStore } from '@/services/storage/recordStore';

export const MAX_TRIES = 3;
export const MAX_QUEUED_ACTIONS = 200;

export const savedPhoto = z.object({
  id: z.string(),
  /** Set once uploaded, so that a later try does not upload it again. */
  url: z.optional(z.string()),
});
export type SavedPhoto = z.infer<typeof savedPhoto>;

const queued = z.object({
  clientId: z.string(),
  conversationId: z.string(),
  contactName: z.string(),
  /** Rises with each action, whatever the phone's clock does. */
  order: z.number(),
  queuedAt: z.number(),
  tries: z.int(),
  /** Whether a request has left, so that the server may have it. */
  attempted: z.boolean(),
  /** Set when it has failed for good. The code is the API's, or `unreachable` or `photo_lost`. */
  failure: z.nullable(z.object({ code: z.string(), detail: z.optional(z.string()) })),
});

const actionInput = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('reply'), text: z.string(), photos: z.array(savedPhoto), seenSeq: z.int() }),
  z.object({
    kind: z.literal('dismissal'),
    fromSeq: z.nullable(z.int()),
    seenSeq: z.int(),
    seenVersion: z.int(),
  }),
  z.object({ kind: z.literal('retry'), messageId: z.string() }),
  z.object({ kind: z.literal('undo'), dismissalId: z.string() }),
]);

export type ActionInput = z.infer<typeof actionInput>;
export type QueuedAction = z.infer<typeof queued> & ActionInput;
export type QueuedReply = Extract<QueuedAction, { kind: 'reply' }>;
export type QueuedDismissal = Extract<QueuedAction, { kind: 'dismissal' }>;
export type ActionFailure = NonNullable<QueuedAction['failure']>;

export const storedActions = defineRecordStore<QueuedAction>(
  'outbox',
  1,
  z.intersection(queued, actionInput),
);
