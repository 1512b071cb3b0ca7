import type { ConversationRow } from '@sales-chat/core';
import { memo, type ReactElement } from 'react';
import { useStableCallback } from '@/hooks/useStableCallback';
import { markNoReplyNeeded, sendDraft } from '@/stores/conversation/answers';
import { Composer } from './Composer';
import { ReplyWindowNotice } from './ReplyWindowNotice';
import { WaitBar } from './WaitBar';
import { useAnswerQuestions } from './useAnswerQuestions';

interface AnswerPanelProps {
  row: ConversationRow;
  /** Scrolls to the first waiting message that has not been on screen. */
  onShowUnseen: () => void;
  /** An answer has been given, and will appear at the end of the history. */
  onAnswered: () => void;
}

/** All that lies under a conversation's history. */
export const AnswerPanel = memo(function AnswerPanel(props: AnswerPanelProps): ReactElement {
  const { row, onShowUnseen, onAnswered } = props;
  const { dialog, askIfUnseen, askIfCrossed } = useAnswerQuestions(row, onShowUnseen);

  const send = useStableCallback(() =>
    askIfCrossed(() =>
      askIfUnseen('reply', (seenSeq) => {
        void sendDraft(row, seenSeq);
        onAnswered();
      }),
    ),
  );

  function dismiss(): void {
    askIfUnseen('dismissal', (seenSeq) => {
      void markNoReplyNeeded(row, seenSeq);
      onAnswered();
    });
  }

  function chooseTemplate(open: (seenSeq: number) => void): void {
    askIfUnseen('reply', open);
  }

  return (
    <>
      <WaitBar row={row} onDismiss={dismiss} />
      <ReplyWindowNotice row={row} onChooseTemplate={chooseTemplate} onSent={onAnswered} />
      <Composer conversationId={row.id} onSend={send} />
      {dialog}
    </>
  );
});
