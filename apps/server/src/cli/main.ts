#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { hasErrorCode, StartupError } from '../common/errors.ts';
import { readEnvFile } from '../settings/env-file.ts';
import { backupCommand, restoreCommand } from './backups.ts';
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

try {
  await main();
  process.exit(0);
} catch (error) {
  console.error(describeFailure(error));
  process.exit(1);
}
