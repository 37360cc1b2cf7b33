import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {space} from '../../lib/theme';
import {Banner} from '../Banner';

const m = defineMessages({
  text: {
    id: 'map.noGraphics',
    defaultMessage:
      'This device cannot draw the map, which needs WebGL 2. Search, Nearby and routes still work.',
  },
});

export function NoGraphics(): ReactElement {
  return (
    <View style={styles.middle}>
      <Banner tone="warning" text={useIntl().formatMessage(m.text)} />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {flex: 1, justifyContent: 'center', padding: space.gutter},
});
