import type { ChannelFailure, FailureCode } from '@sales-chat/core';
import { type Fields, fieldsOf, isTrue, labelOf, numberOf, textOf } from './lenient-json.ts';

/** Why a call to the channel failed. `channel_busy` means that it is safe to try again. */
export interface CallFailure extends ChannelFailure {
  /** How long the channel asked us to wait. */
  retryAfterMs?: number;
}

/** A channel's errors by class, each as `code/subcode` or `code`. The longer form wins. */
export type ErrorClasses = Partial<Record<FailureCode, readonly (string | number)[]>>;

const MAX_REASON_LENGTH = 300;
/** A shorter credential is not masked in errors: no channel issues one, and masking it would garble words. */
const MIN_SECRET_LENGTH = 6;
const NEVER_CONNECTED =
  /^(ECONNREFUSED|UND_ERR_CONNECT_TIMEOUT|ERR_SSL_WRONG_VERSION_NUMBER|UNABLE_TO_VERIFY_LEAF_SIGNATURE)$|CERT/;

function listedClass(classes: ErrorClasses, entry: string): FailureCode | undefined {
  const codes = Object.keys(classes) as FailureCode[];
  return codes.find((code) => classes[code]?.some((listed) => String(listed) === entry));
}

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
  const listed =
    listedClass(classes, `${code}/${numberOf(error.error_subcode)}`) ?? listedClass(classes, `${code}`);
  const isTransient = isTrue(error.is_transient) && (listed === undefined || listed === 'refused');
  return {
    code: isTransient ? 'channel_busy' : (listed ?? otherwise),
    reason: reasonOf(error, credential) ?? (code === null ? null : `Error ${code}`),
  };
}

/** Whether `fetch` failed before any of the request could have left. */
export function neverConnected(error: unknown): boolean {
  const { code, syscall, message, cause, errors } = fieldsOf(error);
  if (Array.isArray(errors)) return errors.every(neverConnected);
  if (syscall === 'connect' || syscall === 'getaddrinfo' || message === 'bad port') return true;
  return NEVER_CONNECTED.test(textOf(code)) || (cause !== undefined && neverConnected(cause));
}
