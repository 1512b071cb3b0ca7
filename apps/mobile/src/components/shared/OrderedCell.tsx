// A phone's screen reader follows the places of rows, so the list's own cell will do.
export { View as OrderedCell } from 'react-native';
