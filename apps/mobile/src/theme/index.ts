export type { ColorRole, Colors } from './colors';
export { fonts } from './fonts';
export * from './metrics';
export * from './typography';
export * from './useTheme';
