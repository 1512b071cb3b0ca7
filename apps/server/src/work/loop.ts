import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

export interface Stoppable {
  /** Resolves once the work under way has ended. */
  stop(): Promise<void>;
}

export interface Loop extends Stoppable {
  wake(): void;
}

/**
 * Runs one round at a time: now, when woken, while a round reports more to do, and otherwise every `everyMs`.
 * `pauseMs` after a round lets a burst of wakes share the next one.
 */
export function startLoop(
  options: { name: string; everyMs: number; log: Logger; pauseMs?: number },
  round: () => Promise<boolean | void>,
): Loop {
  let running: Promise<void> | null = null;
  let wanted = false;
  let pausedByError = false;
  let stopped = false;

  async function drain(): Promise<void> {
    while (wanted && !stopped) {
      wanted = false;
      try {
        if (await round()) wanted = true;
        else if (options.pauseMs) await sleep(options.pauseMs);
        // The embedded database never yields to the network, so requests get their turn between rounds.
        if (wanted) await setImmediate();
      } catch (error) {
        options.log.error({ err: error }, `${options.name} failed, and will be tried again`);
        // Waiting for the next poll keeps a busy server from hammering whatever is down.
        wanted = false;
        pausedByError = true;
      }
    }
    running = null;
  }

  function wake(): void {
    if (stopped || pausedByError) return;
    wanted = true;
    running ??= drain();
  }

  const timer = setInterval(() => {
    pausedByError = false;
    wake();
  }, options.everyMs);
  wake();

  return {
    wake,
    async stop() {
      stopped = true;
      clearInterval(timer);
      await running;
    },
  };
}
