import { z } from 'zod';
import { dismissal } from './dismissals.ts';
import { sendFailure } from './failures.ts';
import { failsWith, queryField, timestamp } from './fields.ts';
import { followUpMark } from './follow-ups.ts';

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
  'missed_call',
  'follow_up',
  'unsupported',
  'deleted',
]);
export type ContentKind = z.infer<typeof contentKind>;

export const attachment = z.object({
  url: z.string().describe('A path on this server, to fetch with the token, or a channel’s own address.'),
  mime: z.string(),
  size: z.int().describe('Bytes; 0 when unknown.'),
  name: z.string().optional(),
  seconds: z.number().optional().describe('The length of a recording.'),
  download: z.enum(['pending', 'failed']).optional().describe('Set while the server lacks the file.'),
});
export type Attachment = z.infer<typeof attachment>;

export const mediaLink = z.object({ url: z.string().describe('A path that needs no token for 10 minutes.') });

export const message = z.object({
  id: z.string(),
  conversationId: z.string(),
  seq: z.int(),
  version: z.int().describe('Rises with every change to this message.'),
  externalId: z.string().nullable(),
  clientId: z.string().nullable(),
  direction: z
    .enum(['in', 'out', 'note'])
    .describe('A note is a follow-up that fell due. No client gets it.'),
  kind: contentKind,
  text: z.string().describe('With neither words nor attachments, the English label of the kind.'),
  attachments: z.array(attachment),
  quoted: z
    .object({
      id: z.string().nullable().describe('Null if that message never came here.'),
      text: z.string().describe('Its first words, or the English label of its kind. Empty if it never came.'),
    })
    .nullable(),
  product: z.string().nullable().describe('The catalogue item that the client asked about.'),
  forwarded: z.boolean(),
  fromGroup: z.boolean().describe('Written in a group. A reply goes to the client alone.'),
  isCorrection: z.boolean().describe('The new text of an earlier message that was edited.'),
  reaction: z.string().nullable(),
  sentBy: z.string().nullable().describe('Null for a client’s message and for an echo.'),
  sentByName: z.string().nullable(),
  seenSeq: z.int().nullable().describe('What the author of a reply had seen.'),
  createdAt: timestamp,
  sentAt: timestamp.nullable().describe('When the channel accepted a reply.'),
  template: z.string().nullable().describe('The name of the template that a reply was sent by.'),
  status: z.enum(['pending', 'sent', 'delivered', 'failed']),
  error: z.string().nullable().describe('The failure, in English.'),
  failure: sendFailure.nullable(),
});
export type Message = z.infer<typeof message>;

export const historyQuery = z.object({
  cursor: queryField(z.string().regex(/^(after)?\d{1,9}$/, failsWith('invalid_cursor'))),
  around: queryField(z.string().regex(/^\d{1,9}$/)).describe('A seq. Gives the page that holds it.'),
});
export type HistoryQuery = z.infer<typeof historyQuery>;

export const historyPage = z.object({
  items: z.array(message),
  dismissals: z.array(dismissal),
  followUpMarks: z.array(followUpMark),
  nextCursor: z.string().nullable().describe('For older messages.'),
  newerCursor: z.string().nullable(),
});
export type HistoryPage = z.infer<typeof historyPage>;
