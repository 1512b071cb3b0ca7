import {
  countCharacters,
  MAX_FOLLOW_UP_NOTE_CHARACTERS,
  MINUTE,
  replyWindowAt,
  type ConversationRow,
} from '@sales-chat/core';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { DateField, FieldRow, TimeField } from '@/components/forms/DateTimeFields';
import { TextField } from '@/components/forms/TextField';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { Button, ErrorText, IconLabel } from '@/components/ui';
import { describeProblem, useLanguage, useStrings } from '@/i18n';
import { answerStrings } from '@/i18n/strings/answers';
import { formatClock, formatDay, formatDayAndClock } from '@/i18n/time';
import { parseDate, parseTime } from '@/i18n/typedTime';
import { quickTimes, setFollowUp, tomorrowMorning } from '@/stores/conversation/followUps';
import { useServerClock } from '@/stores/shared/clock';

/** So that on a later day "7" is read as the morning, and "4" as the afternoon. */
const BEFORE_WORK = '06:59';

interface FollowUpSheetProps {
  visible: boolean;
  row: ConversationRow;
  /** The follow-up that is changed, or put off. */
  current: { note: string | null; dueAt?: string } | null;
  /** The new one is safely queued. */
  onSet?: () => void;
  onClose: () => void;
}

export function FollowUpSheet({ visible, row, current, onSet, onClose }: FollowUpSheetProps): ReactElement {
  const strings = useStrings(answerStrings);
  // A copy of the typed note, so that it outlasts a closed sheet.
  const [keptNote, keepNote] = useState<string>();

  async function remindAt(time: number, note: string): Promise<void> {
    onClose();
    if (!(await setFollowUp(row.id, time, note))) return;
    keepNote(undefined);
    onSet?.();
  }

  return (
    <Sheet visible={visible} title={strings.remindMe} onClose={onClose}>
      <FollowUpForm
        row={row}
        initialNote={keptNote ?? current?.note ?? ''}
        currentTime={current?.dueAt ? Date.parse(current.dueAt) : undefined}
        onNoteChange={keepNote}
        onSet={remindAt}
      />
    </Sheet>
  );
}

interface FollowUpFormProps {
  row: ConversationRow;
  initialNote: string;
  currentTime: number | undefined;
  onNoteChange: (note: string) => void;
  onSet: (time: number, note: string) => void;
}

function FollowUpForm(props: FollowUpFormProps): ReactElement {
  const { row, initialNote, currentTime, onNoteChange, onSet } = props;
  const strings = useStrings(answerStrings);
  const language = useLanguage();
  const now = useServerClock((time) => time - (time % MINUTE));
  const [note, setNote] = useState(initialNote);
  const [isChoosing, setChoosing] = useState(false);
  const isTooLong = countCharacters(note.trim()) > MAX_FOLLOW_UP_NOTE_CHARACTERS;

  function remindAt(time: number): void {
    if (!isTooLong) onSet(time, note);
  }

  return (
    <>
      <TextField
        label={strings.note}
        placeholder={strings.noteExample}
        value={note}
        onChangeText={(text) => {
          setNote(text);
          onNoteChange(text);
        }}
        submitBehavior="blurAndSubmit"
        error={isTooLong ? describeProblem('note_too_long') : undefined}
      />
      {isChoosing ? (
        <TypedTime row={row} now={now} initialTime={currentTime ?? tomorrowMorning(now)} onSet={remindAt} />
      ) : (
        <RowGroup footer={strings.remindHelp}>
          {quickTimes(now, currentTime).map(([name, time]) => (
            <Row
              key={name}
              label={strings.times[name]}
              sublabel={formatDayAndClock(time, now, language)}
              // No chevron, as the tap sets it and leads nowhere.
              trailing={<></>}
              onPress={() => remindAt(time)}
            >
              <PastWindowMark row={row} time={time} />
            </Row>
          ))}
          <Row label={strings.chooseTime} onPress={() => setChoosing(true)} />
        </RowGroup>
      )}
    </>
  );
}

interface TypedTimeProps {
  row: ConversationRow;
  now: number;
  initialTime: number;
  onSet: (time: number) => void;
}

/** Any day and time, in the phone's own zone. */
function TypedTime({ row, now, initialTime, onSet }: TypedTimeProps): ReactElement {
  const strings = useStrings(answerStrings);
  const language = useLanguage();
  const [typedDay, setTypedDay] = useState(() => formatDay(initialTime, now, language));
  const [typedTime, setTypedTime] = useState(() => formatClock(initialTime, language));
  const [wasTried, setTried] = useState(false);
  const day = parseDate(typedDay, language, now);
  const earliest = dayjs(now).isSame(day, 'day') ? dayjs(now).format('HH:mm') : BEFORE_WORK;
  const timeOfDay = parseTime(typedTime, language, earliest);
  const time = day && timeOfDay ? dayjs(`${day}T${timeOfDay}`).valueOf() : null;

  let problem: string | undefined;
  if (time && time <= now) problem = strings.timePassed;
  if (time && dayjs(now).add(1, 'year').isBefore(time)) problem = describeProblem('invalid_due_time');

  return (
    <>
      <FieldRow>
        <DateField
          label={strings.day}
          value={typedDay}
          parsed={day}
          isChecked={wasTried}
          onChangeText={setTypedDay}
        />
        <TimeField
          label={strings.time}
          value={typedTime}
          parsed={timeOfDay}
          isChecked={wasTried}
          onChangeText={setTypedTime}
        />
      </FieldRow>
      <ErrorText message={problem} />
      {time !== null && !problem && <PastWindowMark row={row} time={time} />}
      <Button
        size="large"
        label={strings.setFollowUp}
        disabled={problem !== undefined}
        onPress={() => (time ? onSet(time) : setTried(true))}
      />
    </>
  );
}

function PastWindowMark({ row, time }: { row: ConversationRow; time: number }): ReactElement | null {
  const { pastWindow } = useStrings(answerStrings);
  return replyWindowAt(row, time) === 'open' ? null : (
    <IconLabel glyph={IconAlertTriangle} text={pastWindow} />
  );
}
