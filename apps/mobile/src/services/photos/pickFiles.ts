import { MAX_PHOTO_BYTES, type ErrorCode } from '@sales-chat/core';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { newId } from '@/utils/ids';
import { keepPhoto, readPicked } from './photoFiles';

/** More than either channel shows, and small enough that a JPEG stays far below the upload limit. */
const LONGEST_SIDE = 2560;
/** A long screenshot keeps this width, or its words could not be read. */
const SHORTEST_SIDE = 1080;

/** How PNG, GIF, WebP and AVIF files begin. JPEG would turn their transparent parts black. */
const MAY_BE_TRANSPARENT = /^(.PNG|GIF8|RIFF|....ftypavif)/s;

interface PickedFile {
  id: string;
  name?: string;
}

interface PickedFiles {
  files: PickedFile[];
  /** Why a file was left out, if one was. */
  refusal?: ErrorCode;
}

/** `limit` is how many more the reply can take. `onChosen` is called once the picker has closed. */
type Picker = (limit: number, onChosen: () => void) => Promise<PickedFiles>;

async function beginningOf(file: Blob): Promise<string> {
  return String.fromCharCode(...new Uint8Array(await file.arrayBuffer()).subarray(0, 12));
}

async function keep(uri: string, name?: string): Promise<PickedFile> {
  const id = newId();
  await keepPhoto(id, uri);
  return { id, name };
}

/** Drawing it anew turns HEIC into JPEG, applies the rotation and leaves the location data behind. */
async function redraw(uri: string, format: SaveFormat): Promise<string> {
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  const { width, height } = image;
  const scale = Math.max(LONGEST_SIDE / Math.max(width, height), SHORTEST_SIDE / Math.min(width, height));
  if (scale < 1) {
    image = await ImageManipulator.manipulate(image)
      .resize({ width: Math.round(width * scale) })
      .renderAsync();
  }
  return (await image.saveAsync({ format, compress: 0.85 })).uri;
}

async function preparePhoto({ uri }: { uri: string }): Promise<PickedFile | ErrorCode> {
  const original = await readPicked(uri);
  if (original.size > MAX_PHOTO_BYTES) return 'photo_too_large';
  // The server lays a PNG on white.
  const format = MAY_BE_TRANSPARENT.test(await beginningOf(original)) ? SaveFormat.PNG : SaveFormat.JPEG;
  const redrawn = await redraw(uri, format).catch(() => undefined);
  if (!redrawn) return 'not_a_photo';
  // A PNG can grow past the limit when redrawn. The server removes location data too.
  return keep((await readPicked(redrawn)).size > MAX_PHOTO_BYTES ? uri : redrawn);
}

async function preparePdf({ uri, name }: { uri: string; name: string }): Promise<PickedFile | ErrorCode> {
  const file = await readPicked(uri);
  if (file.size > MAX_PHOTO_BYTES) return 'photo_too_large';
  return (await beginningOf(file)).includes('%PDF-') ? keep(uri, name) : 'not_a_photo';
}

async function prepareAll<Asset>(
  assets: Asset[],
  limit: number,
  prepare: (asset: Asset) => Promise<PickedFile | ErrorCode>,
): Promise<PickedFiles> {
  const picked: PickedFiles = { files: [], refusal: assets.length > limit ? 'too_many_photos' : undefined };
  for (const asset of assets.slice(0, limit)) {
    const outcome = await prepare(asset);
    if (typeof outcome === 'string') picked.refusal = outcome;
    else picked.files.push(outcome);
  }
  return picked;
}

export const pickPhotos: Picker = async (limit, onChosen) => {
  const options = { mediaTypes: ['images' as const], allowsMultipleSelection: true, selectionLimit: limit };
  // A browser's picker can hand over any file, which the library then throws on.
  const result = await launchImageLibraryAsync(options).catch(() => undefined);
  if (!result) return { files: [], refusal: 'not_a_photo' };
  onChosen();
  return prepareAll(result.assets ?? [], limit, preparePhoto);
};

export const pickDocuments: Picker = async (limit, onChosen) => {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', multiple: true, base64: false });
  onChosen();
  return prepareAll(assets ?? [], limit, preparePdf);
};
