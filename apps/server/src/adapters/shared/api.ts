/** The HTTP conventions that both channels share. */
import { type CallResult, type ChannelAccount, ChannelError } from './adapter.ts';
import {
  type CallFailure,
  classOfStatus,
  type ErrorClasses,
  neverConnected,
  readFailure,
  retryAfterOf,
} from './failures.ts';
import { type Fields, fieldsOf, idOf, isFields, isTrue } from './lenient-json.ts';

export interface ApiRequest {
  account: ChannelAccount;
  signal: AbortSignal;
  method?: 'POST';
  body?: FormData | Fields;
  headers?: Record<string, string>;
}

const MAX_RESPONSE_BYTES = 256 * 1024;
export const UNREACHABLE: CallFailure = { code: 'channel_busy', reason: null };
const UNKNOWN_OUTCOME: CallFailure = { code: 'unconfirmed', reason: null };

async function readJson(response: Response): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  try {
    for await (const chunk of response.body ?? []) {
      size += chunk.length;
      if (size > MAX_RESPONSE_BYTES) return null;
      chunks.push(chunk);
    }
    return JSON.parse(Buffer.concat(chunks).toString());
  } catch {
    return null;
  }
}

async function call(url: string, request: ApiRequest, classes: ErrorClasses): Promise<Fields> {
  const { account, signal, method, body } = request;
  if (signal.aborted) throw new ChannelError(UNREACHABLE);
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    signal,
    redirect: 'manual',
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...request.headers,
      ...(isJson && { 'content-type': 'application/json' }),
      authorization: `Bearer ${account.credential}`,
    },
  }).catch((error: unknown) => {
    throw new ChannelError(neverConnected(error) ? UNREACHABLE : UNKNOWN_OUTCOME);
  });

  const answer = await readJson(response);
  const { error } = fieldsOf(answer);
  if (response.ok && isFields(answer) && !isFields(error)) return answer;
  const failure = readFailure(fieldsOf(error), classes, classOfStatus(response.status), account.credential);
  const retryAfterMs = retryAfterOf(response.headers);
  const reason = failure.reason ?? `HTTP ${response.status}`;
  throw new ChannelError({ ...failure, reason, ...(retryAfterMs && { retryAfterMs }) });
}

export interface ChannelApi {
  /** A call that is harmless to repeat, so an unknown outcome is thrown as `channel_busy`. */
  ask(url: string, request: ApiRequest): Promise<Fields>;
  /** The call that reaches the client. It never throws. */
  deliver(url: string, request: ApiRequest, messageId: (answer: Fields) => unknown): Promise<CallResult>;
}

export function notAccepted(error: unknown, otherwise: CallFailure): CallResult {
  return { accepted: false, ...(error instanceof ChannelError ? error.failure : otherwise) };
}

export function channelApi(classes: ErrorClasses): ChannelApi {
  return {
    ask: (url, request) =>
      call(url, request, classes).catch((error: unknown) => {
        if (!(error instanceof ChannelError) || error.failure.code !== 'unconfirmed') throw error;
        throw new ChannelError({ ...error.failure, code: 'channel_busy' });
      }),

    async deliver(url, request, messageId) {
      try {
        const externalId = idOf(messageId(await call(url, { ...request, method: 'POST' }, classes)));
        return externalId ? { accepted: true, externalId } : { accepted: false, ...UNKNOWN_OUTCOME };
      } catch (error) {
        return notAccepted(error, UNKNOWN_OUTCOME);
      }
    },
  };
}

export async function subscribe(api: ChannelApi, url: string, request: ApiRequest): Promise<void> {
  const { success } = await api.ask(url, { ...request, method: 'POST' });
  if (!isTrue(success)) throw new ChannelError({ code: 'refused', cause: 'not_subscribed', reason: null });
}

export function objectUrl(baseUrl: string, id: string, edge = ''): string {
  return `${baseUrl}/${encodeURIComponent(id)}${edge}`;
}
