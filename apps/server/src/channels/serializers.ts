import { type Channel, describeChannelFailure } from '@sales-chat/core';
import { toIso } from '../common/time.ts';
import type { Context } from '../context.ts';
import type { ChannelRecord } from '../database/schema.ts';
import { emit, headsRoom } from '../notices.ts';

/** All that a head's role may read: never the credential. */
export const SHOWN_COLUMNS = [
  'id',
  'company_id',
  'type',
  'account_ref',
  'display_name',
  'status',
  'failure',
  'business_ref',
  'parent_ref',
  'credential_expires_at',
  'last_event_at',
] as const;

export type ShownChannel = Pick<ChannelRecord, (typeof SHOWN_COLUMNS)[number]>;

export function toChannel(record: ShownChannel): Channel {
  return {
    id: record.id,
    companyId: record.company_id,
    type: record.type,
    accountRef: record.account_ref,
    displayName: record.display_name,
    status: record.status,
    lastEventAt: toIso(record.last_event_at),
    errorMessage: record.failure && describeChannelFailure(record.failure, 'en'),
    failure: record.failure,
    businessAccountRef: record.business_ref ?? record.parent_ref,
    tokenExpiresAt: toIso(record.credential_expires_at),
  };
}

export function announceChannels({ publish }: Context, changed: ShownChannel[]): void {
  if (changed.length === 0) return;
  publish(changed.map((record) => emit([headsRoom(record.company_id)], 'channel:status', toChannel(record))));
}
