import type { Company, Role, User } from '@sales-chat/core';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { Refusal } from '../common/errors.ts';
import type { Database } from '../database/connect.ts';
import type { CompanyRecord } from '../database/schema.ts';

export interface Profile {
  user: User;
  company: Company | null;
}

export interface Identity extends Profile {
  sessionId: string;
  lastUsedAt: Date;
}

/** An active member, acting within their company. */
export interface Actor {
  userId: string;
  companyId: string;
  role: Role;
  displayName: string;
  /** The sign-in that the request came from. */
  sessionId?: string;
}

/** One for each sign-in. Read on every request, so that a deactivation or a role change takes effect at once. */
export async function findIdentities(
  db: Database,
  column: 's.token_hash' | 's.id' | 's.user_id' | 'm.company_id',
  value: string,
): Promise<Identity[]> {
  const sessions = await db
    .selectFrom('sessions as s')
    .innerJoin('users as u', 'u.id', 's.user_id')
    .leftJoin('members as m', (join) =>
      join.onRef('m.user_id', '=', 'u.id').on('m.status', '=', sql.lit('active')),
    )
    .leftJoin('companies as c', 'c.id', 'm.company_id')
    .selectAll('c')
    .select(['s.id as session_id', 's.user_id', 's.last_used_at', 'm.role', 'm.away'])
    .select(['u.email', 'u.display_name', 'u.notifications_on', 'u.language'])
    .where(column, '=', value)
    .execute();
  return sessions.map((found) => ({
    sessionId: found.session_id,
    lastUsedAt: found.last_used_at,
    user: {
      userId: found.user_id,
      email: found.email,
      displayName: found.display_name,
      role: found.role,
      notificationsOn: found.notifications_on,
      away: found.away ?? false,
      language: found.language ?? 'en',
    },
    company: found.id ? toCompany(found as CompanyRecord) : null,
  }));
}

export function memberOf({ user, company, sessionId }: Identity): Actor {
  if (!company || !user.role) throw new Refusal('no_company');
  return {
    userId: user.userId,
    companyId: company.id,
    role: user.role,
    displayName: user.displayName,
    sessionId,
  };
}

export function headOf(profile: Identity): Actor {
  const actor = memberOf(profile);
  if (actor.role !== 'head') throw new Refusal('head_only');
  return actor;
}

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

/** A route option that refuses a manager before the input is looked at. */
export const headOnly = {
  preParsing: async (request: FastifyRequest): Promise<void> => void headOf(request.identity),
};
