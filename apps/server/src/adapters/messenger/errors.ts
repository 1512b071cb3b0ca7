import { type CallFailure, type ErrorClasses, readFailure } from '../shared/failures.ts';
import type { Fields } from '../shared/lenient-json.ts';

const PERMISSION_ERRORS = Array.from({ length: 100 }, (_, offset) => 200 + offset);

export const MESSENGER_ERRORS: ErrorClasses = [
  { code: 'window_closed', errors: [131047] },
  { code: 'access_lost', errors: [0, 190] },
  { code: 'access_lost', cause: 'no_permission', errors: [3, 10, ...PERMISSION_ERRORS, 131005] },
  { code: 'account_blocked', cause: 'billing', errors: [131042] },
  { code: 'account_blocked', cause: 'number_unusable', errors: [33, 131037, 131045, 133010] },
  { code: 'account_blocked', cause: 'account_restricted', errors: [368, 131031] },
  { code: 'channel_busy', errors: [2, 4, 80007, 130429, 131016, 131057, 133004] },
  { code: 'channel_busy', cause: 'too_fast_for_client', errors: [131056] },
  { code: 'unconfirmed', errors: [1, 131000] },
  { code: 'refused', cause: 'client_unreachable', errors: [131026] },
  { code: 'refused', cause: 'not_a_test_recipient', errors: [131030] },
  { code: 'refused', cause: 'sending_limited', errors: [131048, 131063, 131064] },
  { code: 'refused', cause: 'marketing_withheld', errors: [130472, 131049] },
  { code: 'refused', cause: 'marketing_stopped', errors: [131050] },
  { code: 'refused', cause: 'template_unusable', errors: [132001, 132007, 132015, 132016] },
  { code: 'refused', cause: 'template_mismatch', errors: [132000, 132005, 132012, 132018] },
  { code: 'refused', cause: 'wrong_business_account', errors: ['100/2388339'] },
  { code: 'refused', errors: [100, 130497, 131008, 131009, 131021, 131051, 131052, 131053, 131062] },
];

/** A failed status is final, so it is never classed as busy or unconfirmed. */
export function readStatusFailure(error: Fields): CallFailure {
  const failure = readFailure(error, MESSENGER_ERRORS, 'refused');
  const isOpen = failure.code === 'channel_busy' || failure.code === 'unconfirmed';
  return isOpen ? { ...failure, code: 'refused' } : failure;
}
