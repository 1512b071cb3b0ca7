import { z } from 'zod';
import { countCharacters, MAX_PHOTOS_PER_REPLY, MAX_REPLY_CHARACTERS } from '../limits.ts';
import { clientId, failsWith, seenPosition, storableText } from './fields.ts';
import { keepFollowUps } from './follow-ups.ts';
import { attachment } from './messages.ts';
import { templateChoice } from './templates.ts';

const replyText = z
  .string()
  .overwrite((text) => storableText(text).trim())
  .refine((text) => countCharacters(text) <= MAX_REPLY_CHARACTERS, failsWith('reply_too_long'));

const hasContent = (reply: { text: string; attachments: unknown[] }): boolean =>
  reply.text !== '' || reply.attachments.length > 0;

export const newReply = z
  .object({
    text: replyText.default(''),
    attachments: z
      .array(attachment.pick({ url: true }))
      .max(MAX_PHOTOS_PER_REPLY, failsWith('too_many_photos'))
      .default([]),
    clientId: clientId.describe('The same one sent again gives the same message.'),
    seenSeq: seenPosition.describe('The newest message that the author had seen. Default: the last.'),
    seenVersion: seenPosition.describe(
      'The row’s version at the tap. A later failure keeps "Not delivered".',
    ),
    keepFollowUps,
    template: templateChoice.nullish().describe('In place of text and attachments.'),
  })
  .refine((reply) => hasContent(reply) || !!reply.template, failsWith('empty_reply'))
  .refine((reply) => !hasContent(reply) || !reply.template, failsWith('template_with_content'));
export type NewReply = z.infer<typeof newReply>;

export const retryRequest = z.object({
  clientId: clientId.nullish().describe('New for each tap.'),
  seenSeq: seenPosition.describe('The newest message seen at this tap. Default: as before.'),
  seenVersion: seenPosition.describe('The row’s version at this tap.'),
});
export type RetryRequest = z.infer<typeof retryRequest>;
