import type { ConversationRow } from '@sales-chat/core';
import { useEffect, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { describeProblem } from '@/i18n';
import { fetchPage, historyOf } from '@/stores/conversation/histories';
import { hasMessage } from '@/stores/conversation/historyMerge';
import { offScreenSeqs, unseenOf } from '@/stores/conversation/seen';
import { endTarget, firstShownSeq, type ScrollTarget } from '@/stores/conversation/timeline';
import { showToast } from '@/stores/shared/toast';
import type { Scroller } from './Scroller';
import type { FirstLoad } from './useOpenConversation';
import type { RenderedItems } from './useRenderedItems';

export interface Jumps {
  /** Goes to the first waiting message that was never on screen, however far away, or else to one unplayed or arriving. */
  showUnseen: () => void;
  showEnd: () => void;
}

interface JumpOptions {
  row: ConversationRow;
  items: RenderedItems;
  scroller: Scroller;
  getOpeningTarget: () => ScrollTarget;
  firstLoad: FirstLoad;
}

export function useJumps({ row, items, scroller, getOpeningTarget, firstLoad }: JumpOptions): Jumps {
  function unseen(): number[] {
    const offScreen = offScreenSeqs(row);
    return offScreen.length > 0 ? offScreen : unseenOf(row).map(({ seq }) => seq);
  }

  const goToUnseen = useLatestCallback(() => {
    const seqs = new Set(unseen());
    const seq = firstShownSeq(historyOf(row.id), (seq) => seqs.has(seq));
    if (seq !== undefined) items.goTo({ kind: 'unseen', seq });
  });

  const showUnseen = useLatestCallback(() => {
    const [seq] = unseen();
    if (seq === undefined || hasMessage(historyOf(row.id), seq)) return goToUnseen();
    fetchPage(row.id, { side: 'around', seq })
      .catch((error: unknown) => showToast({ tone: 'error', title: describeProblem(error) }))
      .finally(goToUnseen);
  });

  const showEnd = useLatestCallback(() => items.goTo(endTarget(historyOf(row.id))));

  // The list opened on what the phone had. If the server has more, it opens again, unless the reader has moved on.
  const [opened] = useState({ target: items.target, lastSeq: items.segment.lastSeq });
  const openAgain = useLatestCallback(() => {
    if (scroller.hasReaderMoved || items.target !== opened.target || opened.target.kind === 'found') return;
    const target = getOpeningTarget();
    const isSame = target.kind === opened.target.kind && target.seq === opened.target.seq;
    if (!isSame || items.segment.lastSeq !== opened.lastSeq) items.goTo(target);
  });
  useEffect(() => {
    if (firstLoad === 'done') openAgain();
  }, [firstLoad, openAgain]);

  return useMemo(() => ({ showUnseen, showEnd }), [showUnseen, showEnd]);
}
