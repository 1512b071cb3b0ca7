import { randomUUID } from 'node:crypto';
import { SECOND } from '@sales-chat/core';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Notice } from '../notices.ts';
import { type Bundle, PeerStream } from './peer-stream.ts';
import type { Sockets } from './sockets.ts';

/** Passes notices between the processes on one PostgreSQL: one message a commit, and none while alone. */
export class Cluster {
  private readonly origin = randomUUID();
  private readonly peers = new Map<string, PeerStream>();
  private readonly heartbeat: NodeJS.Timeout;
  private published = 0;

  constructor(
    private readonly sockets: Sockets,
    pool: pg.Pool,
    log: Logger,
  ) {
    const errorHandler = (error: Error): void =>
      log.debug({ err: error }, 'A notice did not cross processes');
    sockets.io.adapter(createAdapter(releasingDeadListeners(pool), { errorHandler }));
    sockets.io.on('bundle', (bundle: Bundle) => this.receive(bundle));
    this.heartbeat = setInterval(() => this.beat(), SECOND);
  }

  publish(notices: Notice[]): void {
    // With no peers nothing is sent, but the number rises, so that a process just starting can tell that it
    // missed some.
    if (this.peers.size === 0) this.published++;
    else this.send(notices);
  }

  beat(): void {
    this.send([]);
    const broken = [...this.peers].filter(([, peer]) => peer.broken);
    for (const [origin] of broken) this.peers.delete(origin);
    if (broken.length > 0) void this.sockets.resynchronise();
  }

  close(): void {
    clearInterval(this.heartbeat);
    void this.sockets.io.sockets.adapter.close();
  }

  private send(notices: Notice[]): void {
    const bundle: Bundle = { origin: this.origin, number: ++this.published, notices };
    this.sockets.io.serverSideEmit('bundle', bundle);
  }

  private receive(bundle: Bundle): void {
    let peer = this.peers.get(bundle.origin);
    if (!peer) {
      peer = new PeerStream(bundle.number, (notices) => this.sockets.deliver(notices));
      this.peers.set(bundle.origin, peer);
      this.send([]);
      if (bundle.number > 1) void this.sockets.resynchronise();
    }
    peer.receive(bundle);
  }
}

/** The adapter never gives back a listening connection that died, so each restart would shrink the pool. */
function releasingDeadListeners(pool: pg.Pool): pg.Pool {
  const connect = async (): Promise<pg.PoolClient> => {
    const client = await pool.connect();
    return client.once('end', () => client.release(true));
  };
  return { connect, query: pool.query.bind(pool) } as pg.Pool;
}
