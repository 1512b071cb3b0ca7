import type { ServerEventName, ServerEventPayloads } from '@sales-chat/core';
import { io } from 'socket.io-client';
import { REQUEST_TIMEOUT_MS } from './client';
import { serverUrl } from './serverUrl';

export type ServerEvent = {
  [Name in ServerEventName]: { name: Name; payload: ServerEventPayloads[Name] };
}[ServerEventName];

export interface RealtimeListener {
  onConnect: () => void;
  onDisconnect: () => void;
  onUnauthorized: () => void;
  onEvent: (event: ServerEvent) => void;
}

export interface RealtimeLink {
  /** Drops the connection and makes a new one now, as the old one may be dead without knowing it. */
  restart: () => void;
  close: () => void;
}

/** Keeps a link up, through any outage, until it is closed or its token is refused. */
export type RealtimeTransport = (token: string, listener: RealtimeListener) => RealtimeLink;

const RECONNECT_DELAY_MS = 1000;

export const socketTransport: RealtimeTransport = (token, listener) => {
  const socket = io(serverUrl(), {
    auth: { token },
    forceNew: true,
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    timeout: REQUEST_TIMEOUT_MS,
    reconnectionDelay: RECONNECT_DELAY_MS,
  });
  let retry: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects by itself, except after the server has turned it away.
  const connectAgainIn = (delayMs: number): void => {
    clearTimeout(retry);
    retry = setTimeout(() => socket.connect(), delayMs);
  };

  socket.on('connect', listener.onConnect);
  socket.on('disconnect', (reason) => {
    if (reason === 'io client disconnect') return;
    listener.onDisconnect();
    if (reason === 'io server disconnect') connectAgainIn(0);
  });
  socket.on('connect_error', (error) => {
    if (error.message === 'unauthorized') return listener.onUnauthorized();
    listener.onDisconnect();
    if (!socket.active) connectAgainIn(RECONNECT_DELAY_MS * (1 + 2 * Math.random()));
  });
  socket.onAny((name, payload) => listener.onEvent({ name, payload } as ServerEvent));

  const close = (): void => {
    clearTimeout(retry);
    socket.disconnect();
  };
  return {
    close,
    restart: () => {
      close();
      socket.connect();
    },
  };
};
