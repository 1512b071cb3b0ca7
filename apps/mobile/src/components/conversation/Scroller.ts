import { Platform, type NativeScrollEvent, type ScrollView, type View } from 'react-native';
import type { EdgesInView } from '@/stores/conversation/sightings';
import { measureView } from './measureView';

/** Within this distance of the end, the list follows new messages. */
const FOLLOW_DISTANCE = 80;
/** Layouts are rounded to whole pixels. */
export const ROUNDING = 1;

/** A browser's position can be read at any time. A phone's arrives in scroll events, a little late. */
const IS_WEB = Platform.OS === 'web';

/** `outer` holds the lines above an item, such as its day, and `inner` only the item. */
interface ItemViews {
  outer: View | null;
  inner: View | null;
}

interface ItemInView extends EdgesInView {
  index: number;
}

/**
 * Measures and moves a scroll view whose items are all really laid out, so that no height is a guess.
 * Positions are distances from the top of its content.
 */
export class Scroller {
  private frame: View | null = null;
  private list: ScrollView | null = null;
  private readonly items = new Map<string, ItemViews>();
  private knownOffset = 0;
  private anchor: { key: string; fromViewTop: number } | undefined;
  /** The distance to the end as the reader left it. If the real one is larger, the content has grown since. */
  private expectedGap = 0;

  /** Whether the reader is at the end, and wants to stay there. */
  isFollowing = false;
  hasReaderMoved = false;
  /** A phone has been told to scroll and has not yet said where it is, so nothing is known to be in view. */
  isMoving = false;

  readonly setFrame = (view: View | null): void => void (this.frame = view);
  readonly setList = (list: ScrollView | null): void => {
    this.list = list;
    this.knownOffset = 0;
    this.isMoving = false;
    this.anchor = undefined;
  };

  /** Returns the function that removes the item. */
  addItem(key: string, views: ItemViews): () => void {
    this.items.set(key, views);
    return () => void this.items.delete(key);
  }

  private get content(): View | null {
    // React Native's types leave this method out.
    return (this.list as { getInnerViewRef?: () => View } | null)?.getInnerViewRef?.() ?? null;
  }

  get viewHeight(): number {
    return measureView(this.frame).height;
  }

  get maxOffset(): number {
    return Math.max(0, measureView(this.content).height - this.viewHeight);
  }

  private get measuredOffset(): number {
    return measureView(this.frame).top - measureView(this.content).top;
  }

  get offset(): number {
    if (IS_WEB) return this.measuredOffset;
    return Math.min(Math.max(this.knownOffset, 0), this.maxOffset);
  }

  topOf(key: string, part: keyof ItemViews): number {
    return measureView(this.items.get(key)?.[part] ?? null).top - measureView(this.content).top;
  }

  bottomOf(key: string): number {
    return this.topOf(key, 'inner') + measureView(this.items.get(key)?.inner ?? null).height;
  }

  get topInWindow(): number {
    return measureView(this.frame).top;
  }

  /** `keys` are those of the rendered items, in order. `covered` is how much is hidden at each end of the view. */
  inView(keys: readonly string[], covered = { top: 0, bottom: 0 }): ItemInView[] {
    const viewTop = measureView(this.content).top + this.offset;
    const viewBottom = viewTop + this.viewHeight;
    const shows = (edge: number): boolean =>
      edge >= viewTop + covered.top - ROUNDING && edge <= viewBottom - covered.bottom + ROUNDING;
    const found: ItemInView[] = [];
    for (const [index, key] of keys.entries()) {
      const { top, height } = measureView(this.items.get(key)?.inner ?? null);
      if (top >= viewBottom) break;
      if (height === 0 || top + height <= viewTop) continue;
      found.push({ index, showsTop: shows(top), showsBottom: shows(top + height) });
    }
    return found;
  }

  scrollTo(offset: number): void {
    const y = Math.min(Math.max(offset, 0), this.maxOffset);
    const move = (): void => this.list?.scrollTo({ y, animated: false });
    this.isMoving ||= !IS_WEB && Math.abs(y - this.offset) > ROUNDING;
    move();
    // Android runs the command before it mounts the commit, and stops it at the old content's end.
    if (this.isMoving) requestAnimationFrame(move);
    this.knownOffset = IS_WEB ? this.offset : y;
  }

  /** Whether a change of size has left the end further away than the reader did. */
  get isLeftBehind(): boolean {
    return this.maxOffset - this.offset > this.expectedGap + ROUNDING;
  }

  /** Call once the list is where it should be. `reachesEnd` is false while newer items are not rendered. */
  noteAtRest(reachesEnd: boolean, wantsEnd: boolean): void {
    this.expectedGap = this.maxOffset - this.offset;
    this.isFollowing = reachesEnd && (wantsEnd || this.expectedGap <= ROUNDING);
  }

  onScroll({ contentOffset, contentSize }: NativeScrollEvent): void {
    if (IS_WEB) return this.catchUp();
    // An event from before the latest commit is about other content.
    if (Math.abs(contentSize.height - measureView(this.content).height) > ROUNDING) return;
    const wasCommanded = this.isMoving;
    this.isMoving = false;
    if (wasCommanded) this.knownOffset = contentOffset.y;
    else this.noteReaderAt(contentOffset.y);
  }

  /** Measures the position: a browser may have scrolled since its last event, and a phone's event may have been ignored. */
  catchUp(): void {
    if (IS_WEB) this.noteReaderAt(this.offset);
    else this.isMoving &&= Math.abs(this.measuredOffset - this.offset) > ROUNDING;
  }

  private noteReaderAt(offset: number): void {
    const moved = offset - this.knownOffset;
    if (Math.abs(moved) < ROUNDING) return;
    const gap = this.maxOffset - offset;
    this.knownOffset = offset;
    this.expectedGap = Math.max(0, this.expectedGap - moved);
    this.isFollowing = gap <= FOLLOW_DISTANCE || (this.isFollowing && moved > 0);
    // A view that grows pulls the list back to its end, with no finger on it.
    this.hasReaderMoved ||= gap > ROUNDING || moved > 0;
  }

  /** Notes where the first item in view is, just before a commit changes what lies above it. */
  saveAnchor(keys: readonly string[]): void {
    this.catchUp();
    const key = keys[this.inView(keys)[0]?.index ?? -1];
    this.anchor =
      key === undefined ? undefined : { key, fromViewTop: this.topOf(key, 'inner') - this.offset };
  }

  /** Puts that item back. A phone does so by itself (`maintainVisibleContentPosition`), without stopping a fling. */
  restoreAnchor(): void {
    const { anchor } = this;
    if (anchor && this.items.has(anchor.key)) {
      const offset = this.topOf(anchor.key, 'inner') - anchor.fromViewTop;
      if (!IS_WEB) this.knownOffset = offset;
      else if (Math.abs(offset - this.offset) >= ROUNDING / 2) this.scrollTo(offset);
    }
    if (IS_WEB) this.knownOffset = this.offset;
  }
}
