import fc from 'fast-check';
import {skier} from '../../../testing/guidedSkier';
import {hasRealData} from '../../../testing/realData';
import {REAL_RESORT_IDS, realPackage} from '../../../testing/realPackages';
import {ANY_PISTE} from '../../../testing/replayGuidance';
import {seeded, spotsIn} from '../../../testing/sampleSpots';
import {courseDeg, gapM, pointBeyond, scaleAt, turnDeg} from '../geo/lines';
import {vertexSpot} from '../geo/measure';
import {wayAhead} from '../routing/describe/ways';
import {planRoute} from '../routing/planRoute';
import {guide} from './guide';
import {meetingPoint} from './meetingPoint';
import {routePointAt} from './routePoint';
import {beginTrip, resumeTrip} from './trip';

/** Moves this close together are told as one. */
const ONE_MOVE_M = 30;
const ROUTES_PER_AREA = 4;
const at = (lat, lng) => ({lat, lng});

/**
 * Judged from the package's edges alone: the route skis through a node at which another piste
 * leaves that is no sharper a turn than 55 degrees, or than the route's own.
 */
function forksOf(pkg, route) {
  const scale = scaleAt(pkg.resort.centre.lat);
  const edges = route.edgeIds.map(id => pkg.edges.find(edge => edge.id === id));
  const pisteOf = ({refId}) => pkg.slopes.find(({id}) => id === refId);
  const line = route.legs.flatMap(({geometry}, i) => geometry.slice(i && 1));
  let [index, atM] = [0, 0];
  return edges.slice(1).flatMap((next, i) => {
    const node = next.geometry[0];
    while (line[index + 1] && gapM(scale, line[index], node) > 0.01) {
      atM += gapM(scale, line[index], line[++index]);
    }
    const arrival = edges[i];
    const isAtEnd = atM < 10 || atM > route.distanceM - ONE_MOVE_M - 5;
    if (arrival.kind !== 'slope' || next.kind !== 'slope' || isAtEnd) return [];
    const course = courseDeg(scale, pointBeyond(scale, line, index, -40), node);
    const angleOf = (way, from) =>
      Math.abs(
        turnDeg(
          course,
          courseDeg(scale, node, pointBeyond(scale, way, from, 40)),
        ),
      );
    const isChoice = other =>
      other.kind === 'slope' &&
      other.fromNode === next.fromNode &&
      other.toNode !== arrival.fromNode &&
      !edges.includes(other) &&
      !(
        isAlike(pisteOf(other), pisteOf(next)) &&
        edges.some(edge => edge.fromNode === other.toNode)
      ) &&
      angleOf(other.geometry, 0) < Math.max(55, angleOf(line, index) - 5);
    return pkg.edges.some(isChoice)
      ? {atM, node, above: pointBeyond(scale, line, index, -25)}
      : [];
  });
}

const isAlike = (a, b) =>
  a.name === b.name && a.ref === b.ref && a.difficulty === b.difficulty;

/** Every event for a skier who keeps to the route, with how far along they were. */
function heardOn(pkg, route, to, {untilM = Infinity, isResumed = false} = {}) {
  const surroundings = {pkg, conditions: ANY_PISTE};
  const goal = {kind: 'place', to, via: []};
  const begun = beginTrip(goal, route, surroundings);
  const {course} = begun.state.progress;
  let state = isResumed ? resumeTrip(goal, []) : begun.state;
  const events = isResumed ? [] : begun.events;
  const endM = Math.min(untilM, route.distanceM);
  for (
    let alongM = 0;
    alongM < endM && state.status !== 'arrived';
    alongM += 12
  ) {
    const {lat, lng, altitudeM} = alongM
      ? routePointAt(course, alongM)
      : route.start;
    const fix = {
      lat,
      lng,
      altitudeM,
      accuracyM: 5,
      headingDeg: null,
      speedMps: null,
      at: alongM * 200,
    };
    const update = guide(state, fix, surroundings);
    state = update.state;
    events.push(...update.events);
  }
  return {
    events,
    endM: state.status === 'arrived' ? state.progress.alongM : endM,
  };
}

