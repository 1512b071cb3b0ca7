import type { EventEmitter } from 'node:events';
import { BURST_GAP_MS, REPLY_WAIT_MS, SECOND } from '@sales-chat/core';
import type { Logger } from 'pino';
import type { ChannelRegistry } from './adapters/registry.ts';
import type { Vault } from './common/vault.ts';
import type { Database } from './database/connect.ts';
import type { DatabaseRoles } from './database/row-security.ts';
import type { Schema } from './database/schema.ts';
import type { Mailer } from './mail/mailer.ts';
import type { Notice } from './notices.ts';
import type { Settings } from './settings/settings.ts';

/** Raised after a commit, so that background work starts at once instead of at its next poll. */
export interface Signals extends Record<`queued:${keyof Schema}`, []> {
  countsChanged: [companyId: string, assignees: (string | null)[]];
}

/** Waits that tests shorten. They are not settings: the app and the docs rely on the defaults. */
export interface Timings {
  /** How long a request to send a reply waits for the channel before it answers `pending`. */
  replyWaitMs: number;
  /** The waits before a call is repeated to a channel that was busy. */
  sendRetryDelaysMs: number[];
  /** How long words wait for the file before them to be delivered. */
  fileDeliveryWaitMs: number;
  /** Reminders and handovers that come closer together than this count as one burst. */
  burstGapMs: number;
}

export const DEFAULT_TIMINGS: Timings = {
  replyWaitMs: REPLY_WAIT_MS,
  sendRetryDelaysMs: [2 * SECOND, 8 * SECOND],
  fileDeliveryWaitMs: 2 * SECOND,
  burstGapMs: BURST_GAP_MS,
};

export interface Context {
  settings: Settings;
  log: Logger;
  now: () => Date;
  timings: Timings;
  /** As the tables' owner, outside row-level security. Members' requests go through `asMember`. */
  db: Database;
  databaseRoles: DatabaseRoles;
  /** Changes at each restore of a backup, for which every server is stopped. */
  dataEpoch: string;
  vault: Vault;
  channels: ChannelRegistry;
  mailer: Mailer | null;
  signals: EventEmitter<Signals>;
  /** Sends to the sockets of every process. Call it only after the commit. */
  publish: (notices: Notice[]) => void;
  /** The address at which channels and mail reach this server. */
  origin: () => string;
}
