import { describeError, isErrorCode, type ErrorCode, type Language } from '@sales-chat/core';
import { ApiError, UnreachableError } from '@/utils/errors';
import { commonStrings } from './commonStrings';
import { currentLanguage } from './language';

interface Problem {
  code?: unknown;
  /** A zod issue from one of core's schemas has its code here. */
  message?: unknown;
  detail?: string | null;
  issues?: unknown[];
}

export function problemCode(problem: unknown): ErrorCode | undefined {
  const { code, message, issues }: Problem =
    typeof problem === 'string' ? { code: problem } : (problem ?? {});
  return issues ? problemCode(issues[0]) : [String(code), String(message)].find(isErrorCode);
}

/** Puts into words an API error, a zod error or issue, an error code, or anything else that was thrown. */
export function describeProblem(problem: unknown, language: Language = currentLanguage()): string {
  const code = problemCode(problem);
  const data: Problem = problem ?? {};
  if (code) return describeError(code, language, data.detail ?? undefined);
  // A server that is newer than the app has codes that the app lacks.
  if (problem instanceof ApiError) return problem.message;
  const { unreachable, unexpected } = commonStrings[language];
  // The queue stores its failures as plain data.
  return problem instanceof UnreachableError || data.code === 'unreachable' ? unreachable : unexpected;
}
