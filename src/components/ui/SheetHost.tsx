import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { createStore, useStore } from 'zustand';

function createSheetStack() {
  return createStore<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));
}

const SheetStackContext = createContext(createSheetStack());

/** Shows sheets above `children`, and meanwhile hides `children` from screen readers. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [stack] = useState(createSheetStack);
  const isCovered = useStore(stack, ({ sheetIds }) => sheetIds.length > 0);
  return (
    <SheetStackContext value={stack}>
      <Portal.Host>
        <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SheetStackContext>
  );
}

/** Registers an open sheet, and returns whether a later one covers it. */
export function useSheetStackEntry(): { isCovered: boolean } {
  const stack = useContext(SheetStackContext);
  const id = useId();

  useLayoutEffect(() => {
    stack.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, id] }));
    return () =>
      stack.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((sheetId) => sheetId !== id),
      }));
  }, [id, stack]);

  return { isCovered: useStore(stack, ({ sheetIds }) => sheetIds.slice(0, -1).includes(id)) };
}

const styles = StyleSheet.create({ content: { flex: 1 } });
