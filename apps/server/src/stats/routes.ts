import {
  dateOfDay,
  dismissalsPage,
  dismissalsQuery,
  localDay,
  momentOn,
  stats,
  statsQuery,
  type StatsRange,
  timeZoneNamed,
} from '@sales-chat/core';
import { headOf, headOnly } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { asMember } from '../database/row-security.ts';
import { addRoute, type Api } from '../http/api.ts';
import { listDismissals } from './dismissals.ts';
import { readStats } from './figures.ts';
import type { Period } from './replies.ts';

export function statsRoutes(api: Api, context: Context): void {
  addRoute(api, 'GET', '/stats', {
    summary: 'Read the dashboard',
    ...headOnly,
    querystring: statsQuery,
    response: stats,
    handler: ({ identity, query }) => readStats(context, headOf(identity), periodOf(query, context.now())),
  });

  addRoute(api, 'GET', '/dismissals', {
    summary: 'List the dismissals that the dashboard counts, newest first',
    ...headOnly,
    querystring: dismissalsQuery,
    response: dismissalsPage,
    handler({ identity, query }) {
      const { since } = periodOf(query, context.now());
      return asMember(context, headOf(identity), (tx) => listDismissals(tx, since, query));
    },
  });
}

const DAYS_BEFORE_TODAY: Record<StatsRange, number> = { today: 0, '7d': 6, '30d': 29 };

/** The range's calendar days in that zone, however long each is. */
export function periodOf({ range = 'today', tz }: { range?: StatsRange; tz?: string }, now: Date): Period {
  const zone = timeZoneNamed(tz || 'UTC');
  if (!zone) throw new Refusal('invalid_time_zone');
  const first = localDay(zone, now.getTime()) - DAYS_BEFORE_TODAY[range];
  const startOf = (day: number): Date => new Date(momentOn(zone, day));
  return {
    since: startOf(first),
    days: Array.from({ length: DAYS_BEFORE_TODAY[range] + 1 }, (_, index) => ({
      date: dateOfDay(first + index),
      start: startOf(first + index),
    })),
  };
}
