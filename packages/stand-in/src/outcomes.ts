import type { ChannelType } from '@sales-chat/core';
import { z } from 'zod';

export const refusal = z.enum([
  'window_closed',
  'dead_credential',
  'no_permission',
  'retry_later',
  'permanent',
  'unknown_error',
  'billing',
  'not_registered',
  'too_fast',
  'template_paused',
  'marketing_stopped',
  'human_agent_refused',
]);
export type Refusal = z.infer<typeof refusal>;

/**
 * `hold` waits to be released, and `delay` for 10 seconds. `drop` closes the connection before the client
 * has the message, `deliver_and_drop` after. `fail_later` accepts, and 3 seconds on reports a failure.
 */
export const outcome = z.enum([
  ...refusal.options,
  'accept',
  'hold',
  'delay',
  'drop',
  'deliver_and_drop',
  'fail_later',
]);
export type Outcome = z.infer<typeof outcome>;

export const callKind = z.enum([
  'send',
  'upload',
  'connect',
  'subscribe',
  'templates',
  'renew',
  'profile',
  'download',
]);
export type CallKind = z.infer<typeof callKind>;

export interface WireError {
  code: number;
  error_subcode?: number;
  message: string;
}

/** On a channel that has no such error, it is a bad request. */
const REFUSALS: Record<
  Refusal,
  { status: number; message: string } & Partial<Record<ChannelType, number[]>>
> = {
  window_closed: {
    status: 403,
    message: 'The client last wrote over 24 hours ago.',
    messenger: [131047],
    social_dm: [10, 2534022],
  },
  dead_credential: {
    status: 401,
    message: 'The access token has expired.',
    messenger: [190],
    social_dm: [190],
  },
  no_permission: { status: 403, message: 'The app may not do this.', messenger: [10], social_dm: [10] },
  retry_later: { status: 429, message: 'Too many messages. Try later.', messenger: [130429], social_dm: [4] },
  permanent: {
    status: 400,
    message: 'This person is not receiving messages.',
    messenger: [131026],
    social_dm: [551],
  },
  unknown_error: { status: 500, message: 'Something went wrong.', messenger: [131000], social_dm: [1] },
  billing: { status: 400, message: 'The payment method has a problem.', messenger: [131042] },
  not_registered: { status: 400, message: 'The number is not registered.', messenger: [133010] },
  too_fast: { status: 400, message: 'Too many messages to this person.', messenger: [131056] },
  template_paused: { status: 400, message: 'The template is paused.', messenger: [132015] },
  marketing_stopped: { status: 400, message: 'This person stopped marketing messages.', messenger: [131050] },
  human_agent_refused: {
    status: 403,
    message: "The 'Human Agent' feature has not been approved.",
    social_dm: [10],
  },
};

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
  const { status, message, [type]: codes = [100] } = REFUSALS[kind];
  const [code = 0, error_subcode] = codes;
  return new Refused(status, { code, error_subcode, message });
}

export function badRequest(message: string): Refused {
  return new Refused(400, { code: 100, message });
}
