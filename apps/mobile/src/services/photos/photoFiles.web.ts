import { createStore, del, get, set } from 'idb-keyval';

const photos = createStore('sales-chat-photos-v1', 'unsent');

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export async function sizeOfPicked(uri: string): Promise<number> {
  return (await blobAt(uri)).size;
}

export async function keepPhoto(id: string, uri: string): Promise<void> {
  await set(id, await blobAt(uri), photos);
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
