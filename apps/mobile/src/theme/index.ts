export type { ColorRole } from './colors';
export { fonts } from './fonts';
export * from './typography';
export * from './useTheme';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { xs: 6, sm: 8, md: 12, group: 14, lg: 16, xl: 20, full: 999 } as const;

export const TOUCH_TARGET = 44;
/** Children side by side, level with one another. */
export const ROW = { flexDirection: 'row', alignItems: 'center' } as const;
export const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;
/** On a desktop window or a tablet, the app keeps a phone's proportions. */
export const MAX_APP_WIDTH = 520;
