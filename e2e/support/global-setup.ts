// So that a run of these tests alone never drives an out-of-date export.
export { build as setup } from '../../scripts/lib/set-up.mjs';
