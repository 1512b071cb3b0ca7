/** A time on the morning on which the cases are set. */
export const at = (clock: string) => new Date(`2027-01-04T${clock}Z`);
export const iso = (clock: string) => at(clock).toISOString();
