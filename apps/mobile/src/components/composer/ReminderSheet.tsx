import {
  countCharacters,
  MAX_FOLLOW_UP_NOTE_CHARACTERS,
  MINUTE_MS,
  replyWindowAt,
  type ConversationRow,
} from '@sales-chat/core';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { useState, type ReactElement } from 'react';
import { TextField } from '@/components/forms/TextField';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { IconLabel } from '@/components/ui';
import { describeProblem, useLanguage, useStrings } from '@/i18n';
import { answerStrings } from '@/i18n/strings/answers';
import { formatDayAndClock } from '@/i18n/time';
import { quickTimes, setFollowUp } from '@/stores/queue/followUps';
import { useServerClock } from '@/stores/shared/clock';

interface ReminderSheetProps {
  visible: boolean;
  row: ConversationRow;
  /** Of the follow-up that a new one would replace. */
  currentNote: string;
  onClose: () => void;
}

/** A note that was typed outlasts a closed sheet. */
export function ReminderSheet({ visible, row, currentNote, onClose }: ReminderSheetProps): ReactElement {
  const strings = useStrings(answerStrings);
  const [typedNote, setTypedNote] = useState<string>();
  const note = typedNote ?? currentNote;
  const isTooLong = countCharacters(note.trim()) > MAX_FOLLOW_UP_NOTE_CHARACTERS;

  function remindAt(time: number): void {
    if (isTooLong) return;
    onClose();
    void setFollowUp(row.id, time, note).then((isSet) => isSet && setTypedNote(undefined));
  }

  return (
    <Sheet visible={visible} title={strings.remindMe} onClose={onClose}>
      <TextField
        inSheet
        label={strings.note}
        placeholder={strings.noteExample}
        value={note}
        onChangeText={setTypedNote}
        submitBehavior="blurAndSubmit"
        error={isTooLong ? describeProblem('note_too_long') : undefined}
      />
      <Times row={row} onChoose={remindAt} />
    </Sheet>
  );
}

function Times({ row, onChoose }: { row: ConversationRow; onChoose: (time: number) => void }): ReactElement {
  const strings = useStrings(answerStrings);
  const language = useLanguage();
  const now = useServerClock((time) => time - (time % MINUTE_MS));
  return (
    <RowGroup footer={strings.remindHelp}>
      {quickTimes(now).map(([name, time]) => (
        <Row
          key={name}
          label={strings.times[name]}
          sublabel={formatDayAndClock(time, now, language)}
          trailing={<></>}
          onPress={() => onChoose(time)}
        >
          <PastWindowMark row={row} time={time} />
        </Row>
      ))}
    </RowGroup>
  );
}

function PastWindowMark({ row, time }: { row: ConversationRow; time: number }): ReactElement | null {
  const { pastWindow } = useStrings(answerStrings);
  return replyWindowAt(row, time) === 'open' ? null : (
    <IconLabel glyph={IconAlertTriangle} text={pastWindow} />
  );
}
