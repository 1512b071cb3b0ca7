import type { ServerEventName, ServerEventPayloads } from '@sales-chat/core';
import { act } from '@testing-library/react-native';
import type { RealtimeListener, RealtimeTransport, ServerEvent } from '@/services/api/socket';

/** The socket, in process: the test decides which events arrive, and when. */
export function emitterTransport() {
  let listener: RealtimeListener | undefined;
  let isUp = true;
  const announce = () => (isUp ? listener?.onConnect() : listener?.onDisconnect());

  const transport: RealtimeTransport = (_token, next) => {
    listener = next;
    setTimeout(announce);
    return { restart: () => setTimeout(announce), close: () => (listener = undefined) };
  };

  return {
    transport,
    emit<Name extends ServerEventName>(name: Name, payload: ServerEventPayloads[Name]) {
      act(() => listener?.onEvent({ name, payload } as ServerEvent));
    },
    setUp(up: boolean) {
      isUp = up;
      announce();
    },
  };
}
