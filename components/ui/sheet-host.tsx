import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  Fragment,
  type ReactNode,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext<(update: (count: number) => number) => void>(() => {
  throw new Error('A sheet must be rendered inside SheetHost');
});

/** Draws the open sheets over `children`, which TalkBack skips meanwhile. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);
  // Both views must exist natively: a modal view hides its siblings from VoiceOver, and a view that
  // stops being flattened attaches its children again.
  return (
    <View collapsable={false} style={styles.fill}>
      <SetSheetCountContext value={setSheetCount}>
        <PortalProvider>
          <View
            collapsable={false}
            importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
            style={styles.fill}
          >
            {children}
          </View>
        </PortalProvider>
      </SetSheetCountContext>
    </View>
  );
}

/** Renders `children` in the SheetHost. */
export function SheetPortal({ children }: { children: ReactNode }) {
  const setSheetCount = useContext(SetSheetCountContext);
  const key = useId();

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  // The portal host gives its nodes no key, so a sheet would inherit the state of the one it replaces.
  return (
    <Portal>
      <Fragment key={key}>{children}</Fragment>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
