import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useRuntime} from '../contexts/RuntimeContext';
import {shadows, size, space} from '../lib/theme';
import {Banner} from './Banner';

const SHOWN_MS = 4000;

/** Confirms an action for a moment, over any screen, without taking a touch. */
export function NoticeBar(): ReactElement | null {
  const {notices} = useRuntime();
  const notice = useStore(notices.store, state => state.notice);
  const {top} = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(notices.dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, notices]);

  return (
    notice && (
      <View style={[styles.bar, {top: top + size.header + space.s}]}>
        <Banner {...notice} style={styles.banner} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.m,
    right: space.m,
    pointerEvents: 'none',
  },
  banner: {boxShadow: shadows.floating},
});
