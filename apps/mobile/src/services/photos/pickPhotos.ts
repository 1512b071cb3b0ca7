import { MAX_PHOTO_BYTES, type ErrorCode } from '@sales-chat/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { newId } from '@/utils/ids';
import { keepPhoto, sizeOfPicked } from './photoFiles';

/** More than either channel shows, and small enough that the JPEG stays far below the upload limit. */
const LONGEST_SIDE = 2560;

export interface PickedPhotos {
  photos: { id: string }[];
  /** Why a photo was left out, if one was. */
  refusal?: ErrorCode;
}

/** Drawing it anew turns HEIC into JPEG, applies the rotation and leaves the location data behind. */
async function redraw(uri: string): Promise<string> {
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_SIDE) {
    const size = image.width > image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
    image = await ImageManipulator.manipulate(image).resize(size).renderAsync();
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}

async function prepare({ uri, fileSize }: ImagePickerAsset): Promise<{ id: string } | ErrorCode> {
  if ((fileSize ?? (await sizeOfPicked(uri))) > MAX_PHOTO_BYTES) return 'photo_too_large';
  const jpeg = await redraw(uri).catch(() => undefined);
  if (!jpeg) return 'not_a_photo';
  const id = newId();
  await keepPhoto(id, jpeg);
  return { id };
}

export async function pickPhotos(limit: number, onChosen: () => void): Promise<PickedPhotos> {
  if (limit < 1) return { photos: [], refusal: 'too_many_photos' };
  const options = { mediaTypes: ['images' as const], allowsMultipleSelection: true, selectionLimit: limit };
  // A browser's picker can hand over any file, which the library then throws on.
  const result = await launchImageLibraryAsync(options).catch(() => undefined);
  if (!result) return { photos: [], refusal: 'not_a_photo' };

  onChosen();
  const assets = result.assets ?? [];
  const picked: PickedPhotos = { photos: [], refusal: assets.length > limit ? 'too_many_photos' : undefined };
  for (const asset of assets.slice(0, limit)) {
    const outcome = await prepare(asset);
    if (typeof outcome === 'string') picked.refusal = outcome;
    else picked.photos.push(outcome);
  }
  return picked;
}
