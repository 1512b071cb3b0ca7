import type { ShareOutResult } from '@sales-chat/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { inboxApi } from '@/services/api/inbox';
import { refreshInbox } from './loading';

/** Who would get how many of a member's waiting clients, or of the unassigned ones for null. */
export function useShareOutPlan(from: string | null): UseQueryResult<ShareOutResult> {
  return useQuery({
    queryKey: ['share-out', from],
    queryFn: () => inboxApi.shareOut({ from, dryRun: true }),
    staleTime: 0,
    gcTime: 0,
  });
}

export async function shareOut(from: string | null): Promise<ShareOutResult> {
  const result = await inboxApi.shareOut({ from });
  void refreshInbox();
  return result;
}
