import type { ErrorTexts, Language } from '../language.ts';
import { ACCOUNT_ERRORS } from './accounts.ts';
import { CHANNEL_ERRORS } from './channels.ts';
import { CONVERSATION_ERRORS } from './conversations.ts';
import { FILE_ERRORS } from './files.ts';
import { REQUEST_ERRORS } from './requests.ts';
import { SAVED_REPLY_ERRORS } from './saved-replies.ts';

const ERRORS = {
  ...SAVED_REPLY_ERRORS,
  ...ACCOUNT_ERRORS,
  ...CHANNEL_ERRORS,
  ...CONVERSATION_ERRORS,
  ...FILE_ERRORS,
  ...REQUEST_ERRORS,
};

export type ErrorCode = keyof typeof ERRORS;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERRORS, code);
}

/** `detail` is untranslated: a field's name, or a channel's own words. */
export function describeError(code: ErrorCode, language: Language, detail?: string): string {
  return detail ? `${ERRORS[code][language]} ${detail}` : ERRORS[code][language];
}

export const statusOfError = (code: ErrorCode): number => (ERRORS as ErrorTexts)[code]?.status ?? 400;
