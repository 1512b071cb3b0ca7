/** A fault that the operator can mend. The command prints its message alone, with no stack. */
export class StartupError extends Error {
  override name = 'StartupError';
}
