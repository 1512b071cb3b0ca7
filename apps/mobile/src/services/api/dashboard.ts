import type { DismissalsPage, DismissalsQuery, Stats, StatsRange } from '@sales-chat/core';
import { request } from './client';

export const dashboardApi = {
  getStats: (range: StatsRange, tz: string): Promise<Stats> =>
    request('GET', '/stats', { query: { range, tz } }),
  listDismissals: (query: DismissalsQuery): Promise<DismissalsPage> =>
    request('GET', '/dismissals', { query }),
};
