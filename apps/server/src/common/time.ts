export const plus = (time: Date, milliseconds: number): Date => new Date(time.getTime() + milliseconds);
export const laterOf = (a: Date | null, b: Date): Date => (a && a > b ? a : b);
export const toDate = (epoch: number | null): Date | null => (epoch === null ? null : new Date(epoch));
export const toEpoch = (time: Date | null): number | null => time?.getTime() ?? null;
export const toIso = (time: Date | null): string | null => time?.toISOString() ?? null;

/** A channel's clock may run ahead of ours, and a wait cannot start in the future. */
export const cappedAt = (arrival: Date, channelTime: number | null): Date =>
  new Date(Math.min(channelTime ?? Infinity, arrival.getTime()));
