import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/shared/Dialog';
import { useStrings } from '@/i18n';
import { answerStrings } from '@/i18n/strings/answers';
import type { Coverage } from '@/stores/conversation/actions';
import { stillDue } from '@/stores/conversation/followUps';
import { actionsOf } from '@/stores/conversation/queue';
import { knownRow } from '@/stores/inbox/inbox';

interface FollowUpQuestion {
  dialog: ReactElement | null;
  /** Wraps `answer`, so that it asks first if it would end both a client's wait and a due follow-up. */
  askingIfDue: (answer: (coverage: Coverage) => void) => (seenSeq: number) => void;
}

export function useFollowUpQuestion(conversationId: string): FollowUpQuestion {
  const strings = useStrings(answerStrings);
  const [dialog, setDialog] = useState<ReactElement | null>(null);

  const askingIfDue: FollowUpQuestion['askingIfDue'] = (answer) => (seenSeq) => {
    const row = knownRow(conversationId);
    if (row?.waitingFor !== 'client' || !row.dueFollowUps.some(({ seq }) => seq <= seenSeq))
      return answer({ seenSeq });
    const ended = stillDue(row, actionsOf(row.id)).filter(({ seq }) => seq <= seenSeq);
    // A queued action ends them. If that one is taken back, this answer must not end them in its place.
    if (ended.length === 0) return answer({ seenSeq, keepFollowUps: true });

    const choose = (keepFollowUps: boolean) => (): void => {
      setDialog(null);
      answer({ seenSeq, keepFollowUps });
    };
    setDialog(
      <Dialog
        title={strings.dueTooTitle}
        message={[...ended.flatMap(({ note }) => note ?? []), strings.dueTooHelp].join('\n\n')}
        other={{ label: strings.endDue, onPress: choose(false) }}
        confirmLabel={strings.keepDue}
        onConfirm={choose(true)}
        onCancel={() => setDialog(null)}
      />,
    );
  };

  return { dialog, askingIfDue };
}
