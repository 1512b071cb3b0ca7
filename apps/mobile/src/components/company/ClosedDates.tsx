import { MAX_CLOSED_DATES } from '@sales-chat/core';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconX from '@tabler/icons-react-native/IconX';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateField, FieldRow } from '@/components/forms/DateTimeFields';
import { RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { Button, ErrorText, Pill } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { companyStrings } from '@/i18n/strings/company';
import { formatFullDate, formatMonthDay } from '@/i18n/time';
import { parseDate } from '@/i18n/typedTime';
import { serverNow } from '@/stores/shared/clock';
import { space } from '@/theme';

interface ClosedDatesProps {
  dates: string[];
  onChange: (dates: string[]) => void;
}

export function ClosedDates({ dates, onChange }: ClosedDatesProps): ReactElement {
  const words = useStrings(companyStrings);
  const language = useLanguage();
  const [isAdding, setAdding] = useState(false);

  function finishAdding(withAdded: string[]): void {
    onChange(withAdded);
    setAdding(false);
  }

  return (
    <>
      <RowGroup title={words.labels.closedDates} footer={words.closedDatesHelp}>
        {dates.length > 0 && (
          <View style={styles.dates}>
            {dates.map((date) => (
              <Pill
                key={date}
                role="button"
                label={formatFullDate(date, language)}
                aria-label={words.removeDate(formatFullDate(date, language))}
                selected={false}
                trailingIcon={IconX}
                onPress={() => onChange(dates.filter((other) => other !== date))}
              />
            ))}
          </View>
        )}
        <Button variant="text" icon={IconPlus} label={words.addDates} onPress={() => setAdding(true)} />
      </RowGroup>
      <Sheet visible={isAdding} title={words.addDates} onClose={() => setAdding(false)}>
        <AddDatesForm dates={dates} onChange={finishAdding} />
      </Sheet>
    </>
  );
}

function AddDatesForm({ dates, onChange }: ClosedDatesProps): ReactElement {
  const words = useStrings(companyStrings);
  const language = useLanguage();
  const [today] = useState(serverNow);
  const [typedFirst, setTypedFirst] = useState('');
  const [typedLast, setTypedLast] = useState('');
  const [wasTried, setTried] = useState(false);
  const first = parseDate(typedFirst, language, today);
  const last = parseDate(typedLast, language, first ?? today);
  const hasLast = typedLast.trim() !== '';
  const length = first ? Math.min(dayjs(last ?? first).diff(first, 'day'), MAX_CLOSED_DATES) + 1 : 0;
  const added = Array.from({ length }, (_, days) => dayjs(first).add(days, 'day').format('YYYY-MM-DD'));
  const all = [...new Set([...dates, ...added])].sort();

  let problem: string | undefined;
  if (first && last && last < first) problem = words.datesOutOfOrder;
  if (all.length > MAX_CLOSED_DATES) problem = words.tooManyDates(MAX_CLOSED_DATES);

  function add(): void {
    if (!first || (hasLast && !last) || problem) setTried(true);
    else onChange(all);
  }

  return (
    <>
      <FieldRow>
        <DateField
          label={words.firstDate}
          placeholder={formatMonthDay('2027-12-25', language)}
          value={typedFirst}
          parsed={first}
          isChecked={wasTried}
          onChangeText={setTypedFirst}
        />
        <DateField
          label={words.lastDate}
          value={typedLast}
          parsed={last}
          isChecked={wasTried && hasLast}
          onChangeText={setTypedLast}
        />
      </FieldRow>
      <ErrorText message={wasTried ? problem : undefined} />
      <Button size="large" label={words.add} onPress={add} />
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, padding: space.sm },
});
