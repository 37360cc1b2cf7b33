import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {SlopeOrLift} from '../../../shared/resort/model';
import type {Route} from '../../../shared/routing/types';
import {useResort} from '../../hooks/useResort';
import {formatClock, formatMinutes} from '../../wording/format';
import {leaveByNote, wayBackNote} from '../../wording/lastLiftWords';
import {
  longWalkText,
  routeFigures,
  targetTitle,
} from '../../wording/routeWords';
import {difficultyNames} from '../../wording/skiWords';
import {colours, space} from '../../lib/theme';
import {Icon} from '../../sharedComponents/Icon';
import {placeAt} from '../../lib/routeEnd';
import {wayWithId} from '../../runtime/planning/wayNotes';
import {OpenState} from '../../sharedComponents/places/OpenState';
import {TimeRemark} from '../../sharedComponents/routes/TimeRemark';
import {Remark} from '../../sharedComponents/Remark';
import {Tappable} from '../../sharedComponents/Tappable';
import {Txt} from '../../sharedComponents/Txt';
import {leavingText, stopText} from './planText';
import type {PanelState} from './RoutePanel';
import type {Planned} from './types';

const m = defineMessages({
  arrive: {id: 'builder.arrive', defaultMessage: 'Arrive {time}'},
  via: {id: 'builder.via', defaultMessage: 'Via {stops}'},
  avoiding: {id: 'builder.avoiding', defaultMessage: 'Avoiding {names}'},
  steps: {id: 'builder.steps', defaultMessage: 'Steps'},
  map: {id: 'builder.map', defaultMessage: 'Map'},
});

interface Props {
  plan: Planned;
  route: Route;
  panel: PanelState;
  onLift: (way: SlopeOrLift) => void;
}

/** The route at a glance. The whole of it is the handle that raises the steps. */
export function RouteSummary({
  plan,
  route,
  panel,
  onLift,
}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const pkg = useResort();
  const {timezone} = pkg.resort;
  const {hardest, leaveBy, arriveAt} = route;
  const {draft, ends, trip, conditions} = plan;
  const {departAt} = conditions;
  const poi = ends.to !== 'here' && placeAt(pkg, ends.to);
  const back =
    trip?.wayBack && wayBackNote(intl, trip.wayBack, timezone, arriveAt);
  const stops = draft.stops.map((_, index) => stopText(intl, plan, index));
  const avoided = conditions.avoidedIds
    .flatMap(id => wayWithId(pkg, id) ?? [])
    .map(way => targetTitle(intl, way));
  const walk = longWalkText(intl, route);
  const figures = [
    ...routeFigures(intl, route).map(text => ({text})),
    ...(hardest
      ? [{text: formatMessage(difficultyNames[hardest]), difficulty: hardest}]
      : []),
    ...(walk ? [{text: walk, icon: 'walk' as const}] : []),
  ];
  return (
    <View>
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
          <Txt
            variant="smallLabel"
            tone="actionText"
            maxFontSizeMultiplier={1.3}>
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
        {plan.isForLater && (
          <Remark
            icon="calendar-clock"
            text={leavingText(intl, departAt, timezone)}
          />
        )}
        {stops.length > 0 && (
          <Remark
            icon="map-marker"
            text={formatMessage(m.via, {stops: stops.join(', ')})}
          />
        )}
        {avoided.length > 0 && (
          <Remark
            icon="cancel"
            text={formatMessage(m.avoiding, {names: avoided.join(', ')})}
          />
        )}
        {poi && <OpenState poi={poi} now={departAt} arriveAt={arriveAt} />}
        {back && !back.isWarning && <TimeRemark note={back} />}
      </Tappable>
      {leaveBy && (
        <Tappable
          onPress={() => onLift({kind: 'lift', lift: leaveBy.lift})}
          style={styles.leaveBy}>
          <TimeRemark
            note={leaveByNote(
              intl,
              leaveBy,
              timezone,
              departAt,
              plan.isForLater,
            )}
          />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: {flexDirection: 'row', alignItems: 'center', marginBottom: 2},
  leaveBy: {justifyContent: 'center', marginBottom: -space.s},
  figures: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l},
  times: {
    flex: 1,
    marginRight: space.s,
    alignItems: 'baseline',
    columnGap: space.s,
  },
});
