import type { DismissalsPage, Figures, Stats, StatsRange, TotalFigures } from '@sales-chat/core';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { throttle, type ThrottledFunction } from 'es-toolkit/function/throttle';
import { request } from '@/services/api/client';
import { phoneTimeZone } from '@/stores/session/profile';
import { serverNow, useServerClock } from '@/stores/shared/clock';
import type { Feature } from '@/stores/shared/feature';
import { queryClient } from '@/stores/shared/queries';

/** However busy the team is, an open dashboard asks no more often than this. */
const REFETCH_INTERVAL_MS = 2000;
const FIGURES = { queryKey: ['figures'] };
const DISMISSALS = { queryKey: [...FIGURES.queryKey, 'dismissals'] };

/** With when the oldest wait began, so that it can tick between fetches. */
export type Live<Line> = Line & { oldestWaitSince: string | null };

export interface LiveStats extends Stats {
  /** Longest wait first, and otherwise by name. */
  items: Live<Figures>[];
  total: Live<TotalFigures>;
}

function withWaitStart<Line extends TotalFigures>(line: Line): Live<Line> {
  const waited = line.oldestWaitSeconds;
  return {
    ...line,
    oldestWaitSince: waited === null ? null : new Date(serverNow() - waited * 1000).toISOString(),
  };
}

async function fetchStats(range: StatsRange): Promise<LiveStats> {
  const { items, total, days } = await request<Stats>('GET', '/stats', {
    query: { range, tz: phoneTimeZone() },
  });
  items.sort((a, b) => (b.oldestWaitSeconds ?? -1) - (a.oldestWaitSeconds ?? -1));
  return { items: items.map(withWaitStart), total: withWaitStart(total), days };
}

/** At midnight every range begins on another day. */
const dayAt = (now: number): string => new Date(now).toDateString();
const useToday = (): string => useServerClock(dayAt);

/** The range's figures, kept current while `isShown`. */
export function useFigures(range: StatsRange, isShown: boolean): UseQueryResult<LiveStats> {
  return useQuery({
    queryKey: [...FIGURES.queryKey, range, useToday()],
    queryFn: () => fetchStats(range),
    staleTime: 0,
    enabled: isShown,
  });
}

/** The dismissals behind a figure: one member's, or everyone's. */
export function useDismissals(
  range: StatsRange,
  manager: string | undefined,
  isShown: boolean,
): UseInfiniteQueryResult<InfiniteData<DismissalsPage>> {
  return useInfiniteQuery({
    queryKey: [...DISMISSALS.queryKey, range, manager, useToday()],
    queryFn: ({ pageParam: cursor }) =>
      request<DismissalsPage>('GET', '/dismissals', {
        query: { range, manager, cursor, tz: phoneTimeZone() },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: isShown,
    staleTime: 0,
    gcTime: 0,
  });
}

function forgetErased({ conversationId }: { conversationId: string }): void {
  const isListed = queryClient
    .getQueriesData<InfiniteData<DismissalsPage>>(DISMISSALS)
    .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? [])
    .some((item) => item.conversationId === conversationId && item.contactName !== null);
  if (isListed) void queryClient.resetQueries(DISMISSALS);
}

const refetch = (): void => void queryClient.invalidateQueries(FIGURES);

// It lets a fetch under way finish, or on a slow network a busy team's figures would never arrive.
const refetchSoon: ThrottledFunction<() => void> = throttle(
  () => (queryClient.isFetching(FIGURES) ? refetchSoon() : refetch()),
  REFETCH_INTERVAL_MS,
  { edges: ['trailing'] },
);

export const dashboardFeature: Feature = {
  events: { 'conversation:erased': forgetErased },
  onAnyEvent: refetchSoon,
  onResync: refetch,
  onRoleChange: () => queryClient.removeQueries(FIGURES),
  reset: refetchSoon.cancel,
};
