import { laterPart } from '@/hooks/laterPart';
import { readSession } from '@/stores/session/credentials';

const screens = laterPart(() => import('./signedInScreens'));

export const useSignedInScreens = screens.usePart;

/** Lets the screens arrive while the session's cache is being read. */
export async function preloadSignedInScreens(): Promise<void> {
  if (await readSession()) screens.load();
}
