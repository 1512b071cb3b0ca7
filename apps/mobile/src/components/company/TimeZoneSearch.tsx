import { timeZoneNamed, type TimeZonePlace } from '@sales-chat/core';
import { useState, type ReactElement } from 'react';
import { VERBATIM } from '@/components/forms/Form';
import { TextField } from '@/components/forms/TextField';
import { Row, RowGroup } from '@/components/shared/Row';
import { ErrorView } from '@/components/ui';
import { useStrings } from '@/i18n';
import { companyStrings } from '@/i18n/strings/company';
import { phoneTimeZone, useTimeZones } from '@/stores/session/profile';
import { foldText } from '@/utils/foldText';

const MOST_SHOWN = 8;

export const zoneLabel = (zone: string): string => zone.replaceAll('_', ' ');

/** A whole name wins over a part of one, so that "India" is not lost among the zones of Indiana. */
function findZones(typed: string, places: TimeZonePlace[]): TimeZonePlace[] {
  const wanted = foldText(typed);
  const namesOf = ({ aliases, country, cities }: TimeZonePlace): string[] =>
    [...aliases, country, ...cities].map(foldText);
  const whole = places.filter((place) => namesOf(place).includes(wanted));
  return whole.length > 0
    ? whole
    : places.filter((place) => namesOf(place).some((name) => name.includes(wanted)));
}

/** An old phone may know a zone only by a former name, such as Europe/Kiev. */
const nameKnownHere = ({ name, aliases }: TimeZonePlace): string =>
  [name, ...aliases].find(timeZoneNamed) ?? name;

interface TimeZoneSearchProps {
  value: string;
  onPick: (zone: string) => void;
}

export function TimeZoneSearch({ value, onPick }: TimeZoneSearchProps): ReactElement {
  const words = useStrings(companyStrings);
  const { data: places, error, refetch } = useTimeZones();
  const [typed, setTyped] = useState('');
  const [own] = useState(phoneTimeZone);
  const isSearching = typed.trim() !== '';
  const found: TimeZonePlace[] = isSearching
    ? findZones(typed, places ?? [])
    : [...new Set([value, own, 'UTC'])].map((name) => ({ name, aliases: [], country: '', cities: [] }));

  return (
    <>
      <TextField
        {...VERBATIM}
        label={words.findZone}
        value={typed}
        onChangeText={setTyped}
        error={places && found.length === 0 ? words.noZone : undefined}
      />
      <RowGroup footer={found.length > MOST_SHOWN || !isSearching ? words.moreZones : undefined}>
        {found.slice(0, MOST_SHOWN).map((place) => (
          <Row
            key={place.name}
            label={zoneLabel(place.name)}
            sublabel={place.name === own ? words.phoneZone : place.cities.join(', ')}
            selected={place.name === value}
            onPress={() => onPick(nameKnownHere(place))}
          />
        ))}
      </RowGroup>
      {error && <ErrorView error={error} onRetry={() => void refetch()} />}
    </>
  );
}
