import { describeError, isErrorCode, type Language } from '@sales-chat/core';
import { z } from 'zod';
import { commonStrings } from './strings/common';
import { currentLanguage } from './useStrings';

const coded = z.object({ code: z.string(), message: z.string().optional(), detail: z.string().nullish() });

/** Words an API error, a zod error or issue, an error code, or anything else that was thrown. */
export function describeProblem(problem: unknown, language: Language = currentLanguage()): string {
  if (problem instanceof z.ZodError) return describeProblem(problem.issues[0], language);
  const { data } = coded.safeParse(typeof problem === 'string' ? { code: problem } : problem);
  const code = [data?.code ?? '', data?.message ?? ''].find(isErrorCode);
  return code
    ? describeError(code, language, data?.detail ?? undefined)
    : commonStrings[language].unreachable;
}
