import type { ServerEventName, ServerEventPayloads } from '@sales-chat/core';
import { createSignal, type Unsubscribe } from '../signal';
import type { ServerEvent } from './transport';

export const serverEvents = createSignal<ServerEvent>();
export const resyncs = createSignal();

export function onServerEvent<Name extends ServerEventName>(
  name: Name,
  listener: (payload: ServerEventPayloads[Name]) => void,
): Unsubscribe {
  return serverEvents.listen((event) => {
    if (event.name === name) listener(event.payload as ServerEventPayloads[Name]);
  });
}

/** Events may have been missed (a reconnect, a return to the foreground): fetch again what is on screen. */
export const onResync = resyncs.listen;
