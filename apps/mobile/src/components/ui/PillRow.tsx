import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type LayoutRectangle } from 'react-native';
import { space } from '@/theme';
import { Pill, type PillProps } from './Pill';

export interface PillRowItem extends PillProps {
  key: string;
}

/** One scrolling row of filters. The tapped pill moves to the centre. */
export function PillRow({ pills }: { pills: PillRowItem[] }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const rowWidth = useRef(0);
  const frames = useRef(new Map<string, LayoutRectangle>());

  function centre(key: string): void {
    const frame = frames.current.get(key);
    if (frame) scroller.current?.scrollTo({ x: Math.max(0, frame.x + (frame.width - rowWidth.current) / 2) });
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => (rowWidth.current = nativeEvent.layout.width)}
    >
      {pills.map(({ key, onPress, ...pill }) => (
        <Pill
          key={key}
          {...pill}
          onLayout={({ nativeEvent }) => frames.current.set(key, nativeEvent.layout)}
          onPress={() => {
            centre(key);
            onPress();
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
