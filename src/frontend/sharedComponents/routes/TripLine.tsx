import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {distanceM} from '../../../shared/geo/measure';
import type {Spot} from '../../../shared/geo/types';
import {isHere} from '../../../shared/nearby/listNearby';
import type {RouteWarning} from '../../../shared/routing/types';
import {useResort} from '../../hooks/useResort';
import {useTripTo, type Trip} from '../../hooks/useTrip';
import {space} from '../../lib/theme';
import {wayBackNote} from '../../wording/lastLiftWords';
import {longWalkText} from '../../wording/routeWords';
import {warningText} from '../../wording/warningWords';
import {Remark} from '../Remark';
import {TimeRemark} from './TimeRemark';
import {OutOfReach, TripFigures} from './TripFigures';

/** Those that may change the skier's mind about going at all. */
const GRAVE: RouteWarning['type'][] = [
  'reported_closed',
  'late_lift',
  'tight_lift',
  'exposed_walk',
];

/** What it takes to get somewhere from the skier's position, for a sheet. Memoise `to`. */
export function TripLine({to}: {to: Spot}): ReactElement | null {
  return <TripFacts trip={useTripTo(to)} />;
}

export function TripFacts({trip}: {trip: Trip | null}): ReactElement | null {
  const intl = useIntl();
  const {timezone} = useResort().resort;
  if (!trip) return null;
  if (trip.refusal) return <OutOfReach refusal={trip.refusal} />;

  const {route, wayBack} = trip;
  const walk = longWalkText(intl, route);
  const cautions = route.warnings
    .filter(({type}) => GRAVE.includes(type))
    .map(warning => warningText(intl, warning, timezone));
  return (
    <View style={styles.lines}>
      <TripFigures
        trip={{
          ...route,
          isHere: isHere(distanceM(route.start, route.end), route.seconds),
        }}
      />
      {walk && <Remark icon="walk" text={walk} />}
      {[...new Set(cautions)].map(text => (
        <Remark key={text} tone="warning" icon="alert" text={text} />
      ))}
      <TimeRemark
        note={wayBack && wayBackNote(intl, wayBack, timezone, route.arriveAt)}
      />
    </View>
  );
}

const styles = StyleSheet.create({lines: {gap: space.xs}});
