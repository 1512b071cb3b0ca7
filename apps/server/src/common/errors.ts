import { describeError, type ErrorCode, type ErrorResponse, statusOfError } from '@sales-chat/core';

/** An error whose message is fit to show. Its code decides the status. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    readonly detail?: string,
  ) {
    super(describeError(code, 'en', detail));
    this.statusCode = statusOfError(code);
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
