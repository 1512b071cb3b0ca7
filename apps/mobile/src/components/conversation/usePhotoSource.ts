import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { imageSourceOf } from '@/services/device/links';
import { showPhoto } from '@/services/photos/photoFiles';
import type { PhotoAddress } from '@/stores/shared/overlays';

/** The same object for as long as the photo is the same, as a new one would make it load again. */
export function usePhotoSource(photo: PhotoAddress): ImageSource | undefined {
  const url = 'url' in photo ? photo.url : undefined;
  const savedId = 'savedId' in photo ? photo.savedId : undefined;
  const [saved, setSaved] = useState<ImageSource>();
  useEffect(() => {
    if (savedId === undefined) return undefined;
    const showing = showPhoto(savedId);
    void showing.then(({ uri }) => setSaved({ uri }));
    return () => void showing.then(({ release }) => release());
  }, [savedId]);
  return useMemo(() => (url === undefined ? saved : imageSourceOf(url)), [url, saved]);
}
