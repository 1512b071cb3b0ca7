import type { ConversationRow } from '@sales-chat/core';
import { memo, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Dialog, type DialogProps } from '@/components/shared/Dialog';
import { useStrings } from '@/i18n';
import { answerStrings } from '@/i18n/strings/answers';
import { markNoReplyNeeded, sendDraft } from '@/stores/conversation/answers';
import { historyOf } from '@/stores/conversation/histories';
import { hasMessage } from '@/stores/conversation/historyMerge';
import { canWait, seenNow, type Seen } from '@/stores/conversation/seen';
import { noteTypingBegan } from '@/stores/conversation/watching';
import { useConnection } from '@/stores/shared/connection';
import { Composer } from './Composer';
import { CrossingQuestion } from './CrossingQuestion';
import type { Dismiss } from './NoReplyButton';
import { ReplyWindowNotice } from './ReplyWindowNotice';
import { useFollowUpQuestion } from './useFollowUpQuestion';
import { WaitBar } from './WaitBar';

interface AnswerPanelProps {
  row: ConversationRow;
  /** Scrolls to the first waiting message that has not been seen. */
  onShowUnseen: () => void;
  /** An answer has been given, and will appear at the end of the history. */
  onAnswered: () => void;
}

/** Everything below the history: the wait bar, the reply window's notice and the composer. */
export const AnswerPanel = memo(function AnswerPanel(props: AnswerPanelProps): ReactElement {
  const { row, onShowUnseen, onAnswered } = props;
  const { dialog, askIfUnseen } = useAnswerQuestions(row, onShowUnseen);
  const { dialog: dueDialog, askingIfDue } = useFollowUpQuestion(row.id);

  function showAnswer(seenSeq: number): void {
    // Going to the end could carry away a message that the answer leaves waiting.
    if (!historyOf(row.id).messages.some((message) => canWait(message) && message.seq > seenSeq))
      onAnswered();
  }

  const send = useLatestCallback(() =>
    askIfUnseen(
      'reply',
      askingIfDue((coverage) => {
        void sendDraft(row, coverage);
        showAnswer(coverage.seenSeq);
      }),
    ),
  );

  const dismiss: Dismiss = (rowAtTouch, seen) =>
    askIfUnseen(
      'dismissal',
      askingIfDue((coverage) => {
        void markNoReplyNeeded(rowAtTouch, coverage);
        showAnswer(coverage.seenSeq);
      }),
      seen,
    );

  return (
    <>
      <WaitBar row={row} onDismiss={dismiss} />
      <ReplyWindowNotice
        row={row}
        onChooseTemplate={(open) => {
          noteTypingBegan(row.id);
          askIfUnseen('reply', askingIfDue(open));
        }}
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
  /** Calls `answer` with the `seenSeq` that it may claim: at once unless there are unseen messages to ask about. */
  askIfUnseen: (kind: 'reply' | 'dismissal', answer: (seenSeq: number) => void, seen?: Seen) => void;
}

/** The question about unseen messages, before an answer. */
function useAnswerQuestions(row: ConversationRow, onShowUnseen: () => void): AnswerQuestions {
  const strings = useStrings(answerStrings);
  const [question, setQuestion] = useState<Omit<DialogProps, 'onCancel'> | null>(null);

  const closing = (step: () => void) => (): void => {
    setQuestion(null);
    step();
  };

  const askIfUnseen: AnswerQuestions['askIfUnseen'] = (kind, answer, seen = seenNow(row, kind)) => {
    const { seenSeq, unseen, waitingCount, lastSeq } = seen;
    if (unseen.length === 0) return answer(seenSeq);
    const isOnPhone = hasMessage(historyOf(row.id), seenSeq + 1);
    // Offline, a message that is not on the phone cannot be shown. The reply goes, and the client keeps waiting.
    if (kind === 'reply' && !isOnPhone && useConnection.getState().status === 'offline')
      return answer(seenSeq);

    const [title = '', ...others] = (['offScreen', 'unplayed', 'arriving'] as const).flatMap((reason) => {
      const count = unseen.filter(({ why }) => why === reason).length;
      return count > 0 ? strings.unseen[reason](count) : [];
    });
    setQuestion({
      title,
      message: [...others, strings.unseenHelp].join('. '),
      confirmLabel: strings.showUnseen(unseen.length),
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
