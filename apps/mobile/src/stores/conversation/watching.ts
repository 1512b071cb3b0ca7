import type { Message } from '@sales-chat/core';
import { create } from 'zustand';
import { afterLook, NEW_WATCH, sightingKey, type EdgesInView, type Sighting } from './sightings';

export const useWatching = create(() => ({
  /** The conversation that was opened last, which both watches are of. */
  conversationId: '',
  watch: NEW_WATCH,
  whenTypingBegan: NEW_WATCH,
  /** The addresses of the photos that were drawn, and of the files that were played or opened. */
  opened: new Set<string>() as ReadonlySet<string>,
}));

export const watching = useWatching.getState;

export function sightingOf(message: Message, watch = watching().watch): Sighting | undefined {
  return watch.sightings.get(sightingKey(message, watching().opened));
}

export type MessageInView = EdgesInView & { message: Message };

/** With null, the conversation is covered. */
export function recordLook(inView: MessageInView[] | null): void {
  const { watch, opened } = watching();
  const byKey = inView && new Map(inView.map((shown) => [sightingKey(shown.message, opened), shown]));
  useWatching.setState({ watch: afterLook(watch, byKey, performance.now()) });
}

export function noteTypingBegan(id: string): void {
  if (id === watching().conversationId) useWatching.setState({ whenTypingBegan: watching().watch });
}

export function noteFileOpened(url: string): void {
  if (!watching().opened.has(url)) useWatching.setState({ opened: new Set(watching().opened).add(url) });
}
