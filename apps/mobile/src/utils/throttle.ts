export interface Throttled {
  (): void;
  /** Runs a call that is being held back, now. */
  flush: () => void;
  cancel: () => void;
}

/** Runs `work` once, `delayMs` after the first of any number of calls. */
export function throttle(work: () => void, delayMs: number): Throttled {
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
