let latest = 0;

/**
 * A counter that orders what happens on this phone. The answer to a request is at least as new as
 * anything that the phone heard before it asked, whatever the clocks say.
 */
export function nextMoment(): number {
  return ++latest;
}

/** The moment of an event, which nobody asked for, and of what was read from the cache. */
export const NO_MOMENT = 0;

export interface Heard {
  version: number;
  heardAt: number;
}

/** Asking later wins even over a higher version, so that a server restored from a backup is believed. */
export function supersedes(held: Heard | undefined, version: number, askedAt: number): boolean {
  return !held || version > held.version || held.heardAt < askedAt;
}
