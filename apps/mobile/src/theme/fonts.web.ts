/** The web build declares it in the page, as one small file for each script (scripts/build-web.mjs). */
const fontFamily = '"Inter Variable", sans-serif';

export const fonts = {
  regular: { fontFamily, fontWeight: '400' },
  medium: { fontFamily, fontWeight: '500' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
} as const;

/** A browser fetches the font by itself, and draws in another until it is there. */
export const useFontsReady = (): boolean => true;
