import { randomUUID } from 'node:crypto';
import { SECOND } from '@sales-chat/core';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Notice } from '../notices.ts';
import type { Sockets } from './sockets.ts';

interface Bundle {
  origin: string;
  number: number;
  notices: Notice[];
}

const GAP_WAIT_MS = 2000;
const SILENCE_MS = 10_000;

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

  /** Tells the others that this process is alive. If any of their notices were lost, has the apps fetch again. */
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

/**
 * What one other process has published. The adapter can reorder bundles, and drops them silently while the
 * database is away, so they are numbered: a gap that does not close, or silence, means that some were lost.
 */
export class PeerStream {
  private readonly early = new Map<number, Notice[]>();
  private next: number;
  private lastReceivedAt = performance.now();
  private stalledAt: number | null = null;

  constructor(
    firstNumber: number,
    private readonly deliver: (notices: Notice[]) => void,
  ) {
    this.next = firstNumber;
  }

  receive({ number, notices }: Bundle): void {
    this.lastReceivedAt = performance.now();
    if (number < this.next) return;
    this.early.set(number, notices);
    for (let ready; (ready = this.early.get(this.next)); this.next++) {
      this.early.delete(this.next);
      this.stalledAt = null;
      this.deliver(ready);
    }
    if (this.early.size > 0) this.stalledAt ??= this.lastReceivedAt;
  }

  get broken(): boolean {
    const now = performance.now();
    return now - this.lastReceivedAt > SILENCE_MS || now - (this.stalledAt ?? now) > GAP_WAIT_MS;
  }
}
