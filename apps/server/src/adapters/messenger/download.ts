import { ChannelError } from '../shared/adapter.ts';
import { UNREACHABLE } from '../shared/api.ts';

const MAX_REDIRECTS = 3;

const isLoopback = (url: URL): boolean => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(url.hostname);

function trustedUrl(address: string, relativeTo: URL | undefined, baseUrl: string): URL {
  const url = URL.canParse(address, relativeTo?.href) ? new URL(address, relativeTo) : null;
  const isLocalTrial = url?.protocol === 'http:' && isLoopback(url) && isLoopback(new URL(baseUrl));
  if (url && (url.protocol === 'https:' || isLocalTrial)) return url;
  throw new ChannelError({ code: 'refused', reason: 'The channel gave no secure address for the file.' });
}

/** Opens an address that the channel's API has just returned. Only that address gets the credential. */
export async function openDownload(
  address: string,
  from: { baseUrl: string; credential: string; signal: AbortSignal },
): Promise<AsyncIterable<Uint8Array>> {
  let url = trustedUrl(address, undefined, from.baseUrl);
  for (let redirects = 0; ; redirects++) {
    const response = await fetch(url, {
      signal: from.signal,
      redirect: 'manual',
      headers: redirects === 0 ? { authorization: `Bearer ${from.credential}` } : {},
    }).catch(() => {
      throw new ChannelError(UNREACHABLE);
    });
    // Locked at once: Node ends an unlocked body, with no error, when its response is garbage-collected.
    if (response.ok && response.body) return response.body.values();

    await response.body?.cancel().catch(() => undefined);
    const location = response.headers.get('location');
    if (!location || redirects === MAX_REDIRECTS) {
      // The address is short-lived, and the next try asks for a new one.
      throw new ChannelError({ code: 'channel_busy', reason: `HTTP ${response.status}` });
    }
    url = trustedUrl(location, url, from.baseUrl);
  }
}
