import { useEffect, useState } from 'react';
import { fetchPage, type PageQuery } from '@/stores/conversation/histories';
import { useConnection, useIsOffline } from '@/stores/shared/connection';

export interface Paging {
  error: unknown;
  retry: () => void;
}

/** Fetches the page on that side of `seq`, unless it is null. A failure is tried again at the next resync. */
export function usePaging(conversationId: string, side: PageQuery['side'], seq: number | null): Paging {
  const isOffline = useIsOffline();
  const resyncCount = useConnection((connection) => connection.resyncCount);
  const attempt = `${seq} ${resyncCount}`;
  const [failure, setFailure] = useState<{ attempt: string; error: unknown }>();
  const hasFailed = failure?.attempt === attempt;

  useEffect(() => {
    if (seq === null || isOffline || hasFailed) return;
    fetchPage(conversationId, { side, seq }).catch((error: unknown) => setFailure({ attempt, error }));
  }, [conversationId, side, seq, isOffline, hasFailed, attempt]);

  return { error: hasFailed ? failure.error : null, retry: () => setFailure(undefined) };
}
