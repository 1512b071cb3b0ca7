import { type Company, type ConversationRow, MINUTE, SECOND, type User } from '@sales-chat/core';
import { SUMMARY_TAG } from '@sales-chat/core';
import { sql } from 'kysely';
import { readWaitGroups, type WaitGroup } from '../alerts/held-waits.ts';
import { toCompany } from '../auth/identity.ts';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import { readConversations } from '../conversations/queries.ts';
import { toRow } from '../conversations/serializers.ts';
import { type HolderCount, readWaitingCounts } from '../conversations/waiting-counts.ts';
import { anyOf, isId } from '../database/queries.ts';
import type { DeviceAlertRecord } from '../database/schema.ts';

/** The waits before a push that Apple's or Google's service failed is tried again. */
export const RETRY_DELAYS_MS = [2 * SECOND, 10 * SECOND, MINUTE, 5 * MINUTE, 15 * MINUTE];

/** A queued place in a tray, with the present state of all that decides what it is sent. */
export interface DueAlert {
  place: DeviceAlertRecord;
  /** With no role once they have been deactivated. */
  person: Pick<User, 'userId' | 'role' | 'away' | 'language' | 'notificationsOn'>;
  /** False after a sign-out, or once someone else has signed in on the phone. */
  isSignedIn: boolean;
  /** Missing for the summary, the test alert and an erased client. */
  row: ConversationRow | undefined;
  company: Company;
  counts: HolderCount[];
  /** Read only where a summary is due. */
  waits: WaitGroup[];
}

/** A retry that is further off than any delay shows that the clock has stepped back. */
export function isDue(now: Date): ReturnType<typeof sql<boolean>> {
  const latest = plus(now, Math.max(...RETRY_DELAYS_MS) + MINUTE);
  return sql<boolean>`queued_at is not null and (retry_at is null or retry_at <= ${now} or retry_at > ${latest})`;
}

/** Companies take turns, so that none waits behind another's backlog. Within one, alerts go before clears. */
export async function readDueAlerts(
  context: Context,
  limit: number,
  stillBursting: string[],
): Promise<DueAlert[]> {
  const { db } = context;
  const { rows } = await sql<DeviceAlertRecord & { person: DueAlert['person']; is_signed_in: boolean }>`
    select d.*,
      exists (select from sessions where push_token_hash = d.token_hash and user_id = d.user_id) as is_signed_in,
      json_build_object('userId', u.id, 'role', m.role, 'away', m.away is true,
        'language', coalesce(u.language, 'en'), 'notificationsOn', u.notifications_on) as person
    from (
      select id, row_number() over (partition by company_id order by reason is null, queued_at) as turn
      from device_alerts where ${isDue(context.now())} and (burst is null or not token_hash = ${anyOf(stillBursting)})
      order by turn limit ${sql.lit(limit)}
    ) due
    join device_alerts d using (id)
    join users u on u.id = d.user_id
    left join members m on m.company_id = d.company_id and m.user_id = d.user_id and m.status = 'active'
    order by turn`.execute(db);
  if (rows.length === 0) return [];

  const conversations = await readConversations(db, [...new Set(rows.map(({ tag }) => tag).filter(isId))]);
  const rowsById = new Map(
    conversations.map((conversation) => [conversation.record.id, toRow(conversation)]),
  );
  const companyIds = [...new Set(rows.map(({ company_id }) => company_id))];
  const due: DueAlert[] = [];
  for (const record of await db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', anyOf(companyIds))
    .execute()) {
    const own = rows.filter(({ company_id }) => company_id === record.id);
    const shared = {
      company: toCompany(record),
      counts: await readWaitingCounts(db, record.id),
      waits: own.some(({ tag }) => tag === SUMMARY_TAG) ? await readWaitGroups(db, record.id) : [],
    };
    for (const { person, is_signed_in: isSignedIn, ...place } of own) {
      due.push({ place, person, isSignedIn, row: rowsById.get(place.tag), ...shared });
    }
  }
  return due;
}
