import type { Role } from '@sales-chat/core';
import type { Insertable } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Database } from '../database/connect.ts';
import { anyOf } from '../database/queries.ts';
import type { DeviceAlertRecord, Schema } from '../database/schema.ts';

type DeviceColumns = 'company_id' | 'user_id' | 'session_id' | 'token_hash' | 'token_sealed' | 'platform';

/** A phone that pushes go to. */
export type Device = Pick<DeviceAlertRecord, DeviceColumns> & { role: Role };
export type NewDeviceAlert = Insertable<Schema['device_alerts']>;

/** The phones of active members who have notifications on, by company or by sign-in. */
export function readDevices(db: Database, by: 'm.company_id' | 's.id', ids: string[]): Promise<Device[]> {
  return db
    .selectFrom('members as m')
    .innerJoin('users as u', 'u.id', 'm.user_id')
    .innerJoin('sessions as s', 's.user_id', 'm.user_id')
    .select(['m.company_id', 'm.user_id', 'm.role', 's.id as session_id', 's.push_platform as platform'])
    .select(['s.push_token_hash as token_hash', 's.push_token_sealed as token_sealed'])
    .where(by, '=', anyOf(ids))
    .where('m.status', '=', 'active')
    .where('u.notifications_on', 'is', true)
    .where('s.push_token_hash', 'is not', null)
    .$castTo<Device>()
    .execute();
}

export function placeOn(device: Pick<Device, DeviceColumns>, tag: string): NewDeviceAlert {
  const { company_id, user_id, session_id, token_hash, token_sealed, platform } = device;
  return { id: newId(), tag, company_id, user_id, session_id, token_hash, token_sealed, platform };
}
