let latest = 0;

/**
 * A counter that orders what happens on this phone. The answer to a request is at least as new as
 * anything that the phone received before it made the request, whatever the clocks say.
 */
export function nextLogicalTime(): number {
  return ++latest;
}

/** The request time of an event, which nobody requested, and the arrival time of what came from the cache. */
export const NO_LOGICAL_TIME = 0;

export interface Versioned {
  version: number;
  receivedAt: number;
}

/**
 * Whether an incoming copy replaces the one held: it has a higher version, or was requested after the held
 * one arrived. The second rule accepts a lower version, as a server restored from a backup gives.
 */
export function supersedes(held: Versioned | undefined, version: number, requestedAt: number): boolean {
  return !held || version > held.version || held.receivedAt < requestedAt;
}
