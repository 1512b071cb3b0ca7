import type { ErrorClasses } from '../shared/failures.ts';

const PERMISSION_ERRORS = Array.from({ length: 100 }, (_, offset) => 200 + offset);

export const MESSENGER_ERRORS: ErrorClasses = {
  window_closed: [131047],
  access_lost: [0, 3, 10, 190, ...PERMISSION_ERRORS, 368, 131005, 131031, 131042, 131045],
  channel_busy: [2, 4, 80007, 130429, 131016, 131048, 131056, 131057, 133004],
  unconfirmed: [1, 131000],
  refused: [100, 130472, 130497, 131008, 131009, 131021, 131026, 131030, 131051, 131052, 131053, 131062],
};
