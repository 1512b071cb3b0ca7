import type { ChannelFailure, FailureCause, FailureCode } from '@sales-chat/core';
import { type Fields, fieldsOf, isTrue, labelOf, numberOf, textOf } from './lenient-json.ts';

/** Why a call to the channel failed. `channel_busy` means that it is safe to try again. */
export interface CallFailure extends ChannelFailure {
  /** How long the channel asked us to wait. */
  retryAfterMs?: number;
}

/** What a webhook says of an account: that something failed, that it works again, or that its templates changed. */
export type AccountNews = { kind: 'failure'; failure: CallFailure } | { kind: 'restored' | 'templates' };

interface ErrorClass {
  code: FailureCode;
  cause?: FailureCause;
  /** Each as `code/subcode` or `code`. The longer form wins, and then the earlier class. */
  errors: readonly (string | number)[];
  /** What the channel's words must match too. */
  saying?: RegExp;
}
export type ErrorClasses = readonly ErrorClass[];

const MAX_REASON_LENGTH = 300;
/** A shorter credential is not masked in errors: no channel issues one, and masking it would garble words. */
const MIN_SECRET_LENGTH = 6;
const NEVER_CONNECTED =
  /^(ECONNREFUSED|UND_ERR_CONNECT_TIMEOUT|ERR_SSL_WRONG_VERSION_NUMBER|UNABLE_TO_VERIFY_LEAF_SIGNATURE)$|CERT/;

export function classOfStatus(status: number): FailureCode {
  if (status === 401) return 'access_lost';
  if (status === 429) return 'channel_busy';
  return status < 300 || status === 408 || status >= 500 ? 'unconfirmed' : 'refused';
}

function reasonOf(error: Fields, credential: string): string | null {
  const headline = textOf(error.message) || textOf(error.title);
  const details = textOf(fieldsOf(error.error_data).details) || textOf(error.error_user_msg);
  let reason = headline.includes(details) ? headline : details;
  if (!reason.includes(headline)) reason = `${headline.replace(/\.$/, '')}: ${details}`;
  if (credential.length >= MIN_SECRET_LENGTH) {
    reason = reason.replaceAll(credential, '[hidden]').replaceAll(encodeURIComponent(credential), '[hidden]');
  }
  return labelOf(reason, MAX_REASON_LENGTH);
}

/** Reads the channel's error object. `otherwise` is the class of an error that is not listed. */
export function readFailure(
  error: Fields,
  classes: ErrorClasses,
  otherwise: FailureCode,
  credential = '',
): CallFailure {
  const code = numberOf(error.code);
  const reason = reasonOf(error, credential) ?? (code === null ? null : `Error ${code}`);
  const classOf = (entry: string): ErrorClass | undefined =>
    classes.find(
      ({ errors, saying }) => errors.map(String).includes(entry) && (saying?.test(reason ?? '') ?? true),
    );
  const listed = classOf(`${code}/${numberOf(error.error_subcode)}`) ?? classOf(`${code}`);
  if (listed?.cause) return { code: listed.code, cause: listed.cause, reason };
  const isTransient = isTrue(error.is_transient) && (listed === undefined || listed.code === 'refused');
  return { code: isTransient ? 'channel_busy' : (listed?.code ?? otherwise), reason };
}

/** The header holds either seconds or a date. */
export function retryAfterOf(headers: Headers): number | undefined {
  const value = headers.get('retry-after') ?? '';
  const waitMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return waitMs > 0 ? waitMs : undefined;
}

/** Whether `fetch` failed before any of the request could have left. */
export function neverConnected(error: unknown): boolean {
  const { code, syscall, message, cause, errors } = fieldsOf(error);
  if (Array.isArray(errors)) return errors.every(neverConnected);
  if (syscall === 'connect' || syscall === 'getaddrinfo' || message === 'bad port') return true;
  return NEVER_CONNECTED.test(textOf(code)) || (cause !== undefined && neverConnected(cause));
}
