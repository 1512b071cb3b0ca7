#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { readEnvFile } from '../settings/env-file.ts';
import { StartupError } from '../startup-error.ts';

const USAGE = `Usage:
  sales-chat [--lan]    Run the server and the web app.
                        --lan opens local mode to phones on this network.

Settings are environment variables, also read from .env in the current folder. See .env.example.`;

const OPTIONS = { lan: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } } as const;

async function main(): Promise<void> {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) return console.log(USAGE);
  const env = { ...(await readEnvFile('.env')), ...process.env };
  const { serve } = await import('./serve.ts');
  await serve(env, values);
}

try {
  await main();
  process.exit(0);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
