import { createSignal } from '../signal';
import type { ServerEvent } from './transport';

export const serverEvents = createSignal<ServerEvent>();
export const resyncs = createSignal();

/** Events may have been missed (a reconnect, a return to the foreground): fetch again what is on screen. */
export const onResync = resyncs.listen;
