export interface Paced {
  (): void;
  /** Runs a call that is being held back, now. */
  flush: () => void;
  cancel: () => void;
}

/** Runs `work` once, `delayMs` after the first of any number of calls. */
export function paced(work: () => void, delayMs: number): Paced {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancel = (): void => {
    clearTimeout(timer);
    timer = undefined;
  };
  const flush = (): void => {
    if (timer === undefined) return;
    cancel();
    work();
  };
  return Object.assign(() => void (timer ??= setTimeout(flush, delayMs)), { flush, cancel });
}

/** For work whose failure needs no word, as the next reconnect or launch does it again. */
export function bestEffort(work: Promise<unknown>): Promise<void> {
  return work.then(
    () => undefined,
    () => undefined,
  );
}
