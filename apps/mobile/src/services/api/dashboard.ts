import type { Figures, StatsRange } from '@sales-chat/core';
import { request } from './client';

export const dashboardApi = {
  getStats: (range: StatsRange, tz: string): Promise<{ items: Figures[] }> =>
    request('GET', '/stats', { query: { range, tz } }),
};
