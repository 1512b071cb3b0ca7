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

const delayMinutes = z.int().min(1).max(MAX_DELAY_MINUTES).nullable();

export const companySettings = z.object({
  timeZone: z.string().describe('An IANA name.'),
  hours: weeklyHours.nullable().describe('Null for always open. A missing day is closed.'),
  closedDates: z.array(z.iso.date()).max(MAX_CLOSED_DATES).describe('Local dates on which no span begins.'),
  remindAfterMinutes: delayMinutes.describe('In working time. Null for never.'),
  escalateAfterMinutes: delayMinutes.describe('The same, and more than remindAfterMinutes.'),
  newClients: z.enum(['head', 'rotate']),
});
export type CompanySettings = z.infer<typeof companySettings>;

export const company = companySettings.extend({ id: z.string(), name: z.string(), createdAt: timestamp });
export type Company = z.infer<typeof company>;

export const newCompany = z.object({ name: nameField(2, 80, 'invalid_company_name') });
