import { create } from 'zustand';

/** A photo on a server, or one that is saved on the phone until it is sent. */
export type PhotoAddress = { url: string } | { savedId: string };

export type Overlay =
  { kind: 'photo'; photo: PhotoAddress } | { kind: 'copy'; what: 'text' | 'number'; text: string };

/** What a message has opened over the conversation. It is kept here, as its bubble may stop being drawn. */
export const useOverlay = create<{ overlay: Overlay | null }>(() => ({ overlay: null }));

export function openOverlay(overlay: Overlay): void {
  useOverlay.setState({ overlay });
}

export function closeOverlay(): void {
  useOverlay.setState({ overlay: null });
}
