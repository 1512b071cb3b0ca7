import { create } from 'zustand';
import { sessionRefused } from '@/services/api/client';
import { resyncs, serverEvents } from '@/services/realtime/events';
import { socketTransport } from '@/services/realtime/socketTransport';
import type { RealtimeLink, RealtimeTransport } from '@/services/realtime/transport';

/** A first connection that takes longer than this is shown as offline. */
const PATIENCE_MS = 4000;

interface ConnectionState {
  status: 'connecting' | 'online' | 'offline';
  hasNetwork: boolean;
}

export const useConnection = create<ConnectionState>(() => ({ status: 'connecting', hasNetwork: true }));

export function useIsOffline(): boolean {
  return useConnection(({ status }) => status === 'offline');
}

let transport: RealtimeTransport = socketTransport;
let link: RealtimeLink | undefined;
let patience: ReturnType<typeof setTimeout> | undefined;

export function setTransport(next: RealtimeTransport): void {
  transport = next;
}

function setStatus(status: ConnectionState['status']): void {
  clearTimeout(patience);
  useConnection.setState({ status });
}

function awaitConnection(): void {
  const { status, hasNetwork } = useConnection.getState();
  if (status === 'offline' || !hasNetwork) return setStatus('offline');
  setStatus('connecting');
  patience = setTimeout(() => setStatus('offline'), PATIENCE_MS);
}

export function openLink(token: string): void {
  closeLink();
  awaitConnection();
  link = transport(token, {
    onConnect: () => {
      setStatus('online');
      resyncs.emit();
    },
    onDisconnect: () => setStatus('offline'),
    onUnauthorized: sessionRefused.emit,
    onEvent: serverEvents.emit,
  });
}

export function closeLink(): void {
  link?.close();
  link = undefined;
  setStatus('connecting');
}

/** Tries even with no network, as a server on the same machine needs none. */
export function reconnect(): void {
  if (!link) return;
  awaitConnection();
  link.restart();
}

export function networkChanged(hasNetwork: boolean): void {
  useConnection.setState({ hasNetwork });
  reconnect();
}
