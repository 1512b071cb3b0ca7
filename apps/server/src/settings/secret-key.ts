import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { nullIfMissing, prepareDataDir, syncToDisk } from '../common/disk.ts';
import { hasErrorCode, StartupError } from '../common/errors.ts';
import type { Settings } from './settings.ts';
import { longSecret } from './variables.ts';

export const secretKeyFile = (dataDir: string): string => path.join(dataDir, 'secret-key');

type KeySettings = Pick<Settings, 'secretKey' | 'dataDir'>;

/** The key in use, or null while there is none. */
export async function findSecretKey({ secretKey, dataDir }: KeySettings): Promise<string | null> {
  if (secretKey) return secretKey;
  const file = secretKeyFile(dataDir);
  const stored = await fs.readFile(file, 'utf8').catch(nullIfMissing);
  if (stored === null) return null;
  const key = longSecret.safeParse(stored.trim()).data;
  if (key) return key;
  throw new StartupError(`${file} does not hold a whole key. Put back its copy, or set SECRET_KEY.`);
}

export async function loadSecretKey(settings: KeySettings): Promise<string> {
  await prepareDataDir(settings.dataDir);
  const key = await findSecretKey(settings);
  if (key) return key;
  await generateKey(secretKeyFile(settings.dataDir));
  return loadSecretKey(settings);
}

/**
 * A link appears whole and never replaces a file, so processes that start together all read the first one's
 * key.
 */
async function generateKey(file: string): Promise<void> {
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
}
