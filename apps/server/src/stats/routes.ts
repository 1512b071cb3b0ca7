import { dismissalsPage, dismissalsQuery, stats, statsQuery } from '@sales-chat/core';
import { headOf, headOnly } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { asMember } from '../database/row-security.ts';
import type { Api } from '../http/api.ts';
import { listDismissals } from './dismissals.ts';
import { readStats } from './figures.ts';
import { periodOf } from './range.ts';

export function statsRoutes(api: Api, context: Context): void {
  api.get(
    '/stats',
    {
      ...headOnly,
      schema: { summary: 'Read the dashboard', querystring: statsQuery, response: { 200: stats } },
    },
    ({ identity, query }) => readStats(context, headOf(identity), periodOf(query, context.now())),
  );

  api.get(
    '/dismissals',
    {
      ...headOnly,
      schema: {
        summary: 'List the dismissals that the dashboard counts, newest first',
        querystring: dismissalsQuery,
        response: { 200: dismissalsPage },
      },
    },
    ({ identity, query }) => {
      const { since } = periodOf(query, context.now());
      return asMember(context, headOf(identity), (tx) => listDismissals(tx, since, query));
    },
  );
}
