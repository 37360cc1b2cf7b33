import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {distanceM} from '../../../shared/geo/measure';
import {ARRIVAL_M} from '../../../shared/guidance/arrival';
import {useStartingPoint} from '../../hooks/usePlanning';
import {useResort} from '../../hooks/useResort';
import {useHome} from '../../hooks/useSaved';
import {isPerson, type End, type RouteEnd} from '../../lib/routeEnd';
import {withEnds, withStop, type Draft} from '../../runtime/planning/draft';
import {Row} from '../../sharedComponents/Row';
import {endTitle} from '../../wording/placeWords';

const m = defineMessages({
  onTheWay: {id: 'builder.onTheWay', defaultMessage: 'Find a place on the way'},
  onTheWayDetail: {
    id: 'builder.onTheWayDetail',
    defaultMessage: 'Lunch or a toilet, by the minutes that it adds',
  },
  andBack: {
    id: 'builder.andBack',
    defaultMessage:
      '{kind, select, home {Then back to {name}} other {Then back to the start}}',
  },
  andBackDetail: {
    id: 'builder.andBackDetail',
    defaultMessage: '{name} becomes a stop',
  },
});

interface Props {
  draft: Draft;
  ends: {from: End; to: End};
  onChange: (draft: Draft) => void;
}

/** Ways to add a stop besides naming it. */
export function StopShortcuts({draft, ends, onChange}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const navigation = useNavigation();
  const pkg = useResort();
  const {here} = useStartingPoint();
  const home = useHome();
  // The way back leads to where the skier is now, and must not move with them.
  const fixed = (end: End): RouteEnd | null =>
    end === 'here'
      ? here && {kind: 'point', lat: here.lat, lng: here.lng}
      : end;
  const [from, to] = [fixed(ends.from), fixed(ends.to)];
  const isApart = (a: RouteEnd, b: RouteEnd) => distanceM(a, b) > ARRIVAL_M;
  const returns = [home, from && (!home || isApart(from, home)) ? from : null];

  return (
    <>
      <Row
        icon="map-marker-path"
        title={formatMessage(m.onTheWay)}
        detail={formatMessage(m.onTheWayDetail)}
        onPress={() => {
          onChange(draft);
          navigation.navigate('Nearby', {along: draft});
        }}
      />
      {returns.map(
        (back, index) =>
          back &&
          to &&
          isApart(back, to) &&
          ![back, to].some(isPerson) && (
            <Row
              key={index}
              icon={
                back.kind === 'home' ? 'home-import-outline' : 'backup-restore'
              }
              title={formatMessage(m.andBack, {
                kind: back.kind,
                name: endTitle(intl, pkg, back),
              })}
              detail={formatMessage(m.andBackDetail, {
                name: endTitle(intl, pkg, to),
              })}
              onPress={() =>
                onChange({
                  ...withEnds(withStop(draft, to), draft.from, back),
                  eased: draft.eased,
                })
              }
            />
          ),
      )}
    </>
  );
}
