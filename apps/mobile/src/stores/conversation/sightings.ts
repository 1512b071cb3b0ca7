import { ownWords, type Attachment, type Message } from '@sales-chat/core';
import { isOpenable } from '@/utils/addresses';

/** How long each edge of a message must stay in view. */
const SEEN_AFTER_MS = 500;
/** A longer gap between two looks is a stall, during which nothing may have been drawn. */
const LONGEST_GAP_MS = 100;

const isReachable = ({ url, download }: Attachment): boolean => !download && isOpenable(url);

export const isDrawnAsPhoto = ({ kind }: Message, file: Attachment): boolean =>
  kind !== 'file' && file.mime.startsWith('image/') && isReachable(file);

export const isRecording = ({ kind }: Message, file: Attachment): boolean =>
  (kind === 'voice' || kind === 'audio') && isReachable(file);

/** What a message lacks that no time in view makes up for. `opened` has the files that were drawn or played. */
export function lackOf(message: Message, opened: ReadonlySet<string>): 'arriving' | 'unplayed' | null {
  const files = message.attachments.filter(({ url }) => !opened.has(url));
  if (files.some((file) => file.download === 'pending' || isDrawnAsPhoto(message, file))) return 'arriving';
  return files.some((file) => isRecording(message, file)) ? 'unplayed' : null;
}

/** Changes when a placeholder is filled in or a file arrives. That of a plain text is as release 0.2 stored it. */
export function fingerprint({ id, kind, text, attachments }: Message): string {
  const words = `${id.slice(-6)}:${ownWords(kind, text).length}`;
  const files = attachments.filter(({ download }) => !download).length;
  return kind === 'text' && files === 0 ? words : `${words}:${kind}:${files}`;
}

/** A message is sighted afresh when this changes, so a photo's time runs from when it is drawn. */
export function sightingKey(message: Message, opened: ReadonlySet<string>): string {
  return `${message.seq} ${fingerprint(message)} ${lackOf(message, opened) === 'arriving'}`;
}

interface Edge {
  isInView: boolean;
  /** Its time in view without a break. Once that is enough, it is kept. */
  ms: number;
}

export interface Sighting {
  firstAt: number;
  top: Edge;
  bottom: Edge;
}

/** What has been in view since a conversation was opened. While it is covered, this is what was in view last. */
export interface Watch {
  sightings: ReadonlyMap<string, Sighting>;
  /** Null while it is covered. */
  lookedAt: number | null;
}

export const NEW_WATCH: Watch = { sightings: new Map(), lookedAt: null };

export interface EdgesInView {
  showsTop: boolean;
  showsBottom: boolean;
}

export const isEdgeSeen = ({ ms }: Edge): boolean => ms >= SEEN_AFTER_MS;

/** Whether both edges have had their time, or will have if nothing moves. */
export const isShownWhole = ({ top, bottom }: Sighting): boolean =>
  [top, bottom].every((edge) => edge.isInView || isEdgeSeen(edge));

export const isCounting = ({ sightings, lookedAt }: Watch): boolean =>
  lookedAt !== null &&
  [...sightings.values()].some(({ top, bottom }) =>
    [top, bottom].some((edge) => edge.isInView && !isEdgeSeen(edge)),
  );

/** `inView` has each message that is at least partly in view, by its `sightingKey`. It is null while covered. */
export function afterLook(watch: Watch, inView: ReadonlyMap<string, EdgesInView> | null, now: number): Watch {
  if (!inView) return { ...watch, lookedAt: null };
  const advance = (before: Edge | undefined, isInView = false): Edge => {
    if (before && isEdgeSeen(before)) return before;
    if (!isInView || !before?.isInView || watch.lookedAt === null) return { isInView, ms: 0 };
    return { isInView, ms: before.ms + Math.min(now - watch.lookedAt, LONGEST_GAP_MS) };
  };
  const sightings = new Map<string, Sighting>();
  for (const key of new Set([...watch.sightings.keys(), ...inView.keys()])) {
    const before = watch.sightings.get(key);
    sightings.set(key, {
      firstAt: before?.firstAt ?? now,
      top: advance(before?.top, inView.get(key)?.showsTop),
      bottom: advance(before?.bottom, inView.get(key)?.showsBottom),
    });
  }
  return { sightings, lookedAt: now };
}
