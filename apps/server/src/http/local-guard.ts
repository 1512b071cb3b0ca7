import type { IncomingMessage } from 'node:http';
import { isLoopbackHost, lanAddresses } from '../settings/addresses.ts';
import type { Settings } from '../settings/settings.ts';

const PROXY_HEADER =
  /^(forwarded|via|cdn-loop|x-forwarded-.*|x-original-.*|x-envoy-.*|cf-.*|ngrok-.*|tailscale-.*|.*-(real|client)-ip)$/;

/**
 * Outside live mode, sign-in and the stand-in trust whoever reaches them. So a request must come directly,
 * under this machine's own name (which defeats DNS rebinding), and not from a page of another site.
 */
export function isRefusedLocally(request: IncomingMessage, mode: Settings['mode']): boolean {
  if (mode === 'live') return false;
  if (Object.keys(request.headers).some((name) => PROXY_HEADER.test(name))) return true;
  const own = URL.parse(`http://${request.headers.host ?? ''}`);
  if (!own || own.username || !isOwnHost(own.hostname, mode)) return true;
  return isFromAnotherSite(request, own.origin);
}

function isOwnHost(hostname: string, mode: Settings['mode']): boolean {
  return isLoopbackHost(hostname) || (mode === 'lan' && lanAddresses().includes(hostname));
}

function isFromAnotherSite({ headers, method }: IncomingMessage, ownOrigin: string): boolean {
  if (headers.origin !== undefined && URL.parse(headers.origin)?.origin !== ownOrigin) return true;
  const site = headers['sec-fetch-site'];
  const followsLink = method === 'GET' && headers['sec-fetch-dest'] === 'document';
  return (site === 'cross-site' || site === 'same-site') && !followsLink;
}
