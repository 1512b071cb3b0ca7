/** The HTTP conventions that both channels share. */
import { createHmac } from 'node:crypto';
import { sameSecret } from '../../common/vault.ts';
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

const MAX_ANSWER_BYTES = 256 * 1024;
export const UNREACHABLE: CallFailure = { code: 'channel_busy', reason: null };
const UNKNOWN_OUTCOME: CallFailure = { code: 'unconfirmed', reason: null };

export function notAccepted(error: unknown, otherwise: CallFailure): CallResult {
  return { accepted: false, ...(error instanceof ChannelError ? error.failure : otherwise) };
}

/** Null if it is too large, so that no answer can fill the memory. */
async function readJson(response: Response): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > MAX_ANSWER_BYTES) return null;
    chunks.push(chunk);
  }
  return JSON.parse(Buffer.concat(chunks).toString());
}

/** One account's calls to its channel. Each names an object by its `id`, and `rest` is what follows that. */
export class ChannelApi {
  constructor(
    readonly baseUrl: string,
    private readonly errors: ErrorClasses,
    readonly account: ChannelAccount,
    readonly signal: AbortSignal,
  ) {}

  /** A call that is harmless to repeat, so an unknown outcome is thrown as `channel_busy`. */
  ask(id: string, rest = '', request?: RequestInit): Promise<Fields> {
    return this.call(id, rest, request).catch((error: unknown) => {
      if (!(error instanceof ChannelError) || error.failure.code !== 'unconfirmed') throw error;
      throw new ChannelError({ ...error.failure, code: 'channel_busy' });
    });
  }

  async subscribe(id: string, query = ''): Promise<void> {
    const { success } = await this.ask(id, `/subscribed_apps${query}`, { method: 'POST' });
    if (!isTrue(success)) throw new ChannelError({ code: 'refused', cause: 'not_subscribed', reason: null });
  }

  /** The call that reaches the client. It never throws. */
  async deliver(message: Fields, messageId: (answer: Fields) => unknown): Promise<CallResult> {
    const headers = { 'content-type': 'application/json' };
    const request = { method: 'POST', headers, body: JSON.stringify(message) };
    try {
      const externalId = idOf(messageId(await this.call(this.account.accountRef, '/messages', request)));
      return externalId ? { accepted: true, externalId } : { accepted: false, ...UNKNOWN_OUTCOME };
    } catch (error) {
      return notAccepted(error, UNKNOWN_OUTCOME);
    }
  }

  private async call(id: string, rest: string, request?: RequestInit): Promise<Fields> {
    const { baseUrl, errors, account, signal } = this;
    if (signal.aborted) throw new ChannelError(UNREACHABLE);
    const response = await fetch(`${baseUrl}/${encodeURIComponent(id)}${rest}`, {
      ...request,
      signal,
      redirect: 'manual',
      headers: { ...request?.headers, authorization: `Bearer ${account.credential}` },
    }).catch((error: unknown) => {
      throw new ChannelError(neverConnected(error) ? UNREACHABLE : UNKNOWN_OUTCOME);
    });

    const answer: unknown = await readJson(response).catch(() => null);
    const { error } = fieldsOf(answer);
    if (response.ok && isFields(answer) && !isFields(error)) return answer;
    const failure = readFailure(fieldsOf(error), errors, classOfStatus(response.status), account.credential);
    const retryAfterMs = retryAfterOf(response.headers);
    const reason = failure.reason ?? `HTTP ${response.status}`;
    throw new ChannelError({ ...failure, reason, ...(retryAfterMs && { retryAfterMs }) });
  }
}

/** The value of the X-Hub-Signature-256 header. */
export function signWebhook(rawBody: Buffer | string, secret: string): string {
  return `sha256=${createHmac('sha256', secret).update(rawBody).digest('hex')}`;
}

export function hasValidSignature(rawBody: Buffer, header: string | undefined, secret: string): boolean {
  if (!header || !secret) return false;
  return sameSecret(header.trim().toLowerCase(), signWebhook(rawBody, secret));
}
