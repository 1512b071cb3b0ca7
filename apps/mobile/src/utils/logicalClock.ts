let latest = 0;

/**
 * A counter that orders what happens on this phone. The answer to a request is at least as new as
 * anything that the phone received before it made the request, whatever the clocks say.
 */
export function nextLogicalTime(): number {
  return ++latest;
}
