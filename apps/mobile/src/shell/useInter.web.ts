/** A browser fetches the font by itself, and draws in another until it is there. */
export const useInter = (): boolean => true;
