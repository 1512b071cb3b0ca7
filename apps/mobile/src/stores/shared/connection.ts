import { create } from 'zustand';
import type { RealtimeLink, RealtimeListener, RealtimeTransport } from '@/services/api/socket';

/** A first connection that takes longer than this is shown as offline. */
const CONNECT_TIMEOUT_MS = 4000;

interface ConnectionState {
  status: 'connecting' | 'online' | 'offline';
  hasNetwork: boolean;
  /** Rises at each resync, so that a screen can fetch again what only it shows. */
  resyncCount: number;
  transport?: RealtimeTransport;
  link?: RealtimeLink;
  connectTimer?: ReturnType<typeof setTimeout>;
}

export const useConnection = create<ConnectionState>(() => ({
  status: 'connecting',
  hasNetwork: true,
  resyncCount: 0,
}));

export function useIsOffline(): boolean {
  return useConnection(({ status }) => status === 'offline');
}

export function isOnline(): boolean {
  return useConnection.getState().status === 'online';
}

function setStatus(status: ConnectionState['status']): void {
  clearTimeout(useConnection.getState().connectTimer);
  useConnection.setState({ status });
}

function awaitConnection(): void {
  const { status, hasNetwork } = useConnection.getState();
  if (status === 'offline' || !hasNetwork) return setStatus('offline');
  setStatus('connecting');
  useConnection.setState({ connectTimer: setTimeout(() => setStatus('offline'), CONNECT_TIMEOUT_MS) });
}

export function connect(token: string, listener: Omit<RealtimeListener, 'onDisconnect'>): void {
  disconnect();
  awaitConnection();
  const link = useConnection.getState().transport?.(token, {
    ...listener,
    onConnect: () => {
      setStatus('online');
      listener.onConnect();
    },
    onDisconnect: () => setStatus('offline'),
  });
  useConnection.setState({ link });
}

export function disconnect(): void {
  useConnection.getState().link?.close();
  useConnection.setState({ link: undefined });
  setStatus('connecting');
}

/** Tries even with no network, as a server on the same machine needs none. */
export function reconnect(): void {
  const { link } = useConnection.getState();
  if (!link) return;
  awaitConnection();
  link.restart();
}

export function networkChanged(hasNetwork: boolean): void {
  useConnection.setState({ hasNetwork });
  reconnect();
}
