import { z } from 'zod';
import { api, isTemporary } from '../api';
import { readSecret, writeSecret } from './secrets';
import { parseStored } from './shelf';

const SECRET_NAME = 'sales-chat.credentials.v1';
const MAX_UNREVOKED = 10;

const credentials = z.object({
  session: z.object({ token: z.string(), userId: z.string() }).nullable(),
  /** Tokens signed out with no network. Until the server hears of it, their pushes go on. */
  unrevoked: z.array(z.string()),
});
type Credentials = z.infer<typeof credentials>;
export type SavedSession = NonNullable<Credentials['session']>;

let lastWrite: Promise<unknown> = Promise.resolve();

async function read(): Promise<Credentials> {
  const json = await readSecret(SECRET_NAME).catch(() => null);
  return parseStored(credentials, json) ?? { session: null, unrevoked: [] };
}

function update(change: (current: Credentials) => Partial<Credentials>): Promise<void> {
  const write = lastWrite.then(async () => {
    const current = await read();
    await writeSecret(SECRET_NAME, JSON.stringify({ ...current, ...change(current) }));
  });
  lastWrite = write.catch(() => undefined);
  return write;
}

export async function readSession(): Promise<SavedSession | null> {
  await lastWrite;
  return (await read()).session;
}

export function saveSession(session: SavedSession): Promise<void> {
  return update(() => ({ session }));
}

export function forgetSession(token: string, { revoke }: { revoke: boolean }): Promise<void> {
  return update(({ session, unrevoked }) => ({
    session: session?.token === token ? null : session,
    unrevoked: revoke ? [...unrevoked, token].slice(-MAX_UNREVOKED) : unrevoked,
  }));
}

export async function revokeSignedOutTokens(): Promise<void> {
  for (const token of (await read()).unrevoked) {
    try {
      await api.signOut(token);
    } catch (error) {
      if (isTemporary(error)) return;
    }
    await update(({ unrevoked }) => ({ unrevoked: unrevoked.filter((other) => other !== token) }));
  }
}
