import { MINUTE, replyWindowAt, type ConversationRow } from '@sales-chat/core';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useDateWording } from '@/components/company/CalendarSheet';
import { Row, RowGroup } from '@/components/shared/Row';
import { Button, ErrorText, IconLabel } from '@/components/ui';
import { describeProblem, useLanguage, useStrings } from '@/i18n';
import { answerStrings } from '@/i18n/strings/answers';
import { formatClock, formatDayAndClock } from '@/i18n/time';
import { quickTimes } from '@/stores/conversation/followUps';
import { useServerClock } from '@/stores/shared/clock';

/** On the phone's own clock face: "2027-12-25" and "09:30". */
export interface DayAndClock {
  day: string;
  clock: string;
}

interface TimesProps {
  row: ConversationRow;
  onSet: (time: number) => void;
}

const useMinute = (): number => useServerClock((now) => now - (now % MINUTE));

export function QuickTimes({
  row,
  onSet,
  onChooseOther,
}: TimesProps & { onChooseOther: () => void }): ReactElement {
  const strings = useStrings(answerStrings);
  const language = useLanguage();
  const now = useMinute();
  return (
    <RowGroup footer={strings.remindHelp}>
      {quickTimes(now).map(([name, time]) => (
        <Row
          key={name}
          label={strings.times[name]}
          sublabel={formatDayAndClock(time, now, language)}
          // No chevron, as the tap sets it and leads nowhere.
          trailing={<></>}
          onPress={() => onSet(time)}
        >
          <PastWindowMark row={row} time={time} />
        </Row>
      ))}
      <Row label={strings.chooseTime} onPress={onChooseOther} />
    </RowGroup>
  );
}

interface ChosenTimeProps extends TimesProps {
  chosen: DayAndClock;
  onPick: (part: keyof DayAndClock) => void;
}

export function ChosenTime({ row, chosen, onPick, onSet }: ChosenTimeProps): ReactElement {
  const strings = useStrings(answerStrings);
  const language = useLanguage();
  const wordDate = useDateWording();
  const now = useMinute();
  const time = dayjs(`${chosen.day}T${chosen.clock}`).valueOf();
  const isTooFar = time > dayjs(now).add(1, 'year').valueOf();
  const problem =
    time <= now ? strings.timePassed : isTooFar ? describeProblem('invalid_due_time') : undefined;
  return (
    <>
      <RowGroup>
        <Row label={strings.day} sublabel={wordDate(chosen.day)} onPress={() => onPick('day')} />
        <Row label={strings.time} sublabel={formatClock(time, language)} onPress={() => onPick('clock')} />
      </RowGroup>
      {problem ? <ErrorText message={problem} /> : <PastWindowMark row={row} time={time} />}
      <Button
        size="large"
        label={strings.setFollowUp}
        disabled={problem !== undefined}
        onPress={() => onSet(time)}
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
