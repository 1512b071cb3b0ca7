import { z } from 'zod';
import type { ErrorCode } from '../text/errors.ts';
import { channelFailure } from './failures.ts';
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
  errorMessage: z.string().nullable().describe('The failure, in English.'),
  failure: channelFailure.nullable(),
  businessAccountRef: z.string().nullable().describe('On messenger, the account that holds the templates.'),
  tokenExpiresAt: timestamp.nullable().describe('When the token ends unless the server can renew it.'),
});
export type Channel = z.infer<typeof channel>;

export const connectedChannel = channel.extend({
  untested: z.boolean().optional().describe('The token is the same, so its error stays until a send works.'),
});
export type ConnectedChannel = z.infer<typeof connectedChannel>;

export const channelList = z.object({ items: z.array(channel) });

const vendorId = (error: ErrorCode): z.ZodString =>
  z
    .string(failsWith(error))
    .overwrite(withoutBlanks)
    .regex(/^\w[\w.-]{0,127}$/, failsWith(error));

export const channelChange = z.object({ businessAccountRef: vendorId('invalid_business_account') });
export type ChannelChange = z.infer<typeof channelChange>;

export const channelConnection = z.object({
  type: channelType,
  accountRef: vendorId('invalid_account'),
  credential: z
    .string(failsWith('invalid_credential'))
    .overwrite((pasted) => withoutBlanks(pasted.replace(/^\s*Bearer\s+/i, '')))
    .regex(/^[!-~]{1,4096}$/, failsWith('invalid_credential')),
});
export type ChannelConnection = z.infer<typeof channelConnection>;
