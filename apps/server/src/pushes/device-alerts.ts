import { type AlertText, MINUTE, type Role, SECOND } from '@sales-chat/core';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { hashToken } from '../common/vault.ts';
import type { Database } from '../database/connect.ts';
import { anyOf } from '../database/queries.ts';
import type { DeviceAlertRecord } from '../database/schema.ts';
import { DueWork } from '../work/due-work.ts';
import { RELAY_TIMEOUT_MS } from './relay.ts';

/** The waits before a push that Apple's or Google's service failed is tried again. */
export const RETRY_DELAYS_MS = [2 * SECOND, 10 * SECOND, MINUTE, 5 * MINUTE, 15 * MINUTE];

/** A row that is due is looked at again: its phone is sent whatever the present state calls for. */
export const deviceAlerts = new DueWork({
  name: 'Sending pushes',
  table: 'device_alerts',
  dueColumn: 'due_at',
  pollMs: 2 * SECOND,
  leaseMs: RELAY_TIMEOUT_MS + 4 * SECOND,
  longestWaitMs: Math.max(...RETRY_DELAYS_MS),
  isLeased: sql`is_claimed`,
});

export const NOTHING_DUE = { due_at: null, is_claimed: false, tries: 0, reason: null, burst_began_at: null };

type Phone = Pick<DeviceAlertRecord, 'company_id' | 'user_id' | 'token_hash' | 'token_sealed' | 'platform'>;
export type MembersPhone = Phone & { role: Role };

/** The phones of active members who have notifications on, by company or by sign-in. */
export function readPhones(
  db: Database,
  by: 'm.company_id' | 's.id',
  ids: string[],
): Promise<MembersPhone[]> {
  return db
    .selectFrom('members as m')
    .innerJoin('users as u', 'u.id', 'm.user_id')
    .innerJoin('sessions as s', 's.user_id', 'm.user_id')
    .select(['m.company_id', 'm.user_id', 'm.role', 's.push_platform as platform'])
    .select(['s.push_token_hash as token_hash', 's.push_token_sealed as token_sealed'])
    .where(by, '=', anyOf(ids))
    .where('m.status', '=', 'active')
    .where('u.notifications_on', 'is', true)
    .where('s.push_token_hash', 'is not', null)
    .$castTo<MembersPhone>()
    .execute();
}

export function newDeviceAlert(
  { company_id, user_id, token_hash, token_sealed, platform }: Phone,
  tag: string,
  columns: Partial<DeviceAlertRecord> = {},
): DeviceAlertRecord {
  const phone = { company_id, user_id, token_hash, token_sealed, platform };
  return { id: newId(), tag, ...phone, ...NOTHING_DUE, shown_reason: null, shown_digest: null, ...columns };
}

export const digestOf = (tag: string, { title, body }: AlertText): string =>
  [title, body].map((words) => hashToken(tag + words).slice(0, 12)).join('');
