import { z } from 'zod';
import { MAX_CLOSED_DATES, MAX_DELAY_MINUTES, MAX_SPANS_PER_DAY, WEEKDAYS } from '../limits.ts';
import { failsWith, nameField, timestamp } from './fields.ts';

const clockTime = z
  .string(failsWith('invalid_hours'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, failsWith('invalid_hours'));

export const hoursSpan = z.object({
  from: clockTime,
  to: clockTime.describe('At or before `from`, it is on the next day.'),
});
export type HoursSpan = z.infer<typeof hoursSpan>;

export const weeklyHours = z
  .partialRecord(z.enum(WEEKDAYS), z.array(hoursSpan).max(MAX_SPANS_PER_DAY, failsWith('invalid_hours')))
  .refine((hours) => Object.values(hours).flat().length > 0, failsWith('invalid_hours'));
export type WeeklyHours = z.infer<typeof weeklyHours>;

/** The zone's name as it should be stored, or null if there is no such zone. Letter case does not matter. */
export function timeZoneNamed(typed: string): string | null {
  const name = typed.trim();
  // Newer engines also take an offset such as "+02:00", which would miss the changes of the clocks.
  if (!/^[a-z]/i.test(name)) return null;
  try {
    const known = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
    // Engines turn some current names into former ones, such as Europe/Kyiv into Europe/Kiev.
    const isAlias = known.toLowerCase() !== name.toLowerCase();
    return isAlias && /^[A-Z]\w*(\/[A-Z][a-z][\w-]*)+$/.test(name) ? name : known;
  } catch {
    return null;
  }
}

const timeZone = z
  .string(failsWith('invalid_time_zone'))
  .overwrite((name) => timeZoneNamed(name) ?? '')
  .min(1, failsWith('invalid_time_zone'))
  .describe('An IANA name, in any letter case.');

const closedDates = z
  .array(z.iso.date(failsWith('invalid_closed_dates')), failsWith('invalid_closed_dates'))
  .overwrite((dates) => [...new Set(dates)].sort())
  .max(MAX_CLOSED_DATES, failsWith('invalid_closed_dates'));

const delayMinutes = z
  .int(failsWith('invalid_delay'))
  .min(1, failsWith('invalid_delay'))
  .max(MAX_DELAY_MINUTES, failsWith('invalid_delay'))
  .nullable();

export const companySettings = z.object({
  timeZone,
  hours: weeklyHours.nullable().describe('Null for always open. A missing day is closed.'),
  closedDates: closedDates.describe('Local dates on which no span begins.'),
  remindAfterMinutes: delayMinutes.describe('In working time. Null for never.'),
  escalateAfterMinutes: delayMinutes.describe('The same, and more than remindAfterMinutes.'),
  newClients: z.enum(['head', 'rotate']),
});
export type CompanySettings = z.infer<typeof companySettings>;

export const company = companySettings.extend({ id: z.string(), name: z.string(), createdAt: timestamp });
export type Company = z.infer<typeof company>;

const name = nameField(2, 80, 'invalid_company_name');

export const newCompany = z.object({ name, timeZone: timeZone.optional() });
export type NewCompany = z.infer<typeof newCompany>;

export const companyChange = companySettings.extend({ name }).partial();
export type CompanyChange = z.infer<typeof companyChange>;

export function delaysAreInOrder({
  remindAfterMinutes: remind,
  escalateAfterMinutes: escalate,
}: Pick<CompanySettings, 'remindAfterMinutes' | 'escalateAfterMinutes'>): boolean {
  return remind === null || escalate === null || escalate > remind;
}

const timeZonePlace = z.object({
  name: z.string(),
  aliases: z.array(z.string()).describe('Every IANA name for the same clock in this country.'),
  country: z.string(),
  cities: z.array(z.string()).describe('The largest, in English.'),
});
export type TimeZonePlace = z.infer<typeof timeZonePlace>;

export const timeZoneList = z.object({ items: z.array(z.string()), places: z.array(timeZonePlace) });
