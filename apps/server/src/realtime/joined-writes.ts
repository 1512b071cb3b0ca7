import type { Socket } from 'socket.io';

/**
 * Sends all of a commit's events to a phone in one TCP write. Engine.IO makes one for each, and with a
 * thousand phones those system calls were over half of the server's time.
 */
export function joinWrites({ conn }: Socket): void {
  const tcp = conn.request.socket;
  conn.on('packetCreate', () => {
    const { transport } = conn;
    if (transport.name !== 'websocket' || !transport.writable) return;
    // Packets queue while a transport is busy, and leave together when it says that it is ready.
    transport.writable = false;
    process.nextTick(() => {
      tcp.cork();
      transport.writable = true;
      transport.emit('ready');
      tcp.uncork();
    });
  });
}
