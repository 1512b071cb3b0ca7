import { z } from 'zod';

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
