import {useMemo, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {bboxContains} from '../../../shared/geo/bbox';
import {distanceM, vertexSpot} from '../../../shared/geo/measure';
import type {LatLng, Spot} from '../../../shared/geo/types';
import type {SlopeOrLift} from '../../../shared/resort/model';
import type {RouteRefusal, RouteResult} from '../../../shared/routing/types';
import {useResort} from '../../hooks/useResort';
import {ResortMap} from '../../sharedComponents/ResortMap/ResortMap';
import type {MapPin} from '../../sharedComponents/ResortMap/types';
import type {Draft} from '../../runtime/planning/draft';

const names = defineMessages({
  start: {id: 'builder.startPin', defaultMessage: 'Start'},
  destination: {id: 'builder.destinationPin', defaultMessage: 'Destination'},
});

/** An end that has moved this far may have left the picture. */
const REFRAME_M = 300;

interface Props {
  draft: Draft;
  from: Spot | null;
  to: Spot | null;
  trip: RouteResult | null;
  coveredHeight: number;
}

function obstacleOf(refusal: RouteRefusal): SlopeOrLift | null {
  if ('target' in refusal) return refusal.target;
  if ('slope' in refusal) return {kind: 'slope', slope: refusal.slope};
  return 'lift' in refusal ? {kind: 'lift', lift: refusal.lift} : null;
}

const hasLeft = (was: LatLng | null, now: LatLng | null): boolean =>
  was !== null && now !== null && distanceM(was, now) > REFRAME_M;

/** The route, or else its two ends and what stands between them. */
export function RouteMap({
  draft,
  from,
  to,
  trip,
  coveredHeight,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {bbox} = useResort().resort;
  const {route, refusal} = trip ?? {};
  const obstacle = useMemo(() => refusal && obstacleOf(refusal), [refusal]);
  const pins = useMemo((): MapPin[] => {
    const ends = [
      ['start', draft.from === 'here' ? null : from],
      ['destination', to],
    ] as const;
    const stops = draft.stops.map(({lat, lng, name = ''}, index): MapPin => {
      const label = `${index + 1}. ${name}`;
      return {id: `stop:${index}`, look: 'point', name: label, label, lat, lng};
    });
    const unrouted = ends.flatMap(([look, spot]) => {
      if (route || !spot) return [];
      const {lat, lng} = spot;
      return {id: look, look, name: formatMessage(names[look]), lat, lng};
    });
    return [...unrouted, ...stops];
  }, [draft, from, to, route, formatMessage]);

  const pointsInView = (): LatLng[] | undefined => {
    const points = route
      ? route.legs.flatMap(({geometry}) => geometry.map(vertexSpot))
      : [from, ...draft.stops, to].flatMap(end =>
          end && bboxContains(bbox, end) ? end : [],
        );
    return points.length > 0 ? points : undefined;
  };
  // The camera moves for a new question or an end far from where it was, not with each fix or minute.
  const shape = [!route, !from, coveredHeight].join();
  const framing = () => ({draft, shape, from, to, points: pointsInView()});
  const [framed, setFramed] = useState(framing);
  const hasMoved = hasLeft(framed.from, from) || hasLeft(framed.to, to);
  if (framed.draft !== draft || framed.shape !== shape || hasMoved) {
    setFramed(framing());
  }

  return (
    <ResortMap
      route={route}
      pins={pins}
      selection={obstacle}
      frame={framed.points}
      padding={{bottom: coveredHeight}}
    />
  );
}
