import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {colours, shadows, space} from '../../lib/theme';
import type {IconName} from '../../sharedComponents/Icon';
import {GlyphButton} from '../../sharedComponents/GlyphButton';
import {PillButton} from '../../sharedComponents/PillButton';
import type {FollowMode} from '../../sharedComponents/ResortMap/types';

const m = defineMessages({
  nearby: {id: 'map.nearby', defaultMessage: 'Nearby'},
  plan: {id: 'map.plan', defaultMessage: 'Plan a route'},
});

/** Each says what a press will do. */
const locateNames = defineMessages<FollowMode | 'free'>({
  free: {id: 'map.locate', defaultMessage: 'Show my position'},
  position: {id: 'map.headingUp', defaultMessage: 'Turn the map with me'},
  heading: {id: 'map.headingOff', defaultMessage: 'Stop turning the map'},
});

const LOCATE_ICONS: Record<FollowMode | 'free', IconName> = {
  free: 'crosshairs',
  position: 'crosshairs-gps',
  heading: 'navigation',
};

interface Props {
  follow: FollowMode | null;
  onLocate: () => void;
}

/** What a gloved thumb needs most, in the bottom right corner. */
export function MapActions({follow, onLocate}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  return (
    <View style={styles.actions}>
      <GlyphButton
        floating
        icon={LOCATE_ICONS[follow ?? 'free']}
        colour={follow ? colours.action : colours.text}
        label={formatMessage(locateNames[follow ?? 'free'])}
        onPress={onLocate}
      />
      <View style={styles.row}>
        <PillButton
          icon="map-marker-radius"
          label={formatMessage(m.nearby)}
          onPress={() => navigation.navigate('Nearby')}
          style={styles.nearby}
        />
        <GlyphButton
          floating
          icon="directions"
          colour={colours.action}
          label={formatMessage(m.plan)}
          onPress={() => navigation.navigate('Builder')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    // Clear of the scale and the credits.
    left: 96,
    right: space.m,
    bottom: 32,
    gap: space.m,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.m,
    pointerEvents: 'box-none',
  },
  nearby: {flexShrink: 1, boxShadow: shadows.floating},
});
