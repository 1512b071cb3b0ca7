import { describeError, type ErrorCode, type ErrorResponse } from '@sales-chat/core';

const STATUS: Partial<Record<ErrorCode, number>> = {
  unauthorized: 401,
  bad_signature: 401,
  forbidden: 403,
  head_only: 403,
  no_company: 403,
  local_only: 403,
  may_not_create_company: 403,
  not_found: 404,
  media_not_ready: 404,
  already_in_company: 409,
  invitation_waiting: 409,
  already_member: 409,
  last_head: 409,
  account_taken: 409,
  nothing_to_undo: 409,
  photo_too_large: 413,
  too_large: 413,
  too_many_requests: 429,
  server_error: 500,
  channel_unreachable: 502,
  mail_failed: 503,
};

/** An error whose message is fit to show. Its code decides the status, which is 400 unless listed. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    readonly detail?: string,
  ) {
    super(describeError(code, 'en', detail));
    this.statusCode = STATUS[code] ?? 400;
  }

  toResponse(): ErrorResponse {
    return { error: { code: this.code, message: this.message, detail: this.detail } };
  }
}

/** A fault that the operator can fix. The command prints its message alone, with no stack. */
export class StartupError extends Error {
  override name = 'StartupError';
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}
