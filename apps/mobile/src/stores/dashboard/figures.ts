import type { Figures, StatsRange } from '@sales-chat/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { dashboardApi } from '@/services/api/dashboard';
import { serverNow, useServerClock } from '@/stores/shared/clock';
import type { Feature } from '@/stores/shared/feature';
import { queryClient } from '@/stores/shared/queries';
import { throttle, type Throttled } from '@/utils/throttle';

/** However busy the team is, an open dashboard asks no more often than this. */
const REFETCH_INTERVAL_MS = 2000;
const FIGURES = { queryKey: ['figures'] };

export interface LiveFigures extends Figures {
  /** When the oldest wait began, so that it can tick between fetches. */
  oldestWaitSince: string | null;
}

function withWaitStart(line: Figures): LiveFigures {
  const waited = line.oldestWaitSeconds;
  return {
    ...line,
    oldestWaitSince: waited === null ? null : new Date(serverNow() - waited * 1000).toISOString(),
  };
}

/** The range's figures, kept current while `isShown`. */
export function useFigures(range: StatsRange, isShown: boolean): UseQueryResult<LiveFigures[]> {
  // At midnight every range begins on another day.
  const today = useServerClock((now) => new Date(now).toDateString());
  return useQuery({
    queryKey: [...FIGURES.queryKey, range, today],
    queryFn: async () =>
      (await dashboardApi.getStats(range, getCalendars()[0].timeZone ?? 'UTC')).items.map(withWaitStart),
    enabled: isShown,
    staleTime: 0,
  });
}

const refetch = (): void => void queryClient.invalidateQueries(FIGURES);

// It lets a fetch under way finish, or on a slow network a busy team's figures would never arrive.
const refetchSoon: Throttled = throttle(
  () => (queryClient.isFetching(FIGURES) ? refetchSoon() : refetch()),
  REFETCH_INTERVAL_MS,
);

export const dashboardFeature: Feature = {
  onAnyEvent: refetchSoon,
  onResync: refetch,
  onRoleChange: () => queryClient.removeQueries(FIGURES),
  reset: refetchSoon.cancel,
};
