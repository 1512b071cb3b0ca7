import type { TotalFigures } from '@sales-chat/core';
import { useStrings } from '@/i18n';
import { dashboardStrings } from '@/i18n/strings/dashboard';
import { formatReplyTime, formatWait } from '@/i18n/time';
import type { Live } from '@/stores/dashboard/figures';
import { useWaitSeconds } from '@/stores/shared/clock';
import type { Figure } from './FigureRow';

interface FigureWords {
  now: [unanswered: Figure, oldestWait: Figure];
  inRange: Figure[];
  dismissals: Figure;
  /** Some figures as a screen reader hears them. */
  speak: (name: string, figures: Figure[]) => string;
}

export const replyTime = (seconds: number | null): string | null =>
  seconds === null ? null : formatReplyTime(seconds);

export function useFigureWords(line: Live<TotalFigures>): FigureWords {
  const words = useStrings(dashboardStrings);
  const waited = useWaitSeconds(line.oldestWaitSince);
  const isAlarming = line.unansweredNow > 0;
  return {
    now: [
      { label: words.unansweredNow, value: String(line.unansweredNow), isAlarming },
      { label: words.oldestWait, value: isAlarming ? formatWait(waited) : null, isAlarming },
    ],
    inRange: [
      { label: words.repliesSent, value: String(line.repliesSent) },
      { label: words.medianReply, value: replyTime(line.medianReplySeconds) },
      { label: words.medianWorking, value: replyTime(line.medianWorkingSeconds) },
    ],
    dismissals: { label: words.dismissals, value: String(line.dismissals) },
    speak: (name, figures) =>
      [name, ...figures.map(({ label, value }) => `${label}: ${value ?? words.none}`)].join('. '),
  };
}
