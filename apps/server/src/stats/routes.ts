import { figuresList, statsQuery } from '@sales-chat/core';
import { headOnly } from '../auth/guard.ts';
import { headOf } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { asMember } from '../database/row-security.ts';
import type { Api } from '../http/api.ts';
import { readFigures } from './figures.ts';
import { rangeStart } from './range.ts';

export function statsRoutes(api: Api, context: Context): void {
  api.get(
    '/stats',
    {
      ...headOnly,
      schema: { summary: 'Read the dashboard', querystring: statsQuery, response: { 200: figuresList } },
    },
    async ({ identity, query }) => {
      const now = context.now();
      const since = rangeStart(query.range ?? 'today', query.tz || 'UTC', now);
      return { items: await asMember(context, headOf(identity), (tx) => readFigures(tx, since, now)) };
    },
  );
}
