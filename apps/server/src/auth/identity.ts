import type { Company, Role, User } from '@sales-chat/core';
import type { FastifyRequest } from 'fastify';
import { type Nullable, sql } from 'kysely';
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

interface SignedIn extends Nullable<CompanyRecord> {
  session_id: string;
  user_id: string;
  last_used_at: Date;
  email: string;
  display_name: string;
  notifications_on: boolean;
  language: User['language'] | null;
  role: Role | null;
  away: boolean | null;
}

/** One for each sign-in. Read on every request, so that a deactivation or a role change takes effect at once. */
export async function findIdentities(
  db: Database,
  column: 's.token_hash' | 's.id' | 's.user_id' | 'm.company_id',
  value: string,
): Promise<Identity[]> {
  // Plain SQL, as the query builder would add its own time to every request.
  const { rows: sessions } = await sql<SignedIn>`
    select c.*, s.id as session_id, s.user_id, s.last_used_at,
      u.email, u.display_name, u.notifications_on, u.language, m.role, m.away
    from sessions s
    join users u on u.id = s.user_id
    left join members m on m.user_id = u.id and m.status = 'active'
    left join companies c on c.id = m.company_id
    where ${sql.raw(column)} = ${value}`.execute(db);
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
