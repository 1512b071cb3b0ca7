#!/usr/bin/env node
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Job, ReportProgress, Totals } from '../backup/archive.ts';
import { backUp } from '../backup/backup.ts';
import { restore } from '../backup/restore.ts';
import { hasErrorCode, StartupError } from '../common/errors.ts';
import { type Environment, readEnvFile } from '../settings/env-file.ts';
import { secretKeyFile } from '../settings/secret-key.ts';
import { readStorageSettings } from '../settings/settings.ts';
import { serve } from './serve.ts';

const USAGE = `Usage:
  sales-chat [--lan]                    Run the server and the web app.
                                        --lan opens local mode to phones on this network.
  sales-chat backup [FILE] [--replace]  Save the database and the photos to a .tar.gz file.
                                        --replace overwrites FILE if it exists.
                                        --skip-missing goes on if photos are lost.
  sales-chat restore FILE [--replace]   Load a backup into DATA_DIR and DATABASE_URL.
                                        --replace first deletes the data that is there.

Settings are environment variables, also read from .env in the current folder. See .env.example.`;

const PROGRESS_EVERY_MS = 1000;

const OPTIONS = {
  lan: { type: 'boolean' },
  replace: { type: 'boolean' },
  'skip-missing': { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
} as const;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [command = 'start', file, ...rest] = positionals;
  if (values.help || command === 'help') return console.log(USAGE);

  const env = { ...(await readEnvFile('.env')), ...process.env };
  if (command === 'start' && !file) return serve(env, values);
  if (command === 'backup' && rest.length === 0) return backupCommand(env, file, values);
  if (command === 'restore' && file && rest.length === 0) return restoreCommand(env, file, values);
  throw new StartupError(`"${positionals.join(' ')}" is not a whole command.\n\n${USAGE}`);
}

function describeFailure(error: unknown): unknown {
  if (hasErrorCode(error, 'ERR_PARSE_ARGS_UNKNOWN_OPTION', 'ERR_PARSE_ARGS_INVALID_OPTION_VALUE')) {
    return `${(error as Error).message.split('. ')[0]}.\n\n${USAGE}`;
  }
  // What the OS refused, such as a full disk or a missing folder, needs no stack either.
  const isPlain = error instanceof StartupError || (error instanceof Error && 'syscall' in error);
  return isPlain ? error.message : error;
}

const count = (value: number): string => value.toLocaleString('en');
const counted = (value: number, noun: string): string => `${count(value)} ${noun}${value === 1 ? '' : 's'}`;
const inWords = ({ rows, files }: Totals): string => `${counted(rows, 'row')} and ${counted(files, 'file')}`;

type Options = Partial<Record<keyof typeof OPTIONS, boolean>>;

function jobFor(file: string, options: Options): Job {
  let shown = { what: '', at: 0 };
  const progress: ReportProgress = (what, done, total) => {
    if (done === undefined) return console.log(what);
    if (what === shown.what && done !== total && Date.now() - shown.at < PROGRESS_EVERY_MS) return;
    shown = { what, at: Date.now() };
    console.log(`${what}: ${count(done)}${total === undefined ? '' : ` of ${count(total)}`}`);
  };
  return {
    file: path.resolve(file),
    replace: options.replace ?? false,
    skipMissing: options['skip-missing'],
    progress,
  };
}

async function backupCommand(env: Environment, file: string | undefined, options: Options): Promise<void> {
  const storage = readStorageSettings(env);
  const job = jobFor(
    file ?? `sales-chat-${new Date().toISOString().replace(/:|\.\d+/g, '')}.tar.gz`,
    options,
  );
  console.log(`Saved ${inWords(await backUp(storage, job))} to ${job.file}`);
  const key = storage.secretKey ? 'SECRET_KEY' : secretKeyFile(storage.dataDir);
  console.log(
    `The secret key is not in the backup. Keep a copy of ${key} and of your other settings, apart from it.`,
  );
}

async function restoreCommand(env: Environment, file: string, options: Options): Promise<void> {
  const storage = readStorageSettings(env);
  const restored = await restore(storage, jobFor(file, options));
  console.log(`Restored ${inWords(restored)}.`);
  if (restored.hasSameKey) return;
  console.log(
    `The secret key of this backup is not here. Before you start the server, set SECRET_KEY to it or copy it to ` +
      `${secretKeyFile(storage.dataDir)}. Without it, every channel must be connected again.`,
  );
}

try {
  await main();
  process.exit(0);
} catch (error) {
  console.error(describeFailure(error));
  process.exit(1);
}
