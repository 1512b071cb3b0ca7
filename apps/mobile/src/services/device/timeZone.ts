import { timeZoneNamed } from '@sales-chat/core';
import { getCalendars } from 'expo-localization';

/** UTC if the phone has no zone, or only an offset. */
export function phoneTimeZone(): string {
  return timeZoneNamed(getCalendars()[0].timeZone ?? '') ?? 'UTC';
}
