import * as screens from './signedInScreens';

export type SignedInScreens = typeof screens;

/** On a phone they are part of the install, so they are always there. */
export const useSignedInScreens: (isNeeded: boolean) => SignedInScreens | undefined = () => screens;

export async function preloadSignedInScreens(): Promise<void> {}
