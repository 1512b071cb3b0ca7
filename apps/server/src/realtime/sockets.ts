import type { Server as HttpServer } from 'node:http';
import { Server, type Socket } from 'socket.io';
import { findIdentities, type Identity } from '../auth/identity.ts';
import { resumeSession } from '../auth/sessions.ts';
import type { Context } from '../context.ts';
import { isRefusedLocally } from '../http/local-guard.ts';
import { memberRooms, type Notice, sessionRoom, userRoom } from '../notices.ts';

/** Enough for the burst of events when thousands of clients change hands in one commit. */
export const MAX_QUEUED_EVENTS = 20_000;

type SocketContext = Pick<Context, 'db' | 'log' | 'now' | 'settings'>;

/** This process's sockets. Their rooms mirror what the database lets each person see. */
export class Sockets {
  readonly io: Server;

  constructor(
    http: HttpServer,
    private readonly context: SocketContext,
  ) {
    this.io = new Server(http, {
      serveClient: false,
      // Clients send nothing but their token.
      maxHttpBufferSize: 10_000,
      allowRequest: (request, answer) => answer(null, !isRefusedLocally(request, context.settings.mode)),
    });
  }

  /** Not part of the constructor, as the cluster's adapter must be set before any socket joins a room. */
  acceptConnections(): void {
    this.io.use((socket, next) => void this.identify(socket).then(next));
    this.io.on('connection', (socket) => {
      joinWrites(socket);
      closeWhenFarBehind(socket);
      moveTo(socket, roomsOf(socket.data as Identity));
      // A sign-out or role change during the handshake would have missed this socket, so check again.
      void this.recheck(socket);
    });
  }

  deliver(notices: Notice[]): void {
    const { rooms } = this.io.sockets.adapter;
    for (const notice of notices) {
      if (notice.type === 'disconnect') {
        this.io.local.in(notice.room).disconnectSockets();
      } else if (notice.type === 'set-rooms') {
        for (const id of rooms.get(userRoom(notice.userId)) ?? []) {
          const socket = this.io.sockets.sockets.get(id);
          if (socket) moveTo(socket, notice.rooms);
        }
      } else if (notice.to.some((room) => rooms.has(room))) {
        this.io.local.to(notice.to).except(notice.except).emit(notice.event, notice.payload);
      }
    }
  }

  /** After notices may have been lost: checks each socket's rights again, and has its app fetch again. */
  async resynchronise(): Promise<void> {
    for (const socket of [...this.io.sockets.sockets.values()]) {
      await this.recheck(socket);
      socket.emit('inbox:stale', {});
    }
  }

  /** Closes the transports, which unlike a disconnect makes the apps come back by themselves. */
  close(): void {
    this.io.engine.close();
  }

  /** Gives the error with which to refuse the socket, if there is one. */
  private async identify(socket: Socket): Promise<Error | undefined> {
    const token: unknown = socket.handshake.auth.token;
    try {
      socket.data = typeof token === 'string' && (await resumeSession(this.context, token));
      return socket.data ? undefined : new Error('unauthorized');
    } catch (error) {
      this.context.log.error({ err: error }, 'A socket could not be checked');
      return new Error('unavailable');
    }
  }

  private async recheck(socket: Socket): Promise<void> {
    try {
      const [identity] = await findIdentities(this.context.db, 's.id', (socket.data as Identity).sessionId);
      if (!identity) socket.disconnect();
      else if (socket.connected) moveTo(socket, roomsOf(identity));
    } catch {
      socket.conn.close();
    }
  }
}

const roomsOf = ({ user, company }: Identity): string[] => memberRooms(user, company?.id);

function moveTo(socket: Socket, rooms: string[]): void {
  const { user, sessionId } = socket.data as Identity;
  const wanted = [socket.id, userRoom(user.userId), sessionRoom(sessionId), ...rooms];
  for (const room of socket.rooms) if (!wanted.includes(room)) void socket.leave(room);
  void socket.join(wanted);
}

/**
 * Sends the events that have queued for a phone in one TCP write. Engine.IO makes one for each, and with a
 * thousand phones those system calls were over half of the server's time.
 */
function joinWrites({ conn }: Socket): void {
  const tcp = conn.request.socket;
  conn.on('flush', () => tcp.cork()).on('drain', () => tcp.uncork());
}

/** A phone that stops reading must not fill the server's memory. Its app reconnects and fetches again. */
function closeWhenFarBehind({ conn }: Socket): void {
  let queued = 0;
  conn.on('flush', () => (queued = 0));
  conn.on('packetCreate', () => {
    if (++queued > MAX_QUEUED_EVENTS) conn.close(true);
  });
}
