import { ChannelError } from '../shared/adapter.ts';
import { type ChannelApi, UNREACHABLE } from '../shared/api.ts';
import type { Download } from '../shared/events.ts';
import { numberOf, textOf } from '../shared/lenient-json.ts';
import { mimeOf } from './content.ts';

const MAX_REDIRECTS = 3;
/** The media host has answered Node's own agent with an error page. */
const USER_AGENT = 'SalesChatManagement/1';
const PAGE_TYPES = ['text/html', 'application/json'];

const isLoopback = (url: URL): boolean => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(url.hostname);

function secureUrl(address: string, baseUrl: string, relativeTo?: string): URL {
  const url = URL.parse(address, relativeTo);
  const isLocalTrial = url?.protocol === 'http:' && isLoopback(url) && isLoopback(new URL(baseUrl));
  if (url && (url.protocol === 'https:' || isLocalTrial)) return url;
  throw new ChannelError({ code: 'refused', reason: 'The channel gave no secure address for the file.' });
}

/** The channel writes a hash in hex or in base64. */
function hexHashOf(value: unknown): string | null {
  const text = textOf(value);
  if (/^[\da-f]{64}$/i.test(text)) return text.toLowerCase();
  return /^[\w+/-]{43}=?$/.test(text) ? Buffer.from(text, 'base64').toString('hex') : null;
}

/** Follows redirects itself, as `fetch` would call an insecure address. Only the first gets the credential. */
async function fetchFile({ baseUrl, account, signal }: ChannelApi, address: string): Promise<Response> {
  let url = secureUrl(address, baseUrl);
  for (let redirects = 0; ; redirects++) {
    const credential = redirects === 0 && { authorization: `Bearer ${account.credential}` };
    const headers = { 'user-agent': USER_AGENT, ...credential };
    const response = await fetch(url, { signal, redirect: 'manual', headers }).catch(() => {
      throw new ChannelError(UNREACHABLE);
    });
    const location = response.headers.get('location');
    if (response.ok || !location || redirects === MAX_REDIRECTS) return response;
    await response.body?.cancel().catch(() => undefined);
    url = secureUrl(location, baseUrl, url.href);
  }
}

export async function openMedia(api: ChannelApi, mediaId: string): Promise<Download> {
  const file = await api.ask(mediaId);
  const mime = mimeOf(file.mime_type) ?? 'application/octet-stream';
  const sha256 = hexHashOf(file.sha256);
  const response = await fetchFile(api, textOf(file.url));

  // With no hash to check, only its type gives away an error page that came with a 200.
  const type = mimeOf(response.headers.get('content-type')) ?? '';
  if (!response.ok || !response.body || (!sha256 && type !== mime && PAGE_TYPES.includes(type))) {
    await response.body?.cancel().catch(() => undefined);
    // The address is short-lived, and the next try asks for a new one.
    throw new ChannelError({ code: 'channel_busy', reason: `HTTP ${response.status}` });
  }
  // Locked at once: Node ends an unlocked body, with no error, when its response is garbage-collected.
  return { mime, size: numberOf(file.file_size), sha256, body: response.body.values() };
}
