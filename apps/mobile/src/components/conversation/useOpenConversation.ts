import { PAGE_SIZE } from '@sales-chat/core';
import { useCallback, useEffect, useState } from 'react';
import { leaveLostConversation } from '@/routes';
import { restoreAlerts } from '@/stores/alerts/raising';
import {
  fetchNewestPage,
  fetchPage,
  historyOf,
  trimHistory,
  useHistories,
} from '@/stores/conversation/histories';
import { hasMessage, isCompleteThrough } from '@/stores/conversation/historyMerge';
import { openingSeq } from '@/stores/conversation/timeline';
import { fetchRow, knownRow, useInbox, useIsAccessLost, useRow } from '@/stores/inbox/inbox';
import { useConnection } from '@/stores/shared/connection';
import { bestEffort } from '@/utils/errors';

/** A row's event can come just before its message's, so a missing message is not fetched at once. */
const GAP_WAIT_MS = 600;
const GAP_RETRY_MS = 5000;

export type FirstLoad = 'running' | 'done' | 'failed';

interface OpenConversation {
  firstLoad: FirstLoad;
  /** Why the latest fetch failed, if it did. */
  error: unknown;
  reload: () => void;
}

/** The message that the conversation opens at, if the phone lacks it. */
function missingOpeningSeq(id: string, foundSeq?: number): number | null {
  const seq = openingSeq(knownRow(id), foundSeq);
  return seq === null || hasMessage(historyOf(id), seq) ? null : seq;
}

async function fetchOpeningPage(id: string, foundSeq?: number): Promise<void> {
  const seq = missingOpeningSeq(id, foundSeq);
  if (seq !== null) await fetchPage(id, { side: 'around', seq });
}

async function fetchConversation(id: string, foundSeq?: number): Promise<void> {
  const newestPageFrom = (knownRow(id)?.lastSeq ?? Infinity) - PAGE_SIZE + 1;
  const opensFarBack = (missingOpeningSeq(id, foundSeq) ?? Infinity) < newestPageFrom;
  await Promise.all([opensFarBack && fetchOpeningPage(id, foundSeq), fetchRow(id), fetchNewestPage(id)]);
  // The row that has just come may have been waiting for longer than the phone knew.
  await fetchOpeningPage(id, foundSeq);
}

/** Keeps the conversation on screen current. It only reads: opening changes no state. */
export function useOpenConversation(id: string, foundSeq?: number): OpenConversation {
  const [firstLoad, setFirstLoad] = useState<FirstLoad>('running');
  const [error, setError] = useState<unknown>(null);
  const lastSeq = useRow(id)?.lastSeq ?? 0;
  const hasGap = useHistories(
    () => historyOf(id).fromSeq !== null && !isCompleteThrough(historyOf(id), lastSeq),
  );
  const isAccessLost = useIsAccessLost(id);

  const load = useCallback((): void => {
    const finish = (problem: unknown): void => {
      setError(problem);
      setFirstLoad((state) => (state !== 'running' ? state : problem ? 'failed' : 'done'));
    };
    fetchConversation(id, foundSeq).then(() => finish(null), finish);
  }, [id, foundSeq]);

  useEffect(() => {
    useInbox.setState({ openId: id });
    load();
    const stopListening = useConnection.subscribe(({ resyncCount }, before) => {
      if (resyncCount !== before.resyncCount) load();
    });
    return () => {
      stopListening();
      if (useInbox.getState().openId === id) useInbox.setState({ openId: null });
      trimHistory(id);
      // The system removes an alert that is tapped, though the client may still be waiting.
      void bestEffort(restoreAlerts([id]));
    };
  }, [id, load]);

  useEffect(() => {
    if (!hasGap) return undefined;
    const timer = setTimeout(load, error ? GAP_RETRY_MS : GAP_WAIT_MS);
    return () => clearTimeout(timer);
  }, [hasGap, lastSeq, error, load]);

  useEffect(() => {
    if (isAccessLost) leaveLostConversation(id);
  }, [id, isAccessLost]);

  return {
    firstLoad,
    error,
    reload: () => {
      setError(null);
      load();
    },
  };
}
