import type { Company } from '@sales-chat/core';
import type { CompanyRecord } from '../database/schema.ts';

export function toCompany(record: CompanyRecord): Company {
  return {
    id: record.id,
    name: record.name,
    createdAt: record.created_at.toISOString(),
    timeZone: record.time_zone,
    hours: record.hours,
    closedDates: record.closed_dates,
    remindAfterMinutes: record.remind_after_minutes,
    escalateAfterMinutes: record.escalate_after_minutes,
    newClients: record.new_clients,
  };
}
