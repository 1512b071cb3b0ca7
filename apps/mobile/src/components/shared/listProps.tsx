import { useLayoutEffect, type ReactElement, type RefObject } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

const topOf = (cell: HTMLElement): number => parseFloat(cell.style.top);

function putInOrder(list: HTMLElement): void {
  const cells = ([...list.children] as HTMLElement[]).sort((a, b) => topOf(a) - topOf(b));
  // An element that is moved loses the focus, and any tap that has begun on it, so the others move around it.
  const inUse = [':active', ':focus-within'].map((state) => cells.findIndex((cell) => cell.matches(state)));
  const fixed = inUse.find((index) => index >= 0) ?? cells.length >> 1;
  cells.slice(fixed + 1).reduce((previous, cell) => {
    if (previous?.nextSibling !== cell) previous?.after(cell);
    return cell;
  }, cells[fixed]);
  cells.slice(0, fixed).reduceRight((next, cell) => {
    if (next?.previousSibling !== cell) next?.before(cell);
    return cell;
  }, cells[fixed]);
}

/** FlashList reuses its cells in any order, and a browser's Tab key and screen reader follow the document's. */
function CellInDocumentOrder({ ref, ...rest }: ViewProps & { ref: RefObject<View | null> }): ReactElement {
  useLayoutEffect(() => {
    const list = (ref.current as unknown as HTMLElement | null)?.parentElement;
    if (list) putInOrder(list);
  });
  return <View {...rest} ref={ref} />;
}

/** What every FlashList is given. */
export const LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // Anchoring would keep the old top row in place, and so hide a row that comes above it.
  maintainVisibleContentPosition: { disabled: true },
  // A cell kept for reuse stays in the page with a row from far away, where the Tab key would land on it.
  ...Platform.select({ web: { CellRendererComponent: CellInDocumentOrder, maxItemsInRecyclePool: 0 } }),
} as const;
