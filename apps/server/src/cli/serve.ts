import { fileURLToPath } from 'node:url';
import { destination, pino } from 'pino';
import { hasErrorCode, StartupError } from '../common/errors.ts';
import { type RunningServer, startServer } from '../server.ts';
import { lanAddresses } from '../settings/addresses.ts';
import type { Environment } from '../settings/env-file.ts';
import { readSettings, type Settings } from '../settings/settings.ts';

const STOP_LIMIT_MS = 40_000;

/** Runs the server until a signal stops it. */
export async function serve(env: Environment, options: { lan?: boolean }): Promise<void> {
  const settings = readSettings(env, options);
  const log = pino({ level: settings.logLevel }, destination({ dest: process.stderr.fd, sync: true }));
  // The build puts the web export beside the server's bundle.
  const webDir = env.WEB_DIR || fileURLToPath(new URL('../web', import.meta.url));
  const server = await startServer({ settings, log, webDir, reportUpgrade: console.log }).catch(
    (error: unknown) => {
      throw explainListenFailure(error, settings);
    },
  );
  // The listeners stay: under npm, one Ctrl+C arrives twice, and the second must not cut a send off.
  const stopAsked = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(banner(settings, server));
  await stopAsked;
  console.log('Stopping, once the sends under way are done.');
  setTimeout(() => {
    log.error('Could not stop in time. Sends that were cut off are settled at the next start');
    process.exit(1);
  }, STOP_LIMIT_MS);
  await server.close();
}

function explainListenFailure(error: unknown, { port, host }: Settings): unknown {
  if ((error as NodeJS.ErrnoException | null)?.syscall !== 'listen') return error;
  if (hasErrorCode(error, 'EADDRINUSE')) {
    return new StartupError(
      `Port ${port} is already in use. Stop the program that has it, or set PORT to another.`,
    );
  }
  if (hasErrorCode(error, 'EACCES'))
    return new StartupError(`This user may not use port ${port}. Set PORT to another.`);
  if (hasErrorCode(error, 'EADDRNOTAVAIL'))
    return new StartupError(`LISTEN_HOST (${host}) is not an address of this machine.`);
  return error;
}

function banner(settings: Settings, { url, port, standInUrl }: RunningServer): string {
  const onPhone = settings.mode === 'lan' ? lanAddresses().map((address) => `http://${address}:${port}`) : [];
  const rows = [
    ['App', settings.publicUrl ?? url],
    ['Listening on', settings.mode === 'live' ? `${settings.host}, port ${port}` : null],
    ['On a phone', onPhone.join('  or  ')],
    ['Write as a client', standInUrl],
    ['Sign in', signInHint(settings)],
    ['Database', databaseName(settings)],
    ['Data', settings.dataDir],
  ];
  const lines = rows
    .filter(([, value]) => value)
    .map(([label, value]) => `  ${`${label}:`.padEnd(19)}${value}`);
  const mode = settings.mode === 'lan' ? 'local mode, open to this network' : `${settings.mode} mode`;
  return ['', `Sales Chat is running in ${mode}.`, '', ...lines, ''].join('\n');
}

/** Without the user, the password or the options, which may hold one. */
function databaseName({ databaseUrl }: Settings): string {
  if (!databaseUrl) return 'embedded';
  const { host, pathname } = new URL(databaseUrl.replace('@/', '@socket/'));
  return `PostgreSQL, ${host}${pathname}`;
}

function signInHint({ mail, mode }: Settings): string {
  if (mail) return 'with the code that is mailed to you';
  return mode === 'lan' ? 'with any email; its code is printed here' : 'with any email and the code 000000';
}
