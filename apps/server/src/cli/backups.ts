import path from 'node:path';
import type { Job, ReportProgress, Totals } from '../backup/archive.ts';
import { backUp } from '../backup/backup.ts';
import { restore } from '../backup/restore.ts';
import type { Environment } from '../settings/env-file.ts';
import { secretKeyFile } from '../settings/secret-key.ts';
import { readStorageSettings } from '../settings/settings.ts';

const PROGRESS_EVERY_MS = 1000;

const count = (value: number): string => value.toLocaleString('en');
const counted = (value: number, noun: string): string => `${count(value)} ${noun}${value === 1 ? '' : 's'}`;
const inWords = ({ rows, files }: Totals): string => `${counted(rows, 'row')} and ${counted(files, 'file')}`;

interface Options {
  replace?: boolean;
  'skip-missing'?: boolean;
}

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

export async function backupCommand(
  env: Environment,
  file: string | undefined,
  options: Options,
): Promise<void> {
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

export async function restoreCommand(env: Environment, file: string, options: Options): Promise<void> {
  const storage = readStorageSettings(env);
  const restored = await restore(storage, jobFor(file, options));
  console.log(`Restored ${inWords(restored)}.`);
  if (restored.hasSameKey) return;
  console.log(
    `The secret key of this backup is not here. Before you start the server, set SECRET_KEY to it or copy it to ` +
      `${secretKeyFile(storage.dataDir)}. Without it, every channel must be connected again.`,
  );
}
