import type { ProfileChange } from '@sales-chat/core';
import { api } from '@/services/api';
import { setMe } from '@/stores/session';

export async function saveProfile(change: ProfileChange): Promise<void> {
  setMe(await api.updateMe(change));
}
