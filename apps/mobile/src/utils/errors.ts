/** The server answered, and refused. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly detail: string | undefined;

  constructor(status: number, error: { code: string; message: string; detail?: string }) {
    super(error.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = error.code;
    this.detail = error.detail;
  }
}

/** No answer came from the server in time, so the request may or may not have taken effect. */
export class UnreachableError extends Error {
  constructor(cause?: unknown) {
    super('The server could not be reached.', { cause });
    this.name = 'UnreachableError';
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Whether the same request could succeed later. */
export function isTemporary(error: unknown): boolean {
  if (error instanceof ApiError) return error.status >= 500 || error.status === 429 || error.status === 408;
  return error instanceof UnreachableError;
}

/** Signed out, no longer allowed, gone, or overtaken by someone else's change. */
const EXPECTED_STATUSES = [401, 403, 404, 409];

/** Logs anything but a network failure or an ordinary refusal. The browser tests fail on this line. */
export function logUnexpected(error: unknown): void {
  if (isTemporary(error) || EXPECTED_STATUSES.some((status) => hasStatus(error, status))) return;
  console.error('Unexpected error:', error);
}

/** For work whose failure the user need not hear of, as the next reconnect or launch repeats it. Never rejects. */
export async function bestEffort(...works: (Promise<unknown> | undefined)[]): Promise<void> {
  await Promise.all(works.map((work) => work?.catch(logUnexpected)));
}
