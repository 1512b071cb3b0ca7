import { laterPart } from '@/hooks/shared/laterPart';

export const useSignedInScreens = laterPart(() => import('./signedInScreens'));
