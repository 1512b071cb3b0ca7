import { Linking } from 'react-native';
import { authorization, request } from '@/services/api/client';
import { serverUrl } from '@/services/api/serverUrl';
import { isOnOurServer, isOpenable } from '@/utils/addresses';
import { bestEffort } from '@/utils/errors';

const WEB_ADDRESS = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]'])/i;

/** An address that needs no token, for a browser or a player. One on our server lasts 10 minutes. */
export async function publicAddressOf(url: string): Promise<string> {
  if (!isOpenable(url)) throw new Error('Not a web address.');
  if (!isOnOurServer(url)) return url;
  return serverUrl() + (await request<{ url: string }>('GET', `${url}/link`)).url;
}

export async function openLink(url: string): Promise<void> {
  await Linking.openURL(await publicAddressOf(url));
}

/** The token goes to our own server only. */
export function imageSourceOf(url: string): { uri: string; headers?: Record<string, string> } {
  return isOnOurServer(url) ? { uri: serverUrl() + url, headers: authorization() } : { uri: url };
}

/** Text and web addresses alternate: every odd piece is an address. */
export function splitAtLinks(text: string): string[] {
  return text.split(WEB_ADDRESS);
}

/** Opens a page of our server that needs no sign-in, such as the stand-in's. */
export function openServerPage(path: string): void {
  void bestEffort(Linking.openURL(serverUrl() + path));
}

/** Hands the number to the phone's dialler. Fails on a device that has none. */
export async function callNumber(phone: string): Promise<void> {
  await Linking.openURL(`tel:${phone}`);
}
