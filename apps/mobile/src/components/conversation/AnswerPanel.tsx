import type { ConversationRow } from '@sales-chat/core';
import { memo, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Dialog, type DialogProps } from '@/components/shared/Dialog';
import { useStrings } from '@/i18n';
import { answerStrings } from '@/i18n/strings/answers';
import { markNoReplyNeeded, sendDraft } from '@/stores/conversation/answers';
import { historyOf } from '@/stores/conversation/histories';
import { hasMessage } from '@/stores/conversation/historyMerge';
import { seenNow } from '@/stores/conversation/seen';
import { useConnection } from '@/stores/shared/connection';
import { Composer } from './Composer';
import { CrossingQuestion } from './CrossingQuestion';
import { ReplyWindowNotice } from './ReplyWindowNotice';
import { useFollowUpQuestion } from './useFollowUpQuestion';
import { WaitBar } from './WaitBar';

interface AnswerPanelProps {
  row: ConversationRow;
  /** Scrolls to the first waiting message that has not been on screen. */
  onShowUnseen: () => void;
  /** An answer has been given, and will appear at the end of the history. */
  onAnswered: () => void;
}

/** Everything below the history: the wait bar, the reply window's notice and the composer. */
export const AnswerPanel = memo(function AnswerPanel(props: AnswerPanelProps): ReactElement {
  const { row, onShowUnseen, onAnswered } = props;
  const { dialog, askIfUnseen } = useAnswerQuestions(row, onShowUnseen);
  const { dialog: dueDialog, askingIfDue } = useFollowUpQuestion(row.id);

  const send = useLatestCallback(() =>
    askIfUnseen(
      'reply',
      askingIfDue((coverage) => {
        void sendDraft(row, coverage);
        onAnswered();
      }),
    ),
  );

  function dismiss(): void {
    askIfUnseen(
      'dismissal',
      askingIfDue((coverage) => {
        void markNoReplyNeeded(row, coverage);
        onAnswered();
      }),
    );
  }

  return (
    <>
      <WaitBar row={row} onDismiss={dismiss} />
      <ReplyWindowNotice
        row={row}
        onChooseTemplate={(open) => askIfUnseen('reply', askingIfDue(open))}
        onSent={onAnswered}
      />
      <Composer conversationId={row.id} onSend={send} />
      {dialog}
      {dueDialog}
      <CrossingQuestion conversationId={row.id} />
    </>
  );
});

interface AnswerQuestions {
  dialog: ReactElement | null;
  /** Calls `answer` with the `seenSeq` that it may claim: at once if every waiting message has been on screen. */
  askIfUnseen: (kind: 'reply' | 'dismissal', answer: (seenSeq: number) => void) => void;
}

/** The question about unseen messages, before an answer. */
function useAnswerQuestions(row: ConversationRow, onShowUnseen: () => void): AnswerQuestions {
  const strings = useStrings(answerStrings);
  const [question, setQuestion] = useState<Omit<DialogProps, 'onCancel'> | null>(null);

  const closing = (step: () => void) => (): void => {
    setQuestion(null);
    step();
  };

  const askIfUnseen: AnswerQuestions['askIfUnseen'] = (kind, answer) => {
    const { seenSeq, unseenCount, waitingCount, lastSeq } = seenNow(row);
    if (unseenCount === 0) return answer(seenSeq);
    const isOnPhone = hasMessage(historyOf(row.id), seenSeq + 1);
    // Offline, a message that is not on the phone cannot be shown. The reply goes, and the client keeps waiting.
    if (kind === 'reply' && !isOnPhone && useConnection.getState().status === 'offline')
      return answer(seenSeq);

    setQuestion({
      title: strings.unseenTitle(unseenCount),
      message: strings.unseenHelp,
      confirmLabel: strings.showUnseen(unseenCount),
      onConfirm: closing(onShowUnseen),
      other: {
        label: (kind === 'reply' ? strings.answerAll : strings.clearAll)(waitingCount),
        // A message that arrives while the question is open is not among those counted.
        onPress: closing(() => answer(lastSeq)),
      },
    });
  };

  const dialog = question && <Dialog {...question} onCancel={() => setQuestion(null)} />;
  return { dialog, askIfUnseen };
}
