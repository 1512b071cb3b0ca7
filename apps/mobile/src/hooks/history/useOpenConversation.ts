import { useCallback, useEffect, useState } from 'react';
import { returnToInboxAsReassigned } from '@/routes';
import { restoreAlerts } from '@/stores/alerts/alerts';
import { fetchNewestPage, historyOf, useHistory } from '@/stores/history/histories';
import { unbrokenThrough } from '@/stores/history/merge';
import { fetchRow, knownRow, useInbox, useIsAccessLost, useRow } from '@/stores/inbox/inbox';
import { useConnection } from '@/stores/shared/connection';
import { bestEffort } from '@/utils/errors';

/** A message's event may come just after its row's, and needs no fetch then. */
const GAP_WAIT_MS = 600;
const GAP_RETRY_MS = 5000;
/** A history that looks complete is drawn before it is checked. */
const DRAWING_HEAD_START_MS = 200;

interface OpenConversation {
  /** Why the latest fetch failed, if it did. */
  error: unknown;
  reload: () => void;
}

/** Keeps the conversation on screen current. It only reads: opening changes no state. */
export function useOpenConversation(id: string): OpenConversation {
  const [error, setError] = useState<unknown>(null);
  const history = useHistory(id);
  const lastSeq = Math.max(useRow(id)?.lastSeq ?? 0, history.messages.at(-1)?.seq ?? 0);
  const hasGap = history.fromSeq !== null && unbrokenThrough(history) < lastSeq;
  const isAccessLost = useIsAccessLost(id);

  const load = useCallback(
    (keepOlder: boolean): void => {
      Promise.all([fetchRow(id), fetchNewestPage(id, { keepOlder })]).then(() => setError(null), setError);
    },
    [id],
  );

  useEffect(() => {
    useInbox.setState({ openId: id });
    const isCached = unbrokenThrough(historyOf(id)) >= (knownRow(id)?.lastSeq ?? Infinity);
    const firstLoad = setTimeout(() => load(false), isCached ? DRAWING_HEAD_START_MS : 0);
    const stopListening = useConnection.subscribe(({ resyncCount }, before) => {
      if (resyncCount !== before.resyncCount) load(true);
    });
    return () => {
      clearTimeout(firstLoad);
      stopListening();
      if (useInbox.getState().openId === id) useInbox.setState({ openId: null });
      // The system removes an alert that is tapped, though the client may still be waiting.
      void bestEffort(restoreAlerts([id]));
    };
  }, [id, load]);

  useEffect(() => {
    if (!hasGap) return undefined;
    const timer = setTimeout(() => load(true), error ? GAP_RETRY_MS : GAP_WAIT_MS);
    return () => clearTimeout(timer);
  }, [hasGap, lastSeq, error, load]);

  useEffect(() => {
    if (isAccessLost) returnToInboxAsReassigned();
  }, [isAccessLost]);

  return {
    error,
    reload: () => {
      setError(null);
      load(true);
    },
  };
}
