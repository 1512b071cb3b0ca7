import {
  companyChange,
  delaysAreInOrder,
  type Company,
  type CompanyChange,
  type ErrorCode,
  WEEKDAYS,
} from '@sales-chat/core';
import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';
import { problemCode } from '@/i18n';
import { phoneTimeZone, saveCompany } from '@/stores/session/profile';
import { vibrate } from '@/utils/vibrate';

type Settings = Required<CompanyChange>;
export type SettingName = keyof Settings;
type Delay = 'remindAfterMinutes' | 'escalateAfterMinutes';

/** The settings as they are edited, with the delays as typed. */
type Values = Omit<Settings, Delay> & Record<Delay, string>;
type Problems = Partial<Record<SettingName, ErrorCode>>;

export const OFFICE_SPAN = { from: '09:00', to: '18:00' };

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
    remindAfterMinutes: String(company.remindAfterMinutes ?? ''),
    escalateAfterMinutes: String(company.escalateAfterMinutes ?? ''),
  };
}

/** Empty means never. "1,440" is taken with its separator, and anything else but digits is NaN. */
function toMinutes(typed: string): number | null {
  const text = typed.trim().replace(/^1[,. ](?=\d{3}$)/, '1');
  if (text === '') return null;
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

function toSettings(values: Values): Settings {
  return {
    ...values,
    remindAfterMinutes: toMinutes(values.remindAfterMinutes),
    escalateAfterMinutes: toMinutes(values.escalateAfterMinutes),
  };
}

/** Only what differs is sent, so that another head's change to the rest stands. */
function differences(wanted: CompanyChange, saved: CompanyChange): CompanyChange {
  return Object.fromEntries(
    Object.entries(wanted).filter(([name, value]) => !isEqual(value, saved[name as SettingName])),
  );
}

function problemsOf(change: CompanyChange, wanted: Settings): Problems {
  const issues = companyChange.safeParse(change).error?.issues ?? [];
  if (issues.length === 0 && !delaysAreInOrder(wanted))
    return { escalateAfterMinutes: 'delays_out_of_order' };
  return Object.fromEntries(issues.map((issue) => [issue.path[0], problemCode(issue) ?? 'bad_request']));
}

/** Monday to Friday. A company that is still on UTC has never chosen a zone, so it gets the phone's. */
function firstHours({ timeZone }: Pick<Company, 'timeZone'>): Partial<Values> {
  const hours = Object.fromEntries(WEEKDAYS.map((day, index) => [day, index < 5 ? [OFFICE_SPAN] : []]));
  return { hours, timeZone: timeZone === 'UTC' ? phoneTimeZone() : timeZone };
}

/** Keeps only what was edited, so that the other fields follow another head's changes. */
export function useCompanyForm(company: Company, { setHours = false }): CompanyForm {
  const [edits, setEdits] = useState<Partial<Values>>(() =>
    setHours && !company.hours ? firstHours(company) : {},
  );
  const [previousHours, setPreviousHours] = useState<Values['hours']>(null);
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
      if (!isAlwaysOpen) return change(previousHours ? { hours: previousHours } : firstHours(values));
      setPreviousHours(values.hours);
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
