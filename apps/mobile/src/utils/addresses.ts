export const isOnOurServer = (url: string): boolean => url.startsWith('/');

/** Clients write these addresses, so nothing but a web page is ever opened. */
export function isOpenable(url: string): boolean {
  return isOnOurServer(url) || /^https?:\/\//i.test(url);
}
