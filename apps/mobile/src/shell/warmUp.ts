import * as core from '@sales-chat/core';

const DELAY_MS = 800;

/**
 * A browser runs a module at its first use. The slowest, the schemas and the form library, are run once the
 * first screen has settled, so that no tap waits for them. Returns the function that calls it off.
 */
export function warmUp(): () => void {
  const timer = setTimeout(() => {
    Object.values(core);
    require('react-hook-form');
  }, DELAY_MS);
  return () => clearTimeout(timer);
}
