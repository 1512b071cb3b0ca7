import { type HoursSpan, WEEKDAYS } from '@sales-chat/core';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactElement } from 'react';
import { Row, RowGroup } from '@/components/shared/Row';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { Button, ErrorText } from '@/components/ui';
import { OFFICE_SPAN, toggleDay } from './dayGroups';
import type { CompanyForm } from './useCompanyForm';
import { useStrings } from '@/i18n';
import { companyStrings } from '@/i18n/strings/company';
import { DayGroupEditor } from './DayGroupEditor';
import { TimeZoneSheet, zoneLabel } from './TimeZoneSheet';

export function HoursSection({ form }: { form: CompanyForm }): ReactElement {
  const words = useStrings(companyStrings);
  const [isPickingZone, setPickingZone] = useState(false);
  const { values, change, problems } = form;
  const groups = values.hours ?? [];

  function changeSpans(index: number, spans: HoursSpan[]): void {
    const changed = groups.map((group, position) => (position === index ? { ...group, spans } : group));
    change({ hours: changed.filter((group) => group.spans.length > 0) });
  }

  return (
    <>
      <RowGroup title={words.hours} footer={words.hoursHelp}>
        <Row
          label={words.timeZone}
          sublabel={zoneLabel(values.timeZone)}
          onPress={() => setPickingZone(true)}
        />
        <SwitchRow label={words.alwaysOpen} value={!values.hours} onChange={form.setAlwaysOpen}>
          <ErrorText message={problems.hours && words.noOpenDay} />
        </SwitchRow>
        {groups.map((group, index) => (
          <DayGroupEditor
            key={index}
            group={group}
            isRemovable={groups.length > 1}
            onToggleDay={(day) => change({ hours: toggleDay(groups, index, day) })}
            onChangeSpans={(spans) => changeSpans(index, spans)}
          />
        ))}
        {values.hours && groups.length < WEEKDAYS.length && (
          <Button
            variant="text"
            size="small"
            icon={IconPlus}
            label={words.addDays}
            onPress={() => change({ hours: [...groups, { days: [], spans: [OFFICE_SPAN] }] })}
          />
        )}
      </RowGroup>
      {isPickingZone && (
        <TimeZoneSheet
          value={values.timeZone}
          onPick={(timeZone) => change({ timeZone })}
          onClose={() => setPickingZone(false)}
        />
      )}
    </>
  );
}
