// The library is a third of the app, so a browser loads it after the first screen. Its provider cannot come to
// wrap screens that are already there, so it lies over them, and each open sheet is handed to it.
import { useId, useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { laterPart } from '@/hooks/laterPart';
import type { SheetFrameProps } from './SheetFrame';

const { usePart: useLibrary } = laterPart(() => import('./library'));
const useOpenSheets = create<Record<string, SheetFrameProps>>(() => ({}));

export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const sheets = Object.entries(useOpenSheets());
  const library = useLibrary(sheets.length > 0);
  return (
    <>
      {children}
      {library && (
        <View style={[StyleSheet.absoluteFill, styles.over]}>
          <library.SheetProvider>
            {sheets.map(([id, sheet]) => (
              <library.SheetFrame key={id} {...sheet} />
            ))}
          </library.SheetProvider>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ over: { pointerEvents: 'box-none' } });

export function SheetFrame(sheet: SheetFrameProps): null {
  const id = useId();
  useLayoutEffect(() => useOpenSheets.setState({ [id]: sheet }), [id, sheet]);
  useLayoutEffect(() => () => useOpenSheets.setState(({ [id]: _closed, ...others }) => others, true), [id]);
  return null;
}

/** Until the library is there, the photo shows unzoomed. */
export function Zoomable({ children }: PropsWithChildren): ReactElement {
  const library = useLibrary(true);
  return library ? <library.Zoomable>{children}</library.Zoomable> : <>{children}</>;
}
