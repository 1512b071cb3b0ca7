import { Directory, File, Paths } from 'expo-file-system';

// Only ids are stored, as iOS moves the app's folders with each update. Whatever reads a file here judges it
// by its content, so PNGs and PDFs share the folder and the ending.
const folder = (): Directory => new Directory(Paths.document, 'unsent-photos');
const fileOf = (id: string): File => new File(folder(), `${id}.jpg`);

export async function readPicked(uri: string): Promise<Blob> {
  return new File(uri);
}

/** Moves a photo out of the cache, which the system may empty at any time. */
export async function keepPhoto(id: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(uri).move(fileOf(id));
}

export async function readPhoto(id: string): Promise<Blob | undefined> {
  const file = fileOf(id);
  return file.exists ? file : undefined;
}

/** An address to show the photo from, and a function to call once it is off screen. */
export async function showPhoto(id: string): Promise<{ uri: string; release: () => void }> {
  return { uri: fileOf(id).uri, release: () => undefined };
}

export async function deletePhoto(id: string): Promise<void> {
  const file = fileOf(id);
  if (file.exists) file.delete();
}
