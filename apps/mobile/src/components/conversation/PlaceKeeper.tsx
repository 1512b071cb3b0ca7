import { Component, type ReactNode } from 'react';
import type { Scroller } from './Scroller';
import type { TimelineItem } from '@/stores/conversation/timeline';

interface PlaceKeeperProps {
  scroller: Scroller;
  drawn: TimelineItem[];
  children: ReactNode;
}

/** Keeps what is in view still while items above it come and go. A class, as no hook runs just before a commit. */
export class PlaceKeeper extends Component<PlaceKeeperProps> {
  override getSnapshotBeforeUpdate({ scroller, drawn }: PlaceKeeperProps): null {
    scroller.holdPlace(drawn.map(({ key }) => key));
    return null;
  }

  override componentDidUpdate(): void {
    this.props.scroller.restorePlace();
  }

  override render(): ReactNode {
    return this.props.children;
  }
}
