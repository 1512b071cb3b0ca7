import { describeError, isErrorCode, type ErrorCode, type Language } from '@sales-chat/core';
import { z } from 'zod';
import { ApiError, UnreachableError } from '@/services/api/errors';
import { commonStrings } from './strings/common';
import { currentLanguage } from './useStrings';

/** A zod issue from one of core's schemas has its code as its message. */
const coded = z.object({
  code: z.string().nullish(),
  message: z.string().optional(),
  detail: z.string().nullish(),
});

export function problemCode(problem: unknown): ErrorCode | undefined {
  if (problem instanceof z.ZodError) return problemCode(problem.issues[0]);
  const { data } = coded.safeParse(typeof problem === 'string' ? { code: problem } : problem);
  return [data?.code ?? '', data?.message ?? ''].find(isErrorCode);
}

/** Words an API error, a zod error or issue, an error code, or anything else that was thrown. */
export function describeProblem(problem: unknown, language: Language = currentLanguage()): string {
  const code = problemCode(problem);
  const { data } = coded.safeParse(problem);
  if (code) return describeError(code, language, data?.detail ?? undefined);
  // A server that is newer than the app has codes that the app lacks.
  if (problem instanceof ApiError) return problem.message;
  const { unreachable, unexpected } = commonStrings[language];
  // The queue stores its failures as plain data.
  return problem instanceof UnreachableError || data?.code === 'unreachable' ? unreachable : unexpected;
}
