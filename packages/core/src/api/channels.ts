import { z } from 'zod';
import { failsWith, timestamp, withoutBlanks } from './fields.ts';

export const channelType = z.enum(['messenger', 'social_dm']);
export type ChannelType = z.infer<typeof channelType>;

export const channel = z.object({
  id: z.string(),
  companyId: z.string(),
  type: channelType,
  accountRef: z.string(),
  displayName: z.string(),
  status: z.enum(['active', 'error', 'disconnected']),
  lastEventAt: timestamp.nullable(),
  errorMessage: z.string().nullable(),
});
export type Channel = z.infer<typeof channel>;

export const channelList = z.object({ items: z.array(channel) });

export const channelConnection = z.object({
  type: channelType,
  accountRef: z
    .string(failsWith('invalid_account'))
    .overwrite(withoutBlanks)
    .regex(/^\w[\w.-]{0,127}$/, failsWith('invalid_account')),
  credential: z
    .string(failsWith('invalid_credential'))
    .overwrite((pasted) => withoutBlanks(pasted.replace(/^\s*Bearer\s+/i, '')))
    .regex(/^[!-~]{1,4096}$/, failsWith('invalid_credential')),
});
export type ChannelConnection = z.infer<typeof channelConnection>;
