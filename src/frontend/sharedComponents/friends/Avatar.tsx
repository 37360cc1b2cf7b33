import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Presence} from '../../../shared/rules/friends';
import {mapColours} from '../../lib/mapTheme';
import {colours} from '../../lib/theme';
import {Icon} from '../Icon';

/** In the colours of the friend's pin on the map. */
export function Avatar({presence}: {presence: Presence}): ReactElement {
  const backgroundColor =
    presence.avatar === 'live' ? mapColours.friend : mapColours.stale;
  return (
    <View style={[styles.disc, {backgroundColor}]}>
      <Icon
        name={presence.status === 'paused' ? 'pause' : 'account'}
        colour={colours.onFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({disc: {padding: 8, borderRadius: 20}});
