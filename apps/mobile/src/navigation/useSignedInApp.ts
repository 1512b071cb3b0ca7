import { SignedInApp } from './SignedInApp';

/** A phone has one bundle, so there is nothing to download. */
export const useSignedInApp: (isNeeded: boolean) => typeof SignedInApp | undefined = () => SignedInApp;

export async function preloadSignedInApp(): Promise<void> {}
