import * as core from '@sales-chat/core';
import * as forms from 'react-hook-form';

const DELAY_MS = 800;

/**
 * A browser runs a module at its first use. The slowest, the schemas and the form library, are run once the
 * first screen has settled, so that no tap waits for them. Returns the function that calls it off.
 */
export function warmUp(): () => void {
  const timer = setTimeout(() => {
    [core, forms].forEach((module) => Object.values(module));
  }, DELAY_MS);
  return () => clearTimeout(timer);
}
