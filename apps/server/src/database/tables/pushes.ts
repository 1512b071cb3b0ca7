import type { AlertReason } from '@sales-chat/core';
import type { OfCompany } from './columns.ts';

export interface PushJobRecord extends OfCompany {
  id: string;
  conversation_id: string;
  reason: AlertReason | 'clear';
  /** Null means every holder, or for `clear` every head. */
  user_id: string | null;
  leased_until: Date | null;
}

export interface PushTables {
  push_jobs: PushJobRecord;
}
