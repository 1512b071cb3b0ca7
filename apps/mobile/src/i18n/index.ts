export * from './defineStrings';
export * from './describeProblem';
export * from './strings/common';
export * from './useStrings';
