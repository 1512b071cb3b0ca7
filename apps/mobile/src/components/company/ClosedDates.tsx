import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconX from '@tabler/icons-react-native/IconX';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/shared/Row';
import { Button, ErrorText, Pill } from '@/components/ui';
import type { CompanyForm } from './useCompanyForm';
import { describeProblem, useStrings } from '@/i18n';
import { companyStrings } from '@/i18n/strings/company';
import { space } from '@/theme';
import { CalendarSheet, useDateWording } from './CalendarSheet';

export function ClosedDates({ form: { values, change, problems } }: { form: CompanyForm }): ReactElement {
  const words = useStrings(companyStrings);
  const wordDate = useDateWording();
  const [isAdding, setAdding] = useState(false);
  const dates = values.closedDates;
  const toggle = (date: string): void =>
    change({
      closedDates: dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date].sort(),
    });

  return (
    <>
      <RowGroup title={words.closedDates} footer={words.closedDatesHelp}>
        {dates.length > 0 && (
          <View style={styles.dates}>
            {dates.map((date) => (
              <Pill
                key={date}
                role="button"
                label={wordDate(date)}
                aria-label={words.removeDate(wordDate(date))}
                selected={false}
                trailingIcon={IconX}
                onPress={() => toggle(date)}
              />
            ))}
            <ErrorText message={problems.closedDates && describeProblem(problems.closedDates)} />
          </View>
        )}
        <Button
          variant="text"
          size="small"
          icon={IconPlus}
          label={words.addDates}
          onPress={() => setAdding(true)}
        />
      </RowGroup>
      {isAdding && (
        <CalendarSheet
          title={words.closedDates}
          dates={dates}
          onToggle={toggle}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, padding: space.sm },
});
