import { build } from '../../scripts/lib/set-up.mjs';

// So that a run of these tests alone never drives an out-of-date export.
export const setup = () => build();
