import { ChannelError } from '../shared/adapter.ts';
import { UNREACHABLE } from '../shared/api.ts';
import type { Download } from '../shared/events.ts';
import { type Fields, numberOf, textOf } from '../shared/lenient-json.ts';
import { mimeOf } from './content.ts';

const MAX_REDIRECTS = 3;
/** The media host has answered Node's own agent with an error page. */
const USER_AGENT = 'SalesChatManagement/1';
const PAGE_TYPES = ['text/html', 'application/json'];

interface Source {
  baseUrl: string;
  credential: string;
  signal: AbortSignal;
}

const isLoopback = (url: URL): boolean => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(url.hostname);

function trustedUrl(address: string, relativeTo: URL | undefined, baseUrl: string): URL {
  const url = URL.canParse(address, relativeTo?.href) ? new URL(address, relativeTo) : null;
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

/** Opens the file that the channel's API has just described. */
export async function openDescribedFile(file: Fields, from: Source): Promise<Download> {
  const mime = mimeOf(file.mime_type) ?? 'application/octet-stream';
  const sha256 = hexHashOf(file.sha256);
  // With no hash to check, only its type gives away an error page that came with a 200.
  const errorTypes = sha256 ? [] : PAGE_TYPES.filter((type) => type !== mime);
  return {
    mime,
    size: numberOf(file.file_size),
    sha256,
    body: await openDownload(textOf(file.url), from, errorTypes),
  };
}

/** Only the first address gets the credential. */
async function openDownload(
  address: string,
  from: Source,
  errorTypes: string[],
): Promise<AsyncIterable<Uint8Array>> {
  let url = trustedUrl(address, undefined, from.baseUrl);
  for (let redirects = 0; ; redirects++) {
    const response = await fetch(url, {
      signal: from.signal,
      redirect: 'manual',
      headers: {
        'user-agent': USER_AGENT,
        ...(redirects === 0 && { authorization: `Bearer ${from.credential}` }),
      },
    }).catch(() => {
      throw new ChannelError(UNREACHABLE);
    });
    const isErrorPage = errorTypes.includes(mimeOf(response.headers.get('content-type')) ?? '');
    // Locked at once: Node ends an unlocked body, with no error, when its response is garbage-collected.
    if (response.ok && response.body && !isErrorPage) return response.body.values();

    await response.body?.cancel().catch(() => undefined);
    const location = response.headers.get('location');
    if (!location || redirects === MAX_REDIRECTS) {
      // The address is short-lived, and the next try asks for a new one.
      throw new ChannelError({ code: 'channel_busy', reason: `HTTP ${response.status}` });
    }
    url = trustedUrl(location, url, from.baseUrl);
  }
}
