import { MAX_PHOTOS_PER_REPLY } from '@sales-chat/core';
import { useState } from 'react';
import { describeProblem, getStrings } from '@/i18n';
import { composerStrings } from '@/i18n/strings/composer';
import { pickDocuments, pickPhotos } from '@/services/photos/pickFiles';
import { filesOf } from '@/stores/conversation/actions';
import { changeDraft, draftOf } from '@/stores/conversation/drafts';
import { logUnexpected } from '@/utils/errors';

const PICKERS = { photos: pickPhotos, documents: pickDocuments };

export interface Attaching {
  add: (kind: keyof typeof PICKERS) => Promise<void>;
  /** While chosen files are being prepared. */
  isBusy: boolean;
  /** Why a file was left out. */
  problem: string | undefined;
  clearProblem: () => void;
}

/** Picks photos and PDFs into a conversation's draft. */
export function useAttaching(conversationId: string): Attaching {
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  const add: Attaching['add'] = async (kind) => {
    const room = MAX_PHOTOS_PER_REPLY - filesOf(draftOf(conversationId)).length;
    if (room < 1) return setProblem(describeProblem('too_many_photos'));
    setProblem(undefined);
    try {
      const { files, refusal } = await PICKERS[kind](room, () => setIsBusy(true));
      changeDraft(conversationId, { [kind]: [...draftOf(conversationId)[kind], ...files] });
      setProblem(refusal && describeProblem(refusal));
    } catch (error) {
      logUnexpected(error);
      setProblem(getStrings(composerStrings).fileNotSaved);
    }
    setIsBusy(false);
  };

  return { add, isBusy, problem, clearProblem: () => setProblem(undefined) };
}
