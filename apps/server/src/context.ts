import type { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { ChannelRegistry } from './channels/registry.ts';
import type { Database } from './database/connect.ts';
import type { DatabaseRoles } from './database/row-security.ts';
import type { Mailer } from './mail/mailer.ts';
import type { Notice } from './realtime/notices.ts';
import type { Settings } from './settings/settings.ts';
import type { Vault } from './vault.ts';

/** Raised after a commit, so that background work starts at once instead of at its next poll. */
export interface Signals {
  pushesQueued: [];
  fetchesQueued: [];
  invitationQueued: [];
  countsChanged: [companyId: string, assignees: (string | null)[]];
}

export interface Context {
  settings: Settings;
  log: Logger;
  now: () => Date;
  /** As the tables' owner, outside row-level security. Members' requests go through `asMember`. */
  db: Database;
  databaseRoles: DatabaseRoles;
  vault: Vault;
  channels: ChannelRegistry;
  mailer: Mailer | null;
  signals: EventEmitter<Signals>;
  /** Sends to the sockets of every process. Call it only after the commit. */
  publish: (notices: Notice[]) => void;
  /** The address at which channels and mail reach this server. */
  origin: () => string;
}
