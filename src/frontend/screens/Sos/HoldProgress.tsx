import {useEffect, useState, type ReactElement} from 'react';
import {Animated, Easing, StyleSheet, View} from 'react-native';
import {colours} from '../../lib/theme';

interface Props {
  label: string;
  durationMs: number;
}

/** A bar that fills from the moment when it is mounted. */
export function HoldProgress({label, durationMs}: Props): ReactElement {
  const [share] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const filling = Animated.timing(share, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.linear,
      useNativeDriver: false,
    });
    filling.start();
    return () => filling.stop();
  }, [share, durationMs]);
  const width = share.interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
  });

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.fill, {width}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 16,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colours.divider,
  },
  fill: {height: '100%', backgroundColor: colours.danger},
});
