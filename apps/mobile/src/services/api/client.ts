import { errorResponse } from '@sales-chat/core';
import { createSignal } from '../signal';
import { ApiError, UnreachableError } from './errors';
import { serverUrl } from './serverUrl';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface RequestOptions {
  query?: Record<string, string | null | undefined>;
  body?: object;
  timeoutMs?: number;
  /** In place of the session's token. Null sends none. */
  token?: string | null;
}

let sessionToken: string | null = null;

export function setSessionToken(token: string | null): void {
  sessionToken = token;
}

export function authorization(token: string | null = sessionToken): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** The server no longer accepts the session's token. */
export const sessionRefused = createSignal();

export async function request<T>(method: string, path: string, options: RequestOptions = {}): Promise<T> {
  const { token = sessionToken } = options;
  const { status, text } = await exchange(method, path, { ...options, token });

  if (options.token === undefined) {
    // One person's slow answer must not land in the next person's session.
    if (token !== sessionToken) throw new ApiError(401, { code: 'unauthorized', message: 'Signed out.' });
    if (status === 401) sessionRefused.emit();
  }

  const body = parseJson(text);
  if (status < 300 && body !== undefined) return body as T;
  const refusal = errorResponse.safeParse(body);
  if (refusal.success) throw new ApiError(status, refusal.data.error);
  if (status === 413) throw new ApiError(status, { code: 'too_large', message: 'Too large.' });
  // A proxy or a Wi-Fi sign-in page answered in the server's place.
  throw new UnreachableError();
}

async function exchange(
  method: string,
  path: string,
  { query = {}, body, token, timeoutMs = REQUEST_TIMEOUT_MS }: RequestOptions,
): Promise<{ status: number; text: string }> {
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) if (value) search.set(name, value);
  const queryString = search.toString();
  const json = body && !(body instanceof FormData) ? JSON.stringify(body) : undefined;

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(`${serverUrl()}${path}${queryString && `?${queryString}`}`, {
      method,
      headers: { ...authorization(token), ...(json && { 'Content-Type': 'application/json' }) },
      body: body instanceof FormData ? body : json,
      signal: controller.signal,
    });
    return { status: response.status, text: await response.text() };
  } catch (cause) {
    throw new UnreachableError(cause);
  } finally {
    clearTimeout(timer);
  }
}

function parseJson(text: string): unknown {
  try {
    return text === '' ? null : JSON.parse(text);
  } catch {
    return undefined;
  }
}
