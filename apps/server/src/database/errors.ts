function sqlState(error: unknown): string {
  return error instanceof Error && 'severity' in error && 'code' in error ? String(error.code) : '';
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof Error && 'constraint' in error && error.constraint === constraint;
}

/** A deadlock, or a row that another transaction inserted first: running again will succeed. */
export function lostRace(error: unknown): boolean {
  return ['40P01', '23505'].includes(sqlState(error));
}

/** The database refused a value, as opposed to being out of reach. */
export function refusedData(error: unknown): boolean {
  return /^(22|23|54)/.test(sqlState(error));
}

/** Another transaction held a lock for longer than ours may wait. */
export function isLockTimeout(error: unknown): boolean {
  return sqlState(error) === '55P03';
}
