import { formatWait } from '@/utils/time';

/** Like a wait, but to the second under an hour, where teams differ by seconds. */
export function formatReplyTime(exactSeconds: number): string {
  const seconds = Math.round(exactSeconds);
  if (seconds < 60) return `${seconds} s`;
  return seconds < 3600 && seconds % 60 > 0
    ? `${formatWait(seconds)} ${seconds % 60} s`
    : formatWait(seconds);
}
