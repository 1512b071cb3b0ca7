import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { hasErrorCode, nullIfMissing, prepareDataDir, syncToDisk } from '../disk.ts';
import { StartupError } from '../startup-error.ts';
import type { Settings } from './settings.ts';
import { longSecret } from './values.ts';

export const secretKeyFile = (dataDir: string): string => path.join(dataDir, 'secret-key');

export async function loadSecretKey(settings: Pick<Settings, 'secretKey' | 'dataDir'>): Promise<string> {
  if (settings.secretKey) return settings.secretKey;
  await prepareDataDir(settings.dataDir);
  const file = secretKeyFile(settings.dataDir);
  const stored = (await fs.readFile(file, 'utf8').catch(nullIfMissing)) ?? (await generateKey(file));
  const key = longSecret.parse(stored.trim());
  if (!key)
    throw new StartupError(`${file} does not hold a whole key. Put back its copy, or set SECRET_KEY.`);
  return key;
}

/** A link appears whole and never replaces a file, so processes that start together all read the first one's key. */
async function generateKey(file: string): Promise<string> {
  const draft = `${file}.${randomBytes(6).toString('hex')}`;
  await fs.writeFile(draft, `${randomBytes(32).toString('base64url')}\n`, { mode: 0o600, flush: true });
  try {
    await fs.link(draft, file);
  } catch (error) {
    if (!hasErrorCode(error, 'EEXIST')) throw error;
  } finally {
    await fs.rm(draft);
  }
  await syncToDisk(path.dirname(file));
  return fs.readFile(file, 'utf8');
}
