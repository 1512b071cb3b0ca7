import * as z from 'zod/mini';
import { createStore } from 'zustand';
import { serverSuffix, serverUrl, useServer } from '@/services/api/serverUrl';
import { sessionApi } from '@/services/api/session';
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
export type SavedSession = NonNullable<Credentials['session']>;

/** Each write reads first, so they run one after another. */
const writes = createStore<{ last: Promise<unknown> }>(() => ({ last: Promise.resolve() }));

async function read(name = secretName()): Promise<Credentials> {
  const json = await readSecret(name).catch(() => null);
  return parseStored(credentials, json) ?? { session: null, unrevoked: [] };
}

function update(change: (current: Credentials) => Partial<Credentials>, name = secretName()): Promise<void> {
  const write = writes.getState().last.then(async () => {
    const current = await read(name);
    await writeSecret(name, JSON.stringify({ ...current, ...change(current) }));
  });
  writes.setState({ last: write.catch(() => undefined) });
  return write;
}

export async function readSession(): Promise<SavedSession | null> {
  await writes.getState().last;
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
      await sessionApi.signOut(token, server);
    } catch (error) {
      if (isTemporary(error)) return;
    }
    await update(({ unrevoked }) => ({ unrevoked: unrevoked.filter((other) => other !== token) }), name);
  }
}
