import { z } from 'zod';

export const savedReply = z.object({
  id: z.string(),
  title: z.string(),
  text: z.string().describe('{name} stands for the client’s name.'),
  by: z.string().describe('Its author’s user id.'),
});
export type SavedReply = z.infer<typeof savedReply>;

export const savedReplyList = z.object({ items: z.array(savedReply) });
