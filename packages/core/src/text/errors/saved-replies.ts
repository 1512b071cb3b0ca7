import type { ErrorTexts } from '../language.ts';

export const SAVED_REPLY_ERRORS = {} satisfies ErrorTexts;
