import type { Notice } from '../notices.ts';

export interface Bundle {
  origin: string;
  number: number;
  notices: Notice[];
}

const GAP_WAIT_MS = 2000;
const SILENCE_MS = 10_000;

/**
 * What one other process has published. The adapter can reorder bundles, and drops them silently while the
 * database is away, so they are numbered: a gap that does not close, or silence, means that some were lost.
 */
export class PeerStream {
  private readonly early = new Map<number, Notice[]>();
  private next: number;
  private heardAt = performance.now();
  private stalledAt: number | null = null;

  constructor(
    firstNumber: number,
    private readonly deliver: (notices: Notice[]) => void,
  ) {
    this.next = firstNumber;
  }

  receive({ number, notices }: Bundle): void {
    this.heardAt = performance.now();
    if (number < this.next) return;
    this.early.set(number, notices);
    for (let ready; (ready = this.early.get(this.next)); this.next++) {
      this.early.delete(this.next);
      this.stalledAt = null;
      this.deliver(ready);
    }
    if (this.early.size > 0) this.stalledAt ??= this.heardAt;
  }

  get broken(): boolean {
    const now = performance.now();
    return now - this.heardAt > SILENCE_MS || now - (this.stalledAt ?? now) > GAP_WAIT_MS;
  }
}
