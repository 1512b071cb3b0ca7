import { countBy } from 'es-toolkit';
import type { Logger } from 'pino';

/** Work under way, capped per channel so that a hanging one cannot take every slot. */
export class ChannelLimiter {
  private readonly running = new Map<string, { channelId: string; ended: Promise<void> }>();

  constructor(
    private readonly perChannel: number,
    private readonly log: Logger,
    private readonly onFreed: () => void,
  ) {}

  get busyIds(): string[] {
    return [...this.running.keys()];
  }

  get fullChannelIds(): string[] {
    const loads = countBy([...this.running.values()], ({ channelId }) => channelId);
    return Object.entries(loads).flatMap(([channelId, load]) => (load >= this.perChannel ? channelId : []));
  }

  /** Resolves when that work ends, even if it fails. */
  underWay(id: string): Promise<void> | undefined {
    return this.running.get(id)?.ended;
  }

  hasRoom(channelId: string): boolean {
    return !this.fullChannelIds.includes(channelId);
  }

  /** Does nothing if that id is under way or its channel is full. */
  run(id: string, channelId: string, work: () => Promise<void>): void {
    if (!this.running.has(id) && this.hasRoom(channelId)) this.start(id, channelId, work);
  }

  /** For work that can no longer be put off, whatever the load. */
  start(id: string, channelId: string, work: () => Promise<void>): void {
    const ended = work()
      .finally(() => this.running.delete(id))
      .then(this.onFreed, (err: unknown) =>
        this.log.error({ err, id }, 'Background work failed, and stays queued'),
      );
    this.running.set(id, { channelId, ended });
  }

  async finished(): Promise<void> {
    while (this.running.size > 0) await Promise.all([...this.running.values()].map(({ ended }) => ended));
  }
}
