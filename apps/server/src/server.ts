import { EventEmitter } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { ChannelRegistry, STAND_IN_PREFIX } from './adapters/registry.ts';
import { Vault } from './common/vault.ts';
import { type Context, DEFAULT_TIMINGS, type Timings } from './context.ts';
import { connect, type OpenDatabase } from './database/connect.ts';
import { migrate, type ReportStep } from './database/migrate.ts';
import { openServedDatabase } from './database/open.ts';
import { readDatabaseRoles } from './database/row-security.ts';
import { createApp, webApp } from './http/app.ts';
import { enterMode, readDataEpoch } from './installation.ts';
import { createMailer } from './mail/mailer.ts';
import { Cluster } from './realtime/cluster.ts';
import { Sockets } from './realtime/sockets.ts';
import { Outbox } from './replies/outbox.ts';
import { addRoutes } from './routes.ts';
import { loadSecretKey } from './settings/secret-key.ts';
import type { Settings } from './settings/settings.ts';
import { unassignDeactivatedMembers } from './team/member-changes.ts';
import { startWorkers } from './workers.ts';

export interface ServerOptions {
  settings: Settings;
  log: Logger;
  /** The app's web export. */
  webDir?: string;
  /** In place of the one that the settings name. The server closes it. */
  database?: OpenDatabase;
  /** Told of each step of upgrading stored data. Default: the log. */
  reportUpgrade?: ReportStep;
  now?: () => Date;
  timings?: Partial<Timings>;
}

export interface RunningServer {
  url: string;
  port: number;
  standInUrl: string | null;
  context: Context;
  /** Finishes the sends and requests under way. */
  close(): Promise<void>;
}

type Closer = () => unknown;

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const closers: Closer[] = [];
  const close = async (): Promise<void> => {
    for (let closer; (closer = closers.pop());) await closer();
  };
  try {
    return { ...(await assemble(options, (closer) => closers.push(closer))), close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Whatever is started here is closed in the reverse order. */
async function assemble(
  options: ServerOptions,
  onClose: (closer: Closer) => void,
): Promise<Omit<RunningServer, 'close'>> {
  const { settings, log, webDir, now = (): Date => new Date() } = options;
  const database = options.database ?? (await openServedDatabase(settings, log));
  onClose(() => database.close());
  await migrate(database.pool, options.reportUpgrade ?? ((step): void => log.info(step)));
  const db = connect(database.pool);
  await enterMode(db, settings.mode);

  const app = await createApp({ settings, log });
  const sockets = new Sockets(app.server, { db, log, settings, now });
  const cluster = database.embedded ? null : new Cluster(sockets, database.pool, log);
  onClose(() => cluster?.close());
  sockets.acceptConnections();

  let port = settings.port;
  const origin = (): string => settings.publicUrl ?? `http://127.0.0.1:${port}`;
  const context: Context = {
    settings,
    log,
    now,
    timings: { ...DEFAULT_TIMINGS, ...options.timings },
    db,
    origin,
    databaseRoles: await readDatabaseRoles(db),
    dataEpoch: await readDataEpoch(db),
    vault: new Vault(await loadSecretKey(settings)),
    channels: new ChannelRegistry(settings, origin),
    mailer: settings.mail && createMailer(settings.mail),
    signals: new EventEmitter(),
    publish(notices) {
      sockets.deliver(notices);
      cluster?.publish(notices);
    },
  };
  onClose(() => context.mailer?.close());

  await unassignDeactivatedMembers(context);

  const outbox = new Outbox(context);
  await addRoutes(app, context, outbox);
  if (webDir) await app.register(webApp, { dir: webDir });
  onClose(() => {
    sockets.close();
    return app.close();
  });
  await app.listen({ port, host: settings.host });
  port = (app.server.address() as AddressInfo).port;

  // Workers stop while HTTP is still up: a send under way may need it for its photo, or for the stand-in.
  const workers = startWorkers(context, outbox);
  onClose(() => workers.stop());
  cluster?.beat();

  const standInUrl = context.channels.standInTypes.length > 0 ? `${origin()}${STAND_IN_PREFIX}/` : null;
  return { url: origin(), port, standInUrl, context };
}
