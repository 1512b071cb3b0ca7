import { createStore, del, get, set } from 'idb-keyval';

const photos = createStore('sales-chat-photos-v1', 'unsent');

export async function readPicked(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function keepPhoto(id: string, uri: string): Promise<void> {
  await set(id, await readPicked(uri), photos);
  URL.revokeObjectURL(uri);
}

export function readPhoto(id: string): Promise<Blob | undefined> {
  return get<Blob>(id, photos);
}

export async function showPhoto(id: string): Promise<{ uri: string; release: () => void }> {
  const uri = URL.createObjectURL((await readPhoto(id)) ?? new Blob());
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export function deletePhoto(id: string): Promise<void> {
  return del(id, photos);
}
