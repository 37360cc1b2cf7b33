import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Spot} from '../../../shared/geo/types';
import {useConditions, useStartingPoint} from '../../hooks/usePlanning';
import {useResort} from '../../hooks/useResort';
import {useTrip} from '../../hooks/useTrip';
import {longWalkText} from '../../wording/routeWords';
import {space} from '../../lib/theme';
import {noWayBackText, warningText} from '../../wording/warningWords';
import {Remark} from '../Remark';
import {OutOfReach, TripFigures} from './TripFigures';

/** What it takes to get somewhere from the skier's position, for a sheet. Memoise `to`. */
export function TripLine({to}: {to: Spot}): ReactElement | null {
  const intl = useIntl();
  const {timezone} = useResort().resort;
  const {here, chosen} = useStartingPoint();
  const trip = useTrip(chosen ?? here, to, useConditions());
  if (!trip) return null;
  if (trip.refusal) return <OutOfReach refusal={trip.refusal} />;

  const walk = longWalkText(intl, trip.route);
  const cautions = [
    ...trip.route.warnings
      .filter(({type}) => type === 'reported_closed')
      .map(warning => warningText(intl, warning, timezone)),
    ...(trip.noWayBack ? [noWayBackText(intl, trip.noWayBack)] : []),
  ];
  return (
    <View style={styles.lines}>
      <TripFigures trip={trip.route} />
      {walk && <Remark icon="walk" text={walk} />}
      {[...new Set(cautions)].map(text => (
        <Remark key={text} tone="warning" icon="alert" text={text} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({lines: {gap: space.xs}});
