import { limitAsync } from 'es-toolkit/promise/limitAsync';
import * as z from 'zod/mini';
import { request } from '@/services/api/client';
import { serverSuffix, serverUrl, useServer } from '@/services/api/serverUrl';
import { parseStored } from '@/services/storage/recordStore';
import { readSecret, writeSecret } from '@/services/storage/secrets';
import { isTemporary } from '@/utils/errors';

const secretName = (): string => `sales-chat.credentials.v1${serverSuffix()}`;
const MAX_UNREVOKED = 10;

const credentials = z.object({
  session: z.nullable(z.object({ token: z.string(), userId: z.string() })),
  /** Tokens signed out with no network. Until the server hears of it, their pushes go on. */
  unrevoked: z.array(z.string()),
});
type Credentials = z.infer<typeof credentials>;
type SavedSession = NonNullable<Credentials['session']>;

async function read(name = secretName()): Promise<Credentials> {
  const json = await readSecret(name).catch(() => null);
  return parseStored(credentials, json) ?? { session: null, unrevoked: [] };
}

/** Each update reads and then writes, so only one runs at a time. */
const update = limitAsync(
  async (change: (current: Credentials) => Partial<Credentials>, name = secretName()) => {
    const current = await read(name);
    await writeSecret(name, JSON.stringify({ ...current, ...change(current) }));
  },
  1,
);

export async function readSession(): Promise<SavedSession | null> {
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

export function forgetAllTokens(): Promise<void> {
  return update(() => ({ session: null, unrevoked: [] }));
}

export async function revokeSignedOutTokens(): Promise<void> {
  // Both are fixed now, as Sign-in may move to another server meanwhile.
  const [server, name] = [serverUrl(), secretName()];
  if (!useServer.getState().known.includes(server)) return;
  for (const token of (await read(name)).unrevoked) {
    try {
      await request('POST', '/auth/sign-out', { token, server });
    } catch (error) {
      if (isTemporary(error)) return;
    }
    await update(({ unrevoked }) => ({ unrevoked: unrevoked.filter((other) => other !== token) }), name);
  }
}
