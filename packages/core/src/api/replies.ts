import { z } from 'zod';
import { countCharacters, MAX_PHOTOS_PER_REPLY, MAX_REPLY_CHARACTERS } from '../limits.ts';
import { clientId, failsWith, seenPosition, storableText, visibleText } from './fields.ts';
import { keepFollowUps } from './follow-ups.ts';
import { attachment, type Message } from './messages.ts';
import { templateChoice } from './templates.ts';

const replyText = z
  .string()
  .overwrite((text) => visibleText(storableText(text)))
  .refine((text) => countCharacters(text) <= MAX_REPLY_CHARACTERS, failsWith('reply_too_long'));

const hasContent = (reply: { text: string; attachments: unknown[] }): boolean =>
  reply.text !== '' || reply.attachments.length > 0;

const unlessRepliedAfter = seenPosition.describe(
  'A seq. If a colleague has replied after it, the answer is 409 `colleague_replied` and nothing is stored.',
);

/** The last reply after that `seq`, by another member, that the client has or may get. An echo has no author. */
export function crossingReply(
  messages: readonly Message[],
  authorId: string,
  afterSeq: number,
): Message | undefined {
  return messages.findLast(
    ({ seq, sentBy, failure }) =>
      seq > afterSeq && sentBy && sentBy !== authorId && (!failure || failure.code === 'unconfirmed'),
  );
}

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
    unlessRepliedAfter,
    template: templateChoice.nullish().describe('In place of text and attachments.'),
  })
  .refine((reply) => hasContent(reply) || !!reply.template, failsWith('empty_reply'))
  .refine((reply) => !hasContent(reply) || !reply.template, failsWith('template_with_content'));
export type NewReply = z.infer<typeof newReply>;

export const retryRequest = z.object({
  clientId: clientId.nullish().describe('New for each tap.'),
  seenSeq: seenPosition.describe('The newest message seen at this tap. Default: as before.'),
  seenVersion: seenPosition.describe('The row’s version at this tap.'),
  unlessRepliedAfter,
});
export type RetryRequest = z.infer<typeof retryRequest>;
