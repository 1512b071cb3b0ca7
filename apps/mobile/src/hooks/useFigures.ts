import { useIsFocused } from '@react-navigation/native';
import type { Figures, StatsRange } from '@sales-chat/core';
import { getCalendars } from 'expo-localization';
import { useCallback, useEffect, useState } from 'react';
import { api } from '@/services/api';
import { nextMoment } from '@/services/moments';
import { onResync, serverEvents } from '@/services/realtime/events';
import { serverNow, useServerClock } from '@/stores/clock';
import { paced } from '@/utils/pace';

/** However busy the team is, an open dashboard asks no more often than this. */
const REFETCH_PACE_MS = 2000;

export interface LiveFigures extends Figures {
  /** When the oldest wait began, so that it can tick between fetches. */
  oldestWaitSince: string | null;
}

interface Answer {
  askedAt: number;
  items: LiveFigures[] | null;
  error: unknown;
}

function withWaitStart(line: Figures): LiveFigures {
  const waited = line.oldestWaitSeconds;
  return {
    ...line,
    oldestWaitSince: waited === null ? null : new Date(serverNow() - waited * 1000).toISOString(),
  };
}

/** The range's figures, kept current for as long as the screen has the focus. */
export function useFigures(range: StatsRange): Omit<Answer, 'askedAt'> & { reload: () => Promise<void> } {
  const [answers, setAnswers] = useState<Record<string, Answer>>({});
  // At midnight every range begins on another day.
  const period = `${range} ${useServerClock((now) => new Date(now).toDateString())}`;

  const reload = useCallback(async () => {
    const askedAt = nextMoment();
    const outcome = await api.getStats(range, getCalendars()[0].timeZone ?? 'UTC').then(
      ({ items }) => ({ items: items.map(withWaitStart), error: null }),
      (error: unknown) => ({ error }),
    );
    setAnswers((all) => {
      const { items = null, askedAt: shownAskedAt = 0 } = all[period] ?? {};
      return shownAskedAt > askedAt ? all : { ...all, [period]: { items, askedAt, ...outcome } };
    });
  }, [range, period]);

  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const reloadSoon = paced(() => void reload(), REFETCH_PACE_MS);
    const reloadNow = (): void => {
      reloadSoon();
      reloadSoon.flush();
    };
    const stops = [serverEvents.listen(reloadSoon), onResync(reloadNow), reloadSoon.cancel];
    reloadNow();
    return () => stops.forEach((stop) => stop());
  }, [isFocused, reload]);

  return { items: answers[period]?.items ?? null, error: answers[period]?.error, reload };
}
