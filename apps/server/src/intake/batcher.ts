import { setImmediate } from 'node:timers/promises';

interface Batch<Item, Result> {
  items: Item[];
  result: Promise<Result>;
}

/**
 * Group commit. Batches with the same key run one at a time, and an item that arrives while one is running joins
 * the next. So a lone item waits for nothing, and a crowd shares one transaction.
 */
export class Batcher<Item, Result> {
  private readonly newest = new Map<string, Batch<Item, Result>>();
  private readonly started = new WeakSet<Item[]>();

  constructor(
    private readonly mostItems: number,
    private readonly run: (items: [Item, ...Item[]]) => Promise<Result>,
  ) {}

  /** Gives the result of the whole batch. */
  add(key: string, item: Item): Promise<Result> {
    const newest = this.newest.get(key);
    if (newest && !this.started.has(newest.items) && newest.items.length < this.mostItems) {
      newest.items.push(item);
      return newest.result;
    }
    const items: [Item, ...Item[]] = [item];
    const result = this.runAfter(newest?.result, items).finally(() => {
      if (this.newest.get(key)?.items === items) this.newest.delete(key);
    });
    this.newest.set(key, { items, result });
    return result;
  }

  private async runAfter(previous: Promise<Result> | undefined, items: [Item, ...Item[]]): Promise<Result> {
    await Promise.allSettled([previous]);
    // The embedded database never yields to the network, so without this no batch would ever form.
    await setImmediate();
    this.started.add(items);
    return this.run(items);
  }
}