function faultsOf(pkg, route, to, options) {
  const {events, endM} = heardOn(pkg, route, to, options);
  const cues = events.flatMap(({cue}) => (cue?.way ? cue : []));
  const untold = forksOf(pkg, route).filter(
    ({atM}) =>
      atM < endM &&
      !cues.some(cue => atM > cue.atM - 5 && atM < cue.atM + ONE_MOVE_M + 5),
  );
  const named = [
    ...cues,
    ...events.flatMap(({onward}) => (onward?.way ? {...onward, atM: 0} : [])),
  ];
  const piste = ({id}) => pkg.slopes.find(slope => slope.id === id);
  const misnamed = named.filter(({way: {leg}, atM, action}) => {
    if (leg.kind !== 'slope') return false;
    const isOn = piece => piste(piece) && isAlike(piste(piece), leg.slope);
    const follows = piece =>
      isOn(piece) && piece.endM > atM + 0.1 && piece.startM < atM + ONE_MOVE_M;
    const wasOn = piece =>
      isOn(piece) && piece.startM < atM && piece.endM > atM - 0.1;
    return (
      !route.pieces.some(follows) ||
      (action === 'stay' && !route.pieces.some(wasOn))
    );
  });
  const reroutes = events.filter(
    ({type, why}) => type === 'route' && why !== 'start',
  );
  return [
    ...untold.map(({atM}) => `untold fork at ${atM}`),
    ...misnamed.map(({atM}) => `wrong name at ${atM}`),
    ...reroutes.map(({why}) => why),
  ].map(fault => `${fault} from ${JSON.stringify([route.start, to])}`);
}

describe.skipIf(!hasRealData)('on real routes', () => {
  test.each(REAL_RESORT_IDS)(
    'in %s every fork is told, also from 25 m above it, and no name is wrong',
    id => {
      const pkg = realPackage(id);
      const faults = [];
      let forks = 0;
      for (const [from, to] of seeded(
        fc.tuple(spotsIn(pkg, 0), spotsIn(pkg, 0)),
        ROUTES_PER_AREA,
      )) {
        const {route} = planRoute(pkg, {...ANY_PISTE, from, to});
        if (!route) continue;
        faults.push(...faultsOf(pkg, route, to));
        for (const {above} of forksOf(pkg, route)) {
          const anew = planRoute(pkg, {
            ...ANY_PISTE,
            from: vertexSpot(above),
            to,
          }).route;
          faults.push(
            ...faultsOf(pkg, anew, to, {
              untilM: 40,
              isResumed: forks++ % 2 === 1,
            }),
          );
        }
      }
      expect(faults).toEqual([]);
      expect(forks).toBeGreaterThan(0);
    },
  );

  test('leaving Petits Creux by a connector says where that leads', () => {
    const request = {
      from: at(45.322841, 6.551773),
      to: at(45.323514, 6.538678),
    };
    const {route} = planRoute(realPackage('les-3-vallees'), {
      ...ANY_PISTE,
      ...request,
    });
    const [{atM, action}] = route.junctions;
    expect(action).toBe('enter');
    expect(wayAhead(route, atM)).toMatchObject({
      leg: {slope: {name: ''}},
      towards: {slope: {name: 'Menuires'}},
    });
  });

  test('the fork 25 m down Loze is told at the start', () => {
    const pkg = realPackage('les-3-vallees');
    const scale = scaleAt(45.4);
    const {geometry} = pkg.edges.find(
      ({kind, geometry, refId}) =>
        kind === 'slope' &&
        gapM(scale, geometry.at(-1), [6.619836, 45.409582]) < 2 &&
        pkg.slopes.find(({id}) => id === refId).name === 'Loze',
    );
    const from = vertexSpot(
      pointBeyond(scale, geometry, geometry.length - 1, -25),
    );
    const me = skier(from, at(45.28663, 6.583385), {pkg});
    expect(me.events).toMatchObject([
      {type: 'instruction', distanceM: expect.closeTo(25, 0)},
    ]);
  });

  test.each([1.2, 3, 6])(
    'Double M ends in an arrival under the Bollin chair, at %d m/s',
    speedMps => {
      const pkg = realPackage('tignes-val-disere');
      const {geometry} = pkg.slopes.find(
        ({id, pisteId, name}) => name === 'Double M' && id === pisteId,
      );
      const to = at(45.45237, 6.901207);
      const me = skier(vertexSpot(geometry.at(-3)), to, {pkg});
      me.follow(Infinity, speedMps);
      for (let second = 0; second < 8; second++) me.fix(to);
      expect(me.heard().at(-1)).toBe('arrived');
    },
  );

  test('a friend on Anayet is joined at its top, by no black', () => {
    const pkg = realPackage('formigal');
    const {spot: to, lift} = meetingPoint(pkg, at(42.77135, -0.4103), null);
    expect(lift.name).toBe('Anayet');
    expect(to).toEqual(vertexSpot(lift.geometry.at(-1)));
    const from = at(42.779339, -0.414073);
    const {route} = planRoute(pkg, {
      ...ANY_PISTE,
      level: 'intermediate',
      from,
      to,
    });
    expect(route.hardest).not.toBe('black');
  });
});
