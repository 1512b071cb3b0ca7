import { countCharacters, MAX_FOLLOW_UP_NOTE_CHARACTERS, type ConversationRow } from '@sales-chat/core';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { CalendarSheet } from '@/components/company/CalendarSheet';
import { TimeSheet } from '@/components/company/TimeSheet';
import { TextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/shared/Sheet';
import { describeProblem, useStrings } from '@/i18n';
import { answerStrings } from '@/i18n/strings/answers';
import { setFollowUp, tomorrowMorning } from '@/stores/conversation/followUps';
import { serverNow } from '@/stores/shared/clock';
import { ChosenTime, QuickTimes, type DayAndClock } from './FollowUpTimes';

interface FollowUpSheetProps {
  visible: boolean;
  row: ConversationRow;
  /** Of the follow-up that a new one would replace. */
  currentNote: string;
  onClose: () => void;
}

function startingChoice(): DayAndClock {
  const morning = dayjs(tomorrowMorning(serverNow()));
  return { day: morning.format('YYYY-MM-DD'), clock: morning.format('HH:mm') };
}

/** A note that was typed outlasts a closed sheet. */
export function FollowUpSheet(props: FollowUpSheetProps): ReactElement | null {
  const { visible, row, currentNote, onClose } = props;
  const strings = useStrings(answerStrings);
  const [typedNote, setTypedNote] = useState<string>();
  const [chosen, setChosen] = useState<DayAndClock | null>(null);
  const [picking, setPicking] = useState<keyof DayAndClock | null>(null);
  if (!visible) return null;
  const note = typedNote ?? currentNote;
  const isTooLong = countCharacters(note.trim()) > MAX_FOLLOW_UP_NOTE_CHARACTERS;

  function close(): void {
    setChosen(null);
    onClose();
  }

  function remindAt(time: number): void {
    if (isTooLong) return;
    close();
    void setFollowUp(row.id, time, note).then((isSet) => isSet && setTypedNote(undefined));
  }

  if (chosen && picking === 'day') {
    const pickDay = (day: string): void => {
      setChosen({ ...chosen, day });
      setPicking(null);
    };
    return (
      <CalendarSheet
        title={strings.day}
        startAt={chosen.day}
        dates={[chosen.day]}
        onToggle={pickDay}
        onClose={() => setPicking(null)}
      />
    );
  }
  if (chosen && picking === 'clock') {
    return (
      <TimeSheet
        title={strings.time}
        value={chosen.clock}
        onChange={(clock) => setChosen({ ...chosen, clock })}
        onClose={() => setPicking(null)}
      />
    );
  }
  return (
    <Sheet title={strings.remindMe} onClose={close}>
      <TextField
        inSheet
        label={strings.note}
        placeholder={strings.noteExample}
        value={note}
        onChangeText={setTypedNote}
        submitBehavior="blurAndSubmit"
        error={isTooLong ? describeProblem('note_too_long') : undefined}
      />
      {chosen ? (
        <ChosenTime row={row} chosen={chosen} onPick={setPicking} onSet={remindAt} />
      ) : (
        <QuickTimes row={row} onSet={remindAt} onChooseOther={() => setChosen(startingChoice())} />
      )}
    </Sheet>
  );
}
