import { useEffect, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Scroller } from './Scroller';
import type { TimelineItem } from '@/stores/conversation/timeline';
import { space, themedStyles } from '@/theme';
import { DayLine, WaitLine } from './TimelineLines';

const HIGHLIGHT_MS = 2500;

interface TimelineRowProps {
  item: TimelineItem;
  scroller: Scroller;
  hasDayLine: boolean;
  waitingSince: string | null;
  isFound: boolean;
  children: ReactNode;
}

/** Its spacing is all below it, so that nothing within it moves when an older page lands. */
export function TimelineRow(props: TimelineRowProps): ReactElement {
  const { item, scroller, hasDayLine, waitingSince, isFound, children } = props;
  const styles = useStyles();
  const outer = useRef<View>(null);
  const inner = useRef<View>(null);
  useLayoutEffect(
    () => scroller.addItem(item.key, { outer: outer.current, inner: inner.current }),
    [scroller, item.key],
  );
  return (
    <View ref={outer} collapsable={false} style={item.endsRun ? styles.runEnd : styles.inRun}>
      {hasDayLine && <DayLine time={item.time} />}
      {waitingSince !== null && <WaitLine since={waitingSince} />}
      <View ref={inner} collapsable={false} style={styles.item}>
        {isFound && <Highlight />}
        {children}
      </View>
    </View>
  );
}

function Highlight(): ReactElement | null {
  const styles = useStyles();
  const [isOver, setIsOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOver(true), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOver ? null : <View testID="highlight" style={styles.highlight} />;
}

const useStyles = themedStyles(({ colors }) => ({
  inRun: { paddingBottom: 2 },
  runEnd: { paddingBottom: space.sm },
  item: { paddingHorizontal: space.md },
  highlight: {
    position: 'absolute',
    inset: 0,
    marginVertical: -2,
    borderLeftWidth: space.xs,
    borderLeftColor: colors.accentFill,
    backgroundColor: colors.selected,
  },
}));
