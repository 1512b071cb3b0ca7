import type { Logger } from 'pino';

/** Work under way, capped per channel so that a hanging one cannot take every slot. */
export class ChannelLimiter {
  private readonly running = new Map<string, Promise<void>>();
  private readonly load = new Map<string, number>();

  constructor(
    private readonly perChannel: number,
    private readonly log: Logger,
    private readonly onFreed: () => void,
  ) {}

  get busyIds(): string[] {
    return [...this.running.keys()];
  }

  get fullChannelIds(): string[] {
    return [...this.load].filter(([, load]) => load >= this.perChannel).map(([channelId]) => channelId);
  }

  /** Resolves when the work ends, also if it fails. */
  underWay(id: string): Promise<void> | undefined {
    return this.running.get(id);
  }

  hasRoom(channelId: string): boolean {
    return (this.load.get(channelId) ?? 0) < this.perChannel;
  }

  /** Does nothing if that id is under way or its channel is full. */
  run(id: string, channelId: string, work: () => Promise<void>): void {
    if (!this.running.has(id) && this.hasRoom(channelId)) this.start(id, channelId, work);
  }

  /** For work that can no longer be put off, whatever the load. */
  start(id: string, channelId: string, work: () => Promise<void>): void {
    this.load.set(channelId, (this.load.get(channelId) ?? 0) + 1);
    const started = work()
      .then(
        () => true,
        (error: unknown) => this.log.error({ err: error, id }, 'Background work failed, and stays queued'),
      )
      .then((succeeded) => {
        this.running.delete(id);
        this.load.set(channelId, (this.load.get(channelId) ?? 1) - 1);
        if (succeeded) this.onFreed();
      });
    this.running.set(id, started);
  }

  async finished(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running.values());
  }
}
