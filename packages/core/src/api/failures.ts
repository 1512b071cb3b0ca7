import { z } from 'zod';

/** Why a channel failed, where more is known than a failure's code says. Each has its own advice. */
export const failureCause = z.enum([
  // The client
  'client_unreachable',
  'not_a_test_recipient',
  'too_fast_for_client',
  'marketing_withheld',
  'marketing_stopped',
  // The message
  'file_unreadable',
  'template_unusable',
  'template_mismatch',
  'human_agent_not_granted',
  // The account
  'billing',
  'number_unusable',
  'account_restricted',
  'sending_limited',
  'no_permission',
  'access_removed',
  'not_a_number_id',
  'other_account',
  'not_subscribed',
  'wrong_business_account',
  // This server
  'no_api_url',
  'secret_key_changed',
]);
export type FailureCause = z.infer<typeof failureCause>;

export const channelFailure = z.object({
  code: z.enum([
    'window_closed',
    'access_lost',
    'account_blocked',
    'channel_busy',
    'unconfirmed',
    'refused',
    'disconnected',
    'interrupted',
  ]),
  cause: failureCause.optional(),
  reason: z.string().nullable().describe('The channel’s own words.'),
});
export type ChannelFailure = z.infer<typeof channelFailure>;
export type FailureCode = ChannelFailure['code'];

export const sendFailure = channelFailure.extend({ partsSent: z.int(), partsTotal: z.int() });
export type SendFailure = z.infer<typeof sendFailure>;
