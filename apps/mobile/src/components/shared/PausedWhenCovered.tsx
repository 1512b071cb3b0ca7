// A phone keeps a covered screen's layout, so there is nothing to pause.
export { Fragment as PausedWhenCovered } from 'react';
