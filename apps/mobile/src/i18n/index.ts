export * from './commonStrings';
export * from './describeProblem';
export * from './language';
