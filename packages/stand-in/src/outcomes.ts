/** What a call to a simulated API can be told to meet. */
import type { ChannelType } from '@sales-chat/core';
import { z } from 'zod';

type ErrorCodes = Partial<Record<ChannelType, [code: number, subcode?: number]>>;

/** On a channel that has no code for one, it is a bad request. */
const REFUSALS = {
  window_closed: [
    403,
    'The client last wrote over 24 hours ago.',
    { messenger: [131047], social_dm: [10, 2534022] },
  ],
  dead_credential: [401, 'The access token has expired.', { messenger: [190], social_dm: [190] }],
  no_permission: [403, 'The app may not do this.', { messenger: [10], social_dm: [10] }],
  retry_later: [429, 'Too many messages. Try later.', { messenger: [130429], social_dm: [4] }],
  permanent: [400, 'This person is not receiving messages.', { messenger: [131026], social_dm: [551] }],
  unknown_error: [500, 'Something went wrong.', { messenger: [131000], social_dm: [1] }],
  billing: [400, 'The payment method has a problem.', { messenger: [131042] }],
  not_registered: [400, 'The number is not registered.', { messenger: [133010] }],
  too_fast: [400, 'Too many messages to this person.', { messenger: [131056] }],
  template_paused: [400, 'The template is paused.', { messenger: [132015] }],
  marketing_stopped: [400, 'This person stopped marketing messages.', { messenger: [131050] }],
  human_agent_refused: [403, "The 'Human Agent' feature has not been approved.", { social_dm: [10] }],
} satisfies Record<string, [httpStatus: number, message: string, codes: ErrorCodes]>;

export type Refusal = keyof typeof REFUSALS;
export const refusal = z.enum(Object.keys(REFUSALS) as Refusal[]);

/**
 * `hold` waits to be released, and `delay` for 10 seconds. `drop` closes the connection before the client
 * has the message, `deliver_and_drop` after. `fail_later` accepts, and 3 seconds on reports a failure.
 */
const OTHER_OUTCOMES = ['accept', 'hold', 'delay', 'drop', 'deliver_and_drop', 'fail_later'] as const;
export const outcome = z.enum([...refusal.options, ...OTHER_OUTCOMES]);
export type Outcome = z.infer<typeof outcome>;

export const callKind = z.enum(['send', 'connect', 'subscribe', 'templates', 'renew', 'profile', 'download']);
export type CallKind = z.infer<typeof callKind>;

export interface WireError {
  code: number;
  error_subcode?: number;
  message: string;
}

/** An error as the channel would put it. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly wire: WireError,
  ) {
    super(wire.message);
  }
}

export function refused(type: ChannelType, kind: Refusal): Refused {
  const [status, message, codes]: [number, string, ErrorCodes] = REFUSALS[kind];
  const [code, error_subcode] = codes[type] ?? [100];
  return new Refused(status, { code, error_subcode, message });
}

export function badRequest(message: string, code = 100): Refused {
  return new Refused(400, { code, message });
}
