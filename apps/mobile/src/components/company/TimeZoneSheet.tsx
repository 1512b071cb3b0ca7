import { timeZoneNamed } from '@sales-chat/core';
import { useState, type ReactElement } from 'react';
import { VERBATIM } from '@/components/forms/Form';
import { TextField } from '@/components/forms/TextField';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { ErrorView, Text } from '@/components/ui';
import { describeProblem, useStrings } from '@/i18n';
import { companyStrings } from '@/i18n/strings/company';
import { phoneTimeZone, useTimeZones } from '@/stores/session/profile';
import { foldText } from '@/utils/foldText';

const MOST_SHOWN = 8;

export const zoneLabel = (zone: string): string => zone.replaceAll('_', ' ');

/** The server lists some zones under a former name, so what was typed is also tried as a name of its own. */
function findZones(typed: string, zones: string[]): string[] {
  const wanted = foldText(typed);
  const listed = zones.filter((zone) => foldText(zone).includes(wanted));
  if (listed.length > 0) return listed;
  const city = typed
    .trim()
    .toLowerCase()
    .replace(/\s+/g, '_')
    .replace(/(^|[_/])[a-z]/g, (start) => start.toUpperCase());
  const regions = new Set(zones.map((zone) => zone.slice(0, zone.indexOf('/') + 1)));
  return [...new Set(['', ...regions].flatMap((region) => timeZoneNamed(region + city) ?? []))];
}

interface TimeZoneSheetProps {
  value: string;
  onPick: (zone: string) => void;
  onClose: () => void;
}

export function TimeZoneSheet({ value, onPick, onClose }: TimeZoneSheetProps): ReactElement {
  const words = useStrings(companyStrings);
  const { data: zones, error, refetch } = useTimeZones();
  const [typed, setTyped] = useState('');
  const [own] = useState(phoneTimeZone);
  const found = typed.trim() ? findZones(typed, zones ?? []) : [...new Set([value, own, 'UTC'])];

  return (
    <Sheet title={words.timeZone} onClose={onClose}>
      <TextField {...VERBATIM} inSheet label={words.findZone} value={typed} onChangeText={setTyped} />
      {found.length > 0 && (
        <RowGroup footer={found.length > MOST_SHOWN || !typed.trim() ? words.moreZones : undefined}>
          {found.slice(0, MOST_SHOWN).map((zone) => (
            <Row
              key={zone}
              label={zoneLabel(zone)}
              sublabel={zone === own ? words.phoneZone : undefined}
              selected={zone === value}
              onPress={() => {
                onPick(zone);
                onClose();
              }}
            />
          ))}
        </RowGroup>
      )}
      {zones && found.length === 0 && (
        <Text variant="help" color="secondary">
          {words.noZone}
        </Text>
      )}
      {error && <ErrorView message={describeProblem(error)} onRetry={() => void refetch()} />}
    </Sheet>
  );
}
