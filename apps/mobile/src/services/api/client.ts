import { DATA_EPOCH_HEADER, errorResponse, FIRST_DATA_EPOCH } from '@sales-chat/core';
import { createStore } from 'zustand';
import { ApiError, UnreachableError } from '@/utils/errors';
import { serverUrl } from './serverUrl';

export const REQUEST_TIMEOUT_MS = 10_000;

interface RequestOptions {
  query?: Record<string, string | null | undefined>;
  body?: object;
  timeoutMs?: number;
  /** In place of the session's token. Null sends none. */
  token?: string | null;
  /** In place of the address in use. */
  server?: string;
}

interface ApiSession {
  token: string | null;
  /** Called when the server no longer accepts the token. */
  onRefused?: () => void;
  /** The epoch of the server's data that this phone knows. Each request names it. */
  dataEpoch?: string;
  /** Called when the server refuses that epoch, as it has since been restored from a backup. */
  onRestored?: (dataEpoch: string) => void;
}

export const apiSession = createStore<ApiSession>(() => ({ token: null }));

export const dataEpoch = (): string => apiSession.getState().dataEpoch ?? FIRST_DATA_EPOCH;

export function authorization(token: string | null = apiSession.getState().token): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export const conversationPath = (id: string): string => `/conversations/${encodeURIComponent(id)}`;

export async function request<T>(method: string, path: string, options: RequestOptions = {}): Promise<T> {
  const session: ApiSession = options.token === undefined ? apiSession.getState() : { token: options.token };
  const { status, text } = await exchange(method, path, session, options);
  // A slow answer must not land in the next session, which may be another person's.
  if (options.token === undefined && session !== apiSession.getState())
    throw new ApiError(401, { code: 'unauthorized', message: 'Signed out.' });
  if (status === 401) session.onRefused?.();

  const body = parseJson(text);
  if (status < 300 && body !== undefined) return body as T;
  const refusal = errorResponse.safeParse(body).data?.error;
  if (refusal?.code === 'data_restored' && refusal.detail) session.onRestored?.(refusal.detail);
  if (refusal) throw new ApiError(status, refusal);
  if (status === 413) throw new ApiError(status, { code: 'too_large', message: 'Too large.' });
  // A proxy or a Wi-Fi sign-in page answered in the server's place.
  throw new UnreachableError();
}

async function exchange(
  method: string,
  path: string,
  session: ApiSession,
  { query = {}, body, server = serverUrl(), timeoutMs = REQUEST_TIMEOUT_MS }: RequestOptions,
): Promise<{ status: number; text: string }> {
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) if (value) search.set(name, value);
  const queryString = search.toString();
  const json = body && !(body instanceof FormData) ? JSON.stringify(body) : undefined;

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(`${server}${path}${queryString && `?${queryString}`}`, {
      method,
      headers: {
        ...authorization(session.token),
        ...(session.dataEpoch && { [DATA_EPOCH_HEADER]: session.dataEpoch }),
        ...(json && { 'Content-Type': 'application/json' }),
      },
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
