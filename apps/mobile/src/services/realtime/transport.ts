import type { ServerEventName, ServerEventPayloads } from '@sales-chat/core';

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
