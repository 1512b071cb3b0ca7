import { z } from 'zod';
import { countCharacters, MAX_REPLY_CHARACTERS, MAX_SAVED_REPLY_TITLE_CHARACTERS } from '../limits.ts';
import { clientId, failsWith, nameField, storableText } from './fields.ts';

export const savedReply = z.object({
  id: z.string(),
  title: z.string(),
  text: z.string().describe('{name} stands for the client’s name.'),
  by: z.string().describe('Its author’s user id.'),
});
export type SavedReply = z.infer<typeof savedReply>;

export const savedReplyList = z.object({ items: z.array(savedReply).describe('By title.') });

export const newSavedReply = z.object({
  title: nameField(1, MAX_SAVED_REPLY_TITLE_CHARACTERS, 'invalid_saved_reply_title'),
  text: z
    .string(failsWith('invalid_saved_reply_text'))
    .overwrite((text) => storableText(text).trim())
    .refine(
      (text) => text !== '' && countCharacters(text) <= MAX_REPLY_CHARACTERS,
      failsWith('invalid_saved_reply_text'),
    )
    .describe(`1 to ${MAX_REPLY_CHARACTERS} characters`),
});
export type NewSavedReply = z.infer<typeof newSavedReply>;

export const savedReplyAddition = newSavedReply.extend({
  clientId: clientId.optional().describe('A repeat by the same author changes the one that it added.'),
});
export type SavedReplyAddition = z.infer<typeof savedReplyAddition>;

export const savedReplyChange = newSavedReply.partial().extend({
  was: savedReply
    .pick({ title: true, text: true })
    .optional()
    .describe('What the editor began from. 409 if someone has changed it since.'),
});
