import { create } from 'zustand';

interface ServerState {
  /** The address that was given at Sign-in. One that is built in comes before it. */
  chosen: string;
  /** Every server that this phone has used, in order of first use. */
  known: string[];
}

export const useServer = create<ServerState>(() => ({ chosen: '', known: [] }));

/** A browser uses the server that gave it the page. Empty in a phone's build that asks at Sign-in. */
export function builtInServer(): string {
  if (process.env.EXPO_OS === 'web') return window.location.origin;
  return (process.env.EXPO_PUBLIC_SERVER_URL ?? '').trim().replace(/\/+$/, '');
}

/** Empty until a build with no address of its own is given one. */
export function serverUrl(): string {
  return builtInServer() || useServer.getState().chosen;
}

/** Ends the name of everything stored, so that it belongs to one server. The first server's is empty. */
export function serverSuffix(): string {
  const index = useServer.getState().known.indexOf(serverUrl());
  return index > 0 ? `.${index}` : '';
}
