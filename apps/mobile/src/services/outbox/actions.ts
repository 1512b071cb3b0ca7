import { z } from 'zod';
import { defineShelf } from '../storage/shelf';

export const MAX_TRIES = 3;
export const MAX_QUEUED_ACTIONS = 200;

const savedPhoto = z.object({
  id: z.string(),
  /** Set once uploaded, so that a later try does not upload it again. */
  url: z.string().optional(),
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
  failure: z.object({ code: z.string(), detail: z.string().optional() }).nullable(),
});

const intents = {
  reply: z.object({
    kind: z.literal('reply'),
    text: z.string(),
    photos: z.array(savedPhoto),
    seenSeq: z.int(),
  }),
  dismissal: z.object({
    kind: z.literal('dismissal'),
    fromSeq: z.int().nullable(),
    seenSeq: z.int(),
    seenVersion: z.int(),
  }),
  retry: z.object({ kind: z.literal('retry'), messageId: z.string() }),
  undo: z.object({ kind: z.literal('undo'), dismissalId: z.string() }),
};
const intent = z.discriminatedUnion('kind', [intents.reply, intents.dismissal, intents.retry, intents.undo]);

export type Intent = z.infer<typeof intent>;
export type QueuedAction = z.infer<typeof queued> & Intent;
export type QueuedReply = Extract<QueuedAction, { kind: 'reply' }>;
export type QueuedDismissal = Extract<QueuedAction, { kind: 'dismissal' }>;
export type ActionFailure = NonNullable<QueuedAction['failure']>;

export const actionShelf = defineShelf<QueuedAction>('outbox', 1, z.intersection(queued, intent));

const draft = z.object({ text: z.string(), photos: z.array(savedPhoto) });
export type Draft = z.infer<typeof draft>;

export const draftShelf = defineShelf('drafts', 1, draft);
