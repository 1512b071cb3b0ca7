import { describeError, isErrorCode, type ErrorCode, type Language } from '@sales-chat/core';
import { z } from 'zod';
import { commonStrings } from './strings/common';
import { currentLanguage } from './useStrings';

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
  if (!code) return commonStrings[language].unreachable;
  return describeError(code, language, coded.safeParse(problem).data?.detail ?? undefined);
}
