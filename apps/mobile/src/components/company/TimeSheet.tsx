import type { Language } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/shared/Sheet';
import { PillChoice } from '@/components/ui';
import { clockOf } from './dayGroups';
import { useLanguage, useStrings } from '@/i18n';
import { companyStrings } from '@/i18n/strings/company';
import { formatClock } from '@/i18n/time';
import { Choice, ChoiceGrid } from './ChoiceGrid';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const QUARTERS = ['00', '15', '30', '45'];

/** Words "18:00" as the language does. The date is any on which no clocks changed. */
export const wordClock = (clock: string, language: Language): string =>
  formatClock(`2001-01-10T${clock}`, language);

interface TimeSheetProps {
  title: string;
  value: string;
  onChange: (clock: string) => void;
  onClose: () => void;
}

/** A tap on the hour closes it, as most times are on the hour. */
export function TimeSheet({ title, value, onChange, onClose }: TimeSheetProps): ReactElement {
  const words = useStrings(companyStrings);
  const language = useLanguage();
  const [chosenHour, minutes] = [Number(value.slice(0, 2)), value.slice(3)];
  const options = [...new Set([...QUARTERS, minutes])].sort();
  return (
    <Sheet title={title} onClose={onClose}>
      <PillChoice
        label={words.minutes}
        options={options}
        names={Object.fromEntries(options.map((option) => [option, `:${option}`]))}
        value={minutes}
        onChange={(option) => onChange(clockOf(chosenHour, option))}
      />
      <ChoiceGrid label={words.hour}>
        {HOURS.map((hour) => (
          <Choice
            key={hour}
            role="radio"
            columns={3}
            label={wordClock(clockOf(hour, minutes), language)}
            selected={hour === chosenHour}
            onPress={() => {
              onChange(clockOf(hour, minutes));
              onClose();
            }}
          />
        ))}
      </ChoiceGrid>
    </Sheet>
  );
}
