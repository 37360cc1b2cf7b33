// iOS keeps VoiceOver inside a modal view. Android has no such thing, so there
// whatever a sheet covers must hide itself from TalkBack.
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {createStore, useStore} from 'zustand';

const countOfSheets = () => createStore(() => 0);

const OpenSheets = createContext(countOfSheets());

/** Holds one screen: its sheets, and what they cover. */
export function SheetScope({children}: {children: ReactNode}): ReactElement {
  const [count] = useState(countOfSheets);
  return <OpenSheets value={count}>{children}</OpenSheets>;
}

export function useCovering(isModal: boolean): void {
  const count = useContext(OpenSheets);
  useEffect(() => {
    if (!isModal) return;
    count.setState(open => open + 1);
    return () => count.setState(open => open - 1);
  }, [count, isModal]);
}

/** Fills its parent with what the sheets beside it cover. */
export function BehindSheets({children}: {children: ReactNode}): ReactElement {
  const isCovered = useStore(useContext(OpenSheets), open => open > 0);
  return (
    // Were it flattened while it hides nothing, a map inside would move to a new parent, and be lost.
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
