import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useResort} from '../../hooks/useResort';
import {placeAt} from '../../lib/routeEnd';
import {colours, radius, space} from '../../lib/theme';
import {Icon} from '../../sharedComponents/Icon';
import {OpenState} from '../../sharedComponents/places/OpenState';
import {Tappable} from '../../sharedComponents/Tappable';
import {Txt} from '../../sharedComponents/Txt';
import {formatClock} from '../../wording/format';
import {stopText} from './planText';
import type {Planned} from './types';

interface Props {
  plan: Planned;
  index: number;
  onStop: (index: number) => void;
}

export function StopLine({plan, index, onStop}: Props): ReactElement {
  const intl = useIntl();
  const pkg = useResort();
  const poi = placeAt(pkg, plan.draft.stops[index]!);
  const arriveAt = plan.trip?.route?.stops[index]?.arriveAt;
  return (
    <Tappable onPress={() => onStop(index)} style={styles.stop}>
      <Icon name="map-marker" size={26} colour={colours.brand} />
      <View style={styles.words}>
        <Txt variant="label">{stopText(intl, plan, index)}</Txt>
        {poi && (
          <OpenState
            poi={poi}
            now={plan.conditions.departAt}
            arriveAt={arriveAt}
          />
        )}
      </View>
      {arriveAt !== undefined && (
        <Txt variant="smallLabel">
          {formatClock(intl, arriveAt, pkg.resort.timezone)}
        </Txt>
      )}
      <Icon name="pencil-outline" size={20} colour={colours.actionText} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    marginVertical: space.xs,
    marginHorizontal: -space.s,
    padding: space.s,
    borderRadius: radius.card,
    backgroundColor: colours.actionTint,
  },
  words: {flex: 1},
});
