import type { PushBody } from '@sales-chat/core';
import { z } from 'zod';

export const pushBody: z.ZodType<PushBody> = z.object({
  kind: z.enum(['alert', 'clear', 'undelivered']),
  conversationId: z.string(),
});
