import { z } from 'zod';
import { countCharacters, MAX_PHOTOS_PER_REPLY, MAX_REPLY_CHARACTERS } from '../limits.ts';
import { failsWith, queryField, storableText, timestamp } from './fields.ts';

export const contentKind = z.enum([
  'text',
  'photo',
  'video',
  'voice',
  'audio',
  'file',
  'sticker',
  'location',
  'contact_card',
  'button',
  'order',
  'story_mention',
  'story_reply',
  'share',
  'unsupported',
  'deleted',
]);
export type ContentKind = z.infer<typeof contentKind>;

export const attachment = z.object({
  url: z.string().describe('A path on this server, to fetch with the token, or a channel’s own address.'),
  mime: z.string(),
  size: z.int().describe('Bytes; 0 when unknown.'),
  name: z.string().optional(),
  download: z.enum(['pending', 'failed']).optional().describe('Set while the server lacks the file.'),
});
export type Attachment = z.infer<typeof attachment>;

export const mediaLink = z.object({ url: z.string().describe('A path that needs no token for 10 minutes.') });

export const sendFailure = z.object({
  code: z.enum([
    'window_closed',
    'access_lost',
    'channel_busy',
    'unconfirmed',
    'refused',
    'disconnected',
    'interrupted',
  ]),
  reason: z.string().nullable().describe('The channel’s own words.'),
  partsSent: z.int(),
  partsTotal: z.int(),
});
export type SendFailure = z.infer<typeof sendFailure>;
export type FailureCode = SendFailure['code'];

export const message = z.object({
  id: z.string(),
  conversationId: z.string(),
  seq: z.int(),
  version: z.int().describe('Rises with every change to this message.'),
  externalId: z.string().nullable(),
  clientId: z.string().nullable(),
  direction: z.enum(['in', 'out']),
  kind: contentKind,
  text: z.string().describe('With neither words nor attachments, the English label of the kind.'),
  attachments: z.array(attachment),
  isCorrection: z.boolean().describe('The new text of an earlier message that was edited.'),
  reaction: z.string().nullable(),
  sentBy: z.string().nullable().describe('Null for a client’s message and for an echo.'),
  sentByName: z.string().nullable(),
  seenSeq: z.int().nullable().describe('What the author of a reply had seen.'),
  createdAt: timestamp,
  status: z.enum(['pending', 'sent', 'delivered', 'failed']),
  error: z.string().nullable().describe('The failure, in English.'),
  failure: sendFailure.nullable(),
});
export type Message = z.infer<typeof message>;

export const dismissal = z.object({
  id: z.string(),
  conversationId: z.string(),
  clientId: z.string().nullable(),
  by: z.string(),
  byName: z.string(),
  at: timestamp,
  seenSeq: z.int().describe('It is shown after this message.'),
  undoneAt: timestamp.nullable(),
});
export type Dismissal = z.infer<typeof dismissal>;

export const historyQuery = z.object({
  cursor: queryField(z.string().regex(/^\d{1,9}$/, failsWith('invalid_cursor'))),
});

export const historyPage = z.object({
  items: z.array(message),
  dismissals: z.array(dismissal),
  nextCursor: z.string().nullable(),
});
export type HistoryPage = z.infer<typeof historyPage>;

const clientId = z.string().overwrite(storableText).min(1).max(200);
const position = z.int().nonnegative().nullish();

export const replyText = z
  .string()
  .overwrite((text) => storableText(text).trim())
  .refine((text) => countCharacters(text) <= MAX_REPLY_CHARACTERS, failsWith('reply_too_long'));

export const newReply = z
  .object({
    text: replyText.default(''),
    attachments: z
      .array(attachment.pick({ url: true }))
      .max(MAX_PHOTOS_PER_REPLY, failsWith('too_many_photos'))
      .default([]),
    clientId: clientId.describe('The same one sent again gives the same message.'),
    seenSeq: position.describe('The newest message that the author had seen. Default: the last.'),
  })
  .refine((reply) => reply.text !== '' || reply.attachments.length > 0, failsWith('empty_reply'));
export type NewReply = z.infer<typeof newReply>;

export const retryTap = z.object({ clientId: clientId.nullish().describe('New for each tap.') });

export const dismissalTap = z.object({
  clientId: clientId.nullish(),
  fromSeq: position.describe('The row’s waitingFromSeq at the tap.'),
  seenSeq: position.describe('The newest message that the author had seen. Default: the last.'),
  seenVersion: position.describe('The row’s version at the tap. A later failure keeps "Not delivered".'),
});
export type DismissalTap = z.infer<typeof dismissalTap>;

export const undoTap = z.object({ dismissalId: queryField(z.string().nullable()) });
