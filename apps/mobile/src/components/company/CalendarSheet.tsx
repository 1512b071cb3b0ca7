import { WEEKDAYS } from '@sales-chat/core';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/shared/Sheet';
import { Button, IconButton, Text } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { companyStrings } from '@/i18n/strings/company';
import { space, TOUCH_TARGET } from '@/theme';
import { Choice, ChoiceGrid, shareOf } from './ChoiceGrid';

export function useDateWording(): (date: string) => string {
  const { longDate } = useStrings(companyStrings);
  const language = useLanguage();
  return (date) => dayjs(date).locale(language).format(longDate);
}

interface CalendarSheetProps {
  title: string;
  /** A date in the month to open on. Today by default. */
  startAt?: string;
  dates: string[];
  onToggle: (date: string) => void;
  onClose: () => void;
}

export function CalendarSheet({
  title,
  startAt,
  dates,
  onToggle,
  onClose,
}: CalendarSheetProps): ReactElement {
  const words = useStrings(companyStrings);
  const wordDate = useDateWording();
  const language = useLanguage();
  const [month, setMonth] = useState(() => dayjs(startAt).startOf('month'));
  const daysBefore = (month.day() + 6) % 7;
  const column = { width: shareOf(WEEKDAYS.length) };

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.calendar}>
        <View style={styles.months}>
          <IconButton
            glyph={IconChevronLeft}
            label={words.previousMonth}
            onPress={() => setMonth(month.add(-1, 'month'))}
          />
          <Text aria-live="polite" variant="name" color="title">
            {month.locale(language).format('MMMM YYYY')}
          </Text>
          <IconButton
            glyph={IconChevronRight}
            label={words.nextMonth}
            onPress={() => setMonth(month.add(1, 'month'))}
          />
        </View>
        <View aria-hidden style={styles.weekdays}>
          {WEEKDAYS.map((day) => (
            <View key={day} style={column}>
              <Text variant="caption" color="secondary" align="center">
                {words.days[day].slice(0, 3)}
              </Text>
            </View>
          ))}
        </View>
        <View style={styles.weeks}>
          <ChoiceGrid>
            {WEEKDAYS.slice(0, daysBefore).map((day) => (
              <View key={day} style={column} />
            ))}
            {Array.from({ length: month.daysInMonth() }, (_, index) => {
              const date = month.date(index + 1).format('YYYY-MM-DD');
              return (
                <Choice
                  key={date}
                  role="checkbox"
                  columns={WEEKDAYS.length}
                  label={String(index + 1)}
                  name={wordDate(date)}
                  selected={dates.includes(date)}
                  onPress={() => onToggle(date)}
                />
              );
            })}
          </ChoiceGrid>
        </View>
      </View>
      <Button size="large" label={words.done} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Into the gutter, so that seven days are each wide enough for a thumb on a small phone.
  calendar: { gap: space.xs, marginHorizontal: -10 },
  months: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  weekdays: { flexDirection: 'row' },
  // As high as the longest month, so that the arrows stay under the finger.
  weeks: { minHeight: 6 * TOUCH_TARGET },
});
