import {
  companyChange,
  delaysAreInOrder,
  type Company,
  type CompanyChange,
  type ErrorCode,
} from '@sales-chat/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { problemCode } from '@/i18n';
import { phoneTimeZone, saveCompany } from '@/stores/session/profile';
import { vibrate } from '@/utils/vibrate';
import { OFFICE_HOURS, toDayGroups, toWeeklyHours, type DayGroup } from './dayGroups';

/** The settings as they are edited: hours by groups of days, and delays as typed. */
interface Values extends Pick<Company, 'name' | 'timeZone' | 'closedDates' | 'newClients'> {
  hours: DayGroup[] | null;
  remindAfterMinutes: string;
  escalateAfterMinutes: string;
}

type Problems = Partial<Record<keyof Values, ErrorCode>>;

export interface CompanyForm {
  values: Values;
  change: (values: Partial<Values>) => void;
  setAlwaysOpen: (isAlwaysOpen: boolean) => void;
  /** Empty until Save is first tried. */
  problems: Problems;
  isChanged: boolean;
  isSaving: boolean;
  isSaved: boolean;
  error: Error | null;
  save: () => void;
}

function toValues(company: Company): Values {
  return {
    ...company,
    hours: company.hours && toDayGroups(company.hours),
    remindAfterMinutes: String(company.remindAfterMinutes ?? ''),
    escalateAfterMinutes: String(company.escalateAfterMinutes ?? ''),
  };
}

function toMinutes(typed: string): number | null {
  const text = typed.trim().replace(/^1[,. ](?=\d{3}$)/, '1');
  return text === '' ? null : /^\d+$/.test(text) ? Number(text) : NaN;
}

function toSettings(values: Values): Required<CompanyChange> {
  const { name, timeZone, closedDates, newClients } = values;
  return {
    name,
    timeZone,
    closedDates,
    newClients,
    hours: values.hours && toWeeklyHours(values.hours),
    remindAfterMinutes: toMinutes(values.remindAfterMinutes),
    escalateAfterMinutes: toMinutes(values.escalateAfterMinutes),
  };
}

/** Only what differs is sent, so that another head's change to the rest stands. */
function differences(wanted: CompanyChange, saved: CompanyChange): CompanyChange {
  const differs = ([field, value]: [string, unknown]): boolean =>
    Number.isNaN(value) || JSON.stringify(value) !== JSON.stringify(saved[field as keyof CompanyChange]);
  return Object.fromEntries(Object.entries(wanted).filter(differs));
}

function problemsOf(change: CompanyChange, wanted: Required<CompanyChange>): Problems {
  const issues = companyChange.safeParse(change).error?.issues ?? [];
  if (issues.length === 0 && !delaysAreInOrder(wanted))
    return { escalateAfterMinutes: 'delays_out_of_order' };
  return Object.fromEntries(issues.map((issue) => [issue.path[0], problemCode(issue) ?? 'bad_request']));
}

/** A company that is still on the default zone has never chosen one. */
function firstHours({ timeZone }: Pick<Company, 'timeZone'>): Partial<Values> {
  return { hours: OFFICE_HOURS, timeZone: timeZone === 'UTC' ? phoneTimeZone() : timeZone };
}

/** Edits lie over the saved settings until a save has gone through. */
export function useCompanyForm(company: Company, { setHours = false }): CompanyForm {
  const [edits, setEdits] = useState<Partial<Values>>(() =>
    setHours && !company.hours ? firstHours(company) : {},
  );
  const [shelvedHours, setShelvedHours] = useState<DayGroup[] | null>(null);
  const [wasTried, setTried] = useState(false);
  const { isPending, isSuccess, error, mutate } = useMutation({ mutationFn: saveCompany });

  const saved = toValues(company);
  const values = { ...saved, ...edits };
  const wanted = toSettings(values);
  const unsaved = differences(wanted, toSettings(saved));
  const problems = problemsOf(unsaved, wanted);
  const change = (more: Partial<Values>): void => setEdits((before) => ({ ...before, ...more }));

  return {
    values,
    change,
    setAlwaysOpen(isAlwaysOpen) {
      if (!isAlwaysOpen) return change(shelvedHours ? { hours: shelvedHours } : firstHours(values));
      setShelvedHours(values.hours);
      change({ hours: null });
    },
    problems: wasTried ? problems : {},
    isChanged: Object.keys(unsaved).length > 0,
    isSaving: isPending,
    isSaved: isSuccess,
    error,
    save() {
      setTried(true);
      if (Object.keys(problems).length > 0) vibrate('failed');
      else if (!isPending) mutate(unsaved);
    },
  };
}
