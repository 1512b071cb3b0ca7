import * as z from 'zod/mini';
import { builtInServer } from '@/services/api/builtInServer';
import { type AddressProblem, checkAddress } from '@/services/api/serverAddress';
import { useServer } from '@/services/api/serverUrl';
import { parseStored } from '@/services/storage/recordStore';
import { readSecret, writeSecret } from '@/services/storage/secrets';
import { bestEffort } from '@/utils/errors';
import { forgetAllTokens } from './credentials';
import { useSession } from './session';

/** In the keychain, because it says whose each token is, and iOS keeps those when the app is deleted. */
const SECRET_NAME = 'sales-chat.servers.v1';
const storedServers = z.object({ chosen: z.string(), known: z.array(z.string()) });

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
