import * as z from 'zod/mini';
import { request } from '@/services/api/client';
import { builtInServer, useServer } from '@/services/api/serverUrl';
import { parseStored } from '@/services/storage/recordStore';
import { readSecret, writeSecret } from '@/services/storage/secrets';
import { ApiError, bestEffort, UnreachableError } from '@/utils/errors';
import { forgetAllTokens } from './credentials';
import { useSession } from './session';

/** In the keychain, because it says whose each token is, and iOS keeps those when the app is deleted. */
const SECRET_NAME = 'sales-chat.servers.v1';
const storedServers = z.object({ chosen: z.string(), known: z.array(z.string()) });

type AddressProblem = 'malformed' | 'notHttps' | 'noAnswer' | 'notOurs';
type AddressResult = { url: string } | { problem: AddressProblem };

const PRIVATE_IP = /^(10\.\d+|127\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const LOCAL_NAME = /^[a-z][\w-]*$|\.local$/;

/** Takes an address as people type or paste it. With `allowsLan`, one on the local network may be plain HTTP. */
export function readAddress(typed: string, allowsLan: boolean): AddressResult {
  const text = typed
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/^["'<(“«]+|["'>)”».,;]+$/g, '')
    .toLowerCase();
  const [, scheme, host = ''] = /^(?:(https?)(?::\/*|\/+))?([^/?#]*)/.exec(text) ?? [];
  const [, name = '', port] = /^([a-z\d][\w.-]*|\[[\da-f:]+\])(?::(\d{1,5}))?$/.exec(host) ?? [];
  if (!name || Number(port) > 65535 || /^https?$/.test(name)) return { problem: 'malformed' };

  const mayBePlain = allowsLan && (PRIVATE_IP.test(name) || LOCAL_NAME.test(name));
  if (scheme === 'http' && !mayBePlain) return { problem: 'notHttps' };
  const [protocol, usualPort] = scheme !== 'https' && mayBePlain ? ['http', '80'] : ['https', '443'];
  return { url: `${protocol}://${name}${port && port !== usualPort ? `:${port}` : ''}` };
}

/** Asks with no token, which our server refuses in a way of its own. */
async function checkAddress(typed: string): Promise<AddressResult> {
  const address = readAddress(typed, process.env.EXPO_PUBLIC_ALLOW_LAN === 'true');
  if ('problem' in address) return address;
  try {
    await request('GET', '/me', { token: null, server: address.url });
  } catch (error) {
    if (error instanceof ApiError && error.code === 'unauthorized') return address;
    if (error instanceof ApiError && error.code === 'local_only') throw error;
    if (error instanceof UnreachableError && error.cause) return { problem: 'noAnswer' };
  }
  return { problem: 'notOurs' };
}

async function remember(url: string): Promise<void> {
  const { known } = useServer.getState();
  const servers = { chosen: url, known: known.includes(url) ? known : [...known, url] };
  await writeSecret(SECRET_NAME, JSON.stringify(servers));
  useServer.setState(servers);
}

/** Call it before reading anything stored. What release 0.1 stored belongs to the first server. */
export async function loadServer(): Promise<void> {
  const stored = parseStored(storedServers, await readSecret(SECRET_NAME)) ?? { chosen: '', known: [] };
  const builtIn = builtInServer();
  if (!builtIn || builtIn === stored.chosen) return useServer.setState(stored);
  // Listed at once, so that nothing reads the first server's tokens for this one while the list is saved.
  useServer.setState({ known: [...new Set([...stored.known, builtIn])] });
  await bestEffort(remember(builtIn));
}

/** Only while signed out. Gives what is wrong with the address, or null once it is in use. */
export async function chooseServer(typed: string): Promise<AddressProblem | null> {
  const address = await checkAddress(typed);
  if ('problem' in address) return address.problem;
  await useSession.getState().erasing;
  // In case the keychain could not be read at launch.
  await loadServer();
  // Release 0.1 did not record whose its tokens were.
  if (useServer.getState().known.length === 0) await forgetAllTokens();
  await remember(address.url);
  return null;
}

/** Null in a build with an address of its own, and empty until one is given. */
export function useChosenServer(): string | null {
  const chosen = useServer((state) => state.chosen);
  return builtInServer() ? null : chosen;
}
