import type { User } from '@sales-chat/core';
import { Image } from 'expo-image';
import { actionShelf, draftShelf } from '@/services/outbox/actions';
import { deletePhoto } from '@/services/photos/photoFiles';
import { clearCachedConversations, meShelf } from '@/services/storage/cache';
import { loadCache, stopCaching } from './cache';
import { channels } from './channels';
import { loadDrafts, resetDrafts } from './drafts';
import { resetHistories } from './histories';
import { resetInbox } from './inbox';
import { loadOutbox, resetOutbox } from './outbox';
import { team } from './team';

export async function loadUserData(user: User): Promise<void> {
  await Promise.all([loadCache(user), loadOutbox(user.userId), loadDrafts(user.userId)]);
}

export function unloadUserData(): void {
  resetOutbox();
  resetDrafts();
  resetInbox();
  resetHistories();
  channels.reset();
  team.reset();
  stopCaching();
}

export async function eraseUserData(userId: string, { keepUnsent }: { keepUnsent: boolean }): Promise<void> {
  await Promise.allSettled([
    meShelf.clear(userId),
    clearCachedConversations(userId),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    keepUnsent ? undefined : eraseUnsent(userId),
  ]);
}

async function eraseUnsent(userId: string): Promise<void> {
  const unsent = [
    ...(await actionShelf.readAll(userId)).values(),
    ...(await draftShelf.readAll(userId)).values(),
  ];
  await Promise.all([actionShelf.clear(userId), draftShelf.clear(userId)]);
  await Promise.all(
    unsent.flatMap((item) => ('photos' in item ? item.photos : [])).map(({ id }) => deletePhoto(id)),
  );
}
