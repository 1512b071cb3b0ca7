interface Waiting<Item> {
  item: Item;
  settle: (outcome: Promise<void>) => void;
}

/**
 * Group commit. An item that arrives while a batch is running joins the next one, so a lone item waits for
 * nothing and a crowd shares one transaction. For each item in order, `run` gives a function that finishes it.
 */
export class Batcher<Item> {
  private readonly waiting: Waiting<Item>[] = [];
  private running = false;

  constructor(
    private readonly maxItems: number,
    private readonly run: (items: Item[]) => Promise<(() => Promise<void>)[]>,
  ) {}

  add(item: Item): Promise<void> {
    return new Promise((settle) => {
      this.waiting.push({ item, settle });
      if (!this.running) void this.drain();
    });
  }

  private async drain(): Promise<void> {
    this.running = true;
    while (this.waiting.length > 0) {
      // The embedded database never yields to the network, so without this no batch would ever form.
      await new Promise(setImmediate);
      const batch = this.waiting.splice(0, this.maxItems);
      const finishers = this.run(batch.map(({ item }) => item));
      batch.forEach(({ settle }, index) => settle(finishers.then((all) => all[index]?.())));
      await finishers.catch(() => undefined);
    }
    this.running = false;
  }
}
