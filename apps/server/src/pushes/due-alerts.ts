import { holdersOf, isAmong, SUMMARY_TAG } from '@sales-chat/core';
import { sumBy, uniq, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { readWaitGroups } from '../alerts/held-waits.ts';
import { toCompany } from '../auth/identity.ts';
import { readConversations } from '../conversations/queries.ts';
import { toRow } from '../conversations/serializers.ts';
import { NOBODY, readWaitingCounts } from '../conversations/waiting-counts.ts';
import type { Database } from '../database/connect.ts';
import { anyOf, isId } from '../database/queries.ts';
import type { DeviceAlertRecord } from '../database/schema.ts';
import type { DueAlert } from './plan.ts';

type Owner = Pick<DueAlert, 'person' | 'isSignedIn'>;

const ownerKey = ({ company_id, user_id, token_hash }: DeviceAlertRecord): string =>
  company_id + user_id + token_hash;

/** Whose phones these are, by `ownerKey`. */
async function readOwners(db: Database, alerts: DeviceAlertRecord[]): Promise<Map<string, Owner>> {
  const { rows } = await sql<DeviceAlertRecord & Owner>`
    select d.*,
      exists (select from sessions where push_token_hash = d.token_hash and user_id = d.user_id) as "isSignedIn",
      json_build_object('userId', u.id, 'role', m.role, 'away', m.away is true,
        'language', coalesce(u.language, 'en'), 'notificationsOn', u.notifications_on) as person
    from device_alerts d
    join users u on u.id = d.user_id
    left join members m on m.company_id = d.company_id and m.user_id = d.user_id and m.status = 'active'
    where d.id = ${anyOf(uniqBy(alerts, ownerKey).map(({ id }) => id))}`.execute(db);
  return new Map(rows.map((row) => [ownerKey(row), { person: row.person, isSignedIn: row.isSignedIn }]));
}

/** Reads the present state for these rows. */
export async function readDueAlerts(db: Database, alerts: DeviceAlertRecord[]): Promise<DueAlert[]> {
  const owners = await readOwners(db, alerts);
  const conversations = await readConversations(db, uniq(alerts.map(({ tag }) => tag)).filter(isId));
  const rows = new Map(
    conversations.map((full) => [full.record.id, { ...toRow(full), reminded: full.record.reminded }]),
  );
  const companyIds = anyOf(uniq(alerts.map((alert) => alert.company_id)));
  const companies = await db.selectFrom('companies').selectAll().where('id', '=', companyIds).execute();

  const due: DueAlert[] = [];
  for (const record of companies) {
    const own = alerts.flatMap((alert) => {
      const owner = alert.company_id === record.id && owners.get(ownerKey(alert));
      return owner ? { ...owner, alert, row: rows.get(alert.tag) } : [];
    });
    const counts = await readWaitingCounts(db, record.id);
    // The waits are slow to read, and the counts mostly show that a summary in the tray can stay.
    const needsWaits = own.some(
      ({ alert: { tag, reason }, person }) =>
        tag === SUMMARY_TAG && (reason || heldAtLeast({ person, counts }) === 0),
    );
    const waits = needsWaits ? await readWaitGroups(db, record.id) : null;
    const company = toCompany(record);
    due.push(...own.map((one) => ({ ...one, company, counts, waits })));
  }
  return due;
}

/** The counts are by assignee, so this leaves out what a head holds for someone who is away or overdue. */
export function heldAtLeast({ person, counts }: Pick<DueAlert, 'person' | 'counts'>): number {
  const held = counts.filter(({ holder }) =>
    isAmong(holdersOf({ assignedTo: holder === NOBODY ? null : holder, assigneeAway: false }), person),
  );
  return sumBy(held, ({ waiting }) => waiting);
}
