import {
  MAX_SPANS_PER_DAY,
  WEEKDAYS,
  type HoursSpan,
  type Language,
  type WeeklyHours,
} from '@sales-chat/core';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconX from '@tabler/icons-react-native/IconX';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldRow, TimeField } from '@/components/forms/DateTimeFields';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { Button, ErrorText, IconButton, Text } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { companyStrings } from '@/i18n/strings/company';
import { formatTimeOfDay } from '@/i18n/time';
import { parseTime } from '@/i18n/typedTime';
import { space } from '@/theme';
import { TimeZoneSearch, zoneLabel } from './TimeZoneSearch';
import { OFFICE_SPAN, type CompanyForm } from './useCompanyForm';

type Weekday = (typeof WEEKDAYS)[number];

export function WorkingHours({ form }: { form: CompanyForm }): ReactElement {
  const words = useStrings(companyStrings);
  const language = useLanguage();
  const [sheet, setSheet] = useState<Weekday | 'timeZone' | null>(null);
  const { hours, timeZone } = form.values;
  const close = (): void => setSheet(null);

  const changeAndClose: CompanyForm['change'] = (values) => {
    form.change(values);
    close();
  };

  function describeSpan({ from, to }: HoursSpan): string {
    const closes = formatTimeOfDay(to, language);
    return `${formatTimeOfDay(from, language)} – ${to <= from ? words.nextDay(closes) : closes}`;
  }

  return (
    <>
      <RowGroup title={words.labels.hours} footer={words.hoursHelp}>
        <Row
          label={words.labels.timeZone}
          sublabel={zoneLabel(timeZone)}
          onPress={() => setSheet('timeZone')}
        />
        <SwitchRow label={words.alwaysOpen} value={!hours} onChange={form.setAlwaysOpen}>
          <ErrorText message={form.problems.hours && words.noOpenDay} />
        </SwitchRow>
        {hours &&
          WEEKDAYS.map((day) => {
            const spans = hours[day]?.map(describeSpan).join('\n');
            const shown = (
              <Text
                variant="help"
                color={spans ? 'accentText' : 'secondary'}
                align="right"
                style={styles.spans}
              >
                {spans || words.closed}
              </Text>
            );
            return <Row key={day} label={words.days[day]} trailing={shown} onPress={() => setSheet(day)} />;
          })}
      </RowGroup>
      {sheet === 'timeZone' && (
        <Sheet title={words.labels.timeZone} onClose={close}>
          <TimeZoneSearch value={timeZone} onPick={(zone) => changeAndClose({ timeZone: zone })} />
        </Sheet>
      )}
      {hours && sheet && sheet !== 'timeZone' && (
        <Sheet key={sheet} title={words.days[sheet]} onClose={close}>
          <DayForm day={sheet} hours={hours} onChange={(changed) => changeAndClose({ hours: changed })} />
        </Sheet>
      )}
    </>
  );
}

interface DayFormProps {
  day: Weekday;
  hours: WeeklyHours;
  onChange: (hours: WeeklyHours) => void;
}

/** A closed day starts from the hours of an open one. */
function DayForm({ day, hours, onChange }: DayFormProps): ReactElement {
  const words = useStrings(companyStrings);
  const language = useLanguage();
  const openDays = [day, ...WEEKDAYS].filter((other) => hours[other]?.length);
  const [wasTried, setTried] = useState(false);
  const firstSpans = (openDays[0] && hours[openDays[0]]) ?? [OFFICE_SPAN];
  const [typed, setTyped] = useState(() =>
    firstSpans.map(({ from, to }) => ({
      from: formatTimeOfDay(from, language),
      to: formatTimeOfDay(to, language),
    })),
  );
  const spans = parseSpans(typed, language);

  function edit(index: number, change: Partial<HoursSpan>): void {
    setTyped(typed.map((span, position) => (position === index ? { ...span, ...change } : span)));
  }

  function setFor(days: Weekday[]): void {
    if (!spans.every(({ from, to }) => from && to)) return setTried(true);
    onChange({ ...hours, ...Object.fromEntries(days.map((other) => [other, spans])) });
  }

  return (
    <>
      {spans.map(({ from, to }, index) => (
        <FieldRow key={index}>
          <TimeField
            label={words.opens}
            value={typed[index]?.from}
            parsed={from}
            isChecked={wasTried}
            onChangeText={(text) => edit(index, { from: text })}
          />
          <TimeField
            label={words.closes}
            value={typed[index]?.to}
            parsed={to}
            isChecked={wasTried}
            help={from && to && to <= from ? words.nextDay(formatTimeOfDay(to, language)) : undefined}
            onChangeText={(text) => edit(index, { to: text })}
          />
          {spans.length > 1 && (
            <IconButton
              glyph={IconX}
              label={words.removeSpan}
              style={styles.remove}
              onPress={() => setTyped(typed.filter((_, position) => position !== index))}
            />
          )}
        </FieldRow>
      ))}
      <View style={styles.actions}>
        {spans.length < MAX_SPANS_PER_DAY && (
          <Button
            variant="text"
            icon={IconPlus}
            label={words.addSpan}
            onPress={() => setTyped([...typed, { from: '', to: '' }])}
          />
        )}
        <Button size="large" label={words.setForDay(words.days[day])} onPress={() => setFor([day])} />
        <Button variant="secondary" label={words.setForAll} onPress={() => setFor([day, ...openDays])} />
        {openDays.includes(day) && (
          <Button
            variant="dangerText"
            label={words.closeDay(words.days[day])}
            onPress={() => onChange({ ...hours, [day]: [] })}
          />
        )}
      </View>
    </>
  );
}

/** Each time is read as following the one before it, so that "9" to "2" and "3" to "7" make a working day. */
function parseSpans(typed: HoursSpan[], language: Language): Record<keyof HoursSpan, string | null>[] {
  let previous: string | null = null;
  return typed.map((span) => {
    const from = parseTime(span.from, language, previous);
    previous = parseTime(span.to, language, from);
    return { from, to: previous };
  });
}

const styles = StyleSheet.create({
  spans: { maxWidth: '60%' },
  // Level with the fields, below their labels.
  remove: { marginTop: 30, marginRight: -space.md, marginLeft: -space.sm },
  actions: { gap: space.sm },
});
