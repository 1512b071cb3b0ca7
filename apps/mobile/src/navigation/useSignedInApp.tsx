import type { ReactElement } from 'react';
import { SignedInApp } from './SignedInApp';

/** A phone has one bundle, so there is nothing to download. */
export const useSignedInApp: (isNeeded: boolean) => ReactElement | undefined = () => <SignedInApp />;

export async function preloadSignedInApp(): Promise<void> {}
