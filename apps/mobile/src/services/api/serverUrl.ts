import { create } from 'zustand';
import { builtInServer } from './builtInServer';

interface ServerState {
  /** The address that was given at Sign-in. One that is built in comes before it. */
  chosen: string;
  /** Every server that this phone has used, in order of first use. */
  known: string[];
}

export const useServer = create<ServerState>(() => ({ chosen: '', known: [] }));

/** Empty until a build with no address of its own is given one. */
export function serverUrl(): string {
  return builtInServer() || useServer.getState().chosen;
}

/** Ends the name of everything stored, so that it belongs to one server. The first server's is empty. */
export function serverSuffix(): string {
  const index = useServer.getState().known.indexOf(serverUrl());
  return index > 0 ? `.${index}` : '';
}
