import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Route} from '../../../shared/routing/types';
import {useResort} from '../../hooks/useResort';
import {
  formatClock,
  formatDistance,
  formatMetres,
  formatMinutes,
} from '../../wording/format';
import {liftCountText, longWalkText} from '../../wording/routeWords';
import {difficultyNames} from '../../wording/skiWords';
import {colours, space} from '../../lib/theme';
import {Icon} from '../../sharedComponents/Icon';
import {Remark} from '../../sharedComponents/Remark';
import {Tappable} from '../../sharedComponents/Tappable';
import {Txt} from '../../sharedComponents/Txt';
import type {PanelState} from './RoutePanel';

const m = defineMessages({
  arrive: {id: 'builder.arrive', defaultMessage: 'Arrive {time}'},
  descent: {id: 'builder.descent', defaultMessage: '{height} down'},
  steps: {id: 'builder.steps', defaultMessage: 'Steps'},
  map: {id: 'builder.map', defaultMessage: 'Map'},
});

interface Props {
  route: Route;
  panel: PanelState;
}

/** The route at a glance. The whole of it is the handle that raises the steps. */
export function RouteSummary({route, panel}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {timezone} = useResort().resort;
  const {hardest} = route;
  const walk = longWalkText(intl, route);
  const figures = [
    {text: formatDistance(intl, route.distanceM)},
    {
      text: formatMessage(m.descent, {
        height: formatMetres(intl, route.descentM),
      }),
    },
    {text: liftCountText(intl, route.liftCount)},
    ...(hardest
      ? [{text: formatMessage(difficultyNames[hardest]), difficulty: hardest}]
      : []),
    ...(walk ? [{text: walk, icon: 'walk' as const}] : []),
  ];
  return (
    <Tappable aria-expanded={panel.isOpen} onPress={panel.toggle}>
      <View style={styles.top}>
        <View style={[styles.figures, styles.times]}>
          <Txt variant="title" tone="brand" maxFontSizeMultiplier={1.5}>
            {formatMinutes(intl, route.etaMin)}
          </Txt>
          <Txt tone="muted" maxFontSizeMultiplier={1.5}>
            {formatMessage(m.arrive, {
              time: formatClock(intl, route.arriveAt, timezone),
            })}
          </Txt>
        </View>
        <Txt variant="smallLabel" tone="actionText" maxFontSizeMultiplier={1.3}>
          {formatMessage(panel.isOpen ? m.map : m.steps)}
        </Txt>
        <Icon
          name={panel.isOpen ? 'chevron-down' : 'chevron-up'}
          colour={colours.actionText}
        />
      </View>
      <View style={styles.figures}>
        {figures.map(figure => (
          <Remark key={figure.text} maxGrowth={1.5} {...figure} />
        ))}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  top: {flexDirection: 'row', alignItems: 'center', marginBottom: 2},
  figures: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l},
  times: {
    flex: 1,
    marginRight: space.s,
    alignItems: 'baseline',
    columnGap: space.s,
  },
});
