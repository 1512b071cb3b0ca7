import { DISMISSAL_REASONS, FIRST_DATA_EPOCH } from '@sales-chat/core';
import * as z from 'zod/mini';
import { defineRecordStore } from '@/services/storage/recordStore';

const savedFile = z.object({
  id: z.string(),
  /** A document's file name. A photo has none. */
  name: z.optional(z.string()),
  /** Set once uploaded, so that a later try does not upload it again. */
  url: z.optional(z.string()),
});
export type SavedFile = z.infer<typeof savedFile>;

/** What a draft and a reply hold. */
export const replyContent = z.object({
  text: z.string(),
  photos: z.array(savedFile),
  documents: z._default(z.array(savedFile), []),
});
export type ReplyContent = z.infer<typeof replyContent>;

export const filesOf = ({ photos, documents }: ReplyContent): SavedFile[] => [...photos, ...documents];

export function mapFiles(
  { photos, documents }: ReplyContent,
  change: (file: SavedFile) => SavedFile | [],
): Omit<ReplyContent, 'text'> {
  return { photos: photos.flatMap(change), documents: documents.flatMap(change) };
}

const queued = z.object({
  clientId: z.string(),
  conversationId: z.string(),
  contactName: z.string(),
  /** Rises with each action, whatever the phone's clock does. */
  order: z.number(),
  queuedAt: z.number(),
  /** The server's data that `seenSeq` and `seenVersion` speak of. */
  dataEpoch: z._default(z.string(), FIRST_DATA_EPOCH),
  tries: z.int(),
  /** Whether a request has left, so that the server may have it. */
  attempted: z.boolean(),
  /** Set once it will not be tried again by itself. The code is the API's, `unreachable`, or one of `queueStrings.failures`. */
  failure: z.nullable(z.object({ code: z.string(), detail: z.optional(z.string()) })),
});

const actionInput = z.discriminatedUnion('kind', [
  z.extend(replyContent, {
    kind: z.literal('reply'),
    /** Sent in place of `text`, which is then only for the bubble. */
    template: z.optional(
      z.object({ name: z.string(), language: z.string(), values: z.record(z.string(), z.string()) }),
    ),
    seenSeq: z.int(),
    seenVersion: z.optional(z.int()),
    keepFollowUps: z.optional(z.boolean()),
    /** Without it, `seenSeq` stands in. */
    unlessRepliedAfter: z.optional(z.int()),
  }),
  z.object({
    kind: z.literal('dismissal'),
    fromSeq: z.nullable(z.int()),
    seenSeq: z.int(),
    seenVersion: z.int(),
    keepFollowUps: z.optional(z.boolean()),
  }),
  z.object({
    kind: z.literal('retry'),
    messageId: z.string(),
    seenSeq: z.optional(z.int()),
    seenVersion: z.optional(z.int()),
    unlessRepliedAfter: z.optional(z.int()),
  }),
  z.object({ kind: z.literal('undo'), dismissalId: z.string() }),
  z.object({
    kind: z.literal('reason'),
    dismissalId: z.string(),
    reason: z.nullable(z.enum(DISMISSAL_REASONS)),
  }),
  z.object({
    kind: z.literal('followUp'),
    dueAt: z.string(),
    note: z.nullable(z.string()),
    /** The `clientId` of the template that it was set with. It is saved only once that has gone. */
    replyId: z.optional(z.string()),
  }),
  // A follow-up that was itself still on its way has no id yet, and is named by the `clientId` that sets it.
  z.object({
    kind: z.literal('followUpDone'),
    followUpId: z.nullable(z.string()),
    setBy: z.optional(z.string()),
  }),
]);

export type ActionInput = z.infer<typeof actionInput>;
export type QueuedAction = z.infer<typeof queued> & ActionInput;
export type QueuedReply = Extract<QueuedAction, { kind: 'reply' }>;
export type QueuedDismissal = Extract<QueuedAction, { kind: 'dismissal' }>;
export type QueuedFollowUp = Extract<QueuedAction, { kind: 'followUp' }>;
/** What an answer ends. */
export type Coverage = Pick<QueuedDismissal, 'seenSeq' | 'keepFollowUps'>;
export type ActionFailure = NonNullable<QueuedAction['failure']>;

/** Whether it sends the client a message. */
export const reachesClient = ({ kind }: QueuedAction): boolean => kind === 'reply' || kind === 'retry';

export const storedActions = defineRecordStore<QueuedAction>('outbox', z.intersection(queued, actionInput));
