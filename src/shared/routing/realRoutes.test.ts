import fc from 'fast-check';
import {peerGraph, peerSeconds} from '../../../testing/peerGraph';
import {hasRealData} from '../../../testing/realData';
import {
  REAL_RESORT_IDS,
  realDataFolder,
  realPackage,
  realPackageBytes,
} from '../../../testing/realPackages';
import {plan, waysOf} from '../../../testing/routeChecks';
import {seeded, spotsIn} from '../../../testing/sampleSpots';
import {distanceM, vertexSpot} from '../geo/measure';
import {isHarder} from '../resort/levels';
import {DIFFICULTIES, LEVELS} from '../resort/vocabulary';
import {settingOf} from './ends/villages';
import {networkOf} from './network/network';

const ends = ({geometry}) => [geometry[0], geometry.at(-1)].map(vertexSpot);
const sum = values => values.reduce((total, value) => total + value, 0);
const startsBarred = route =>
  route.warnings.some(({type}) => type.startsWith('starts_'));

/** Conditions with up to twenty closures, and a test of which edges they leave. */
function conditionsIn(pkg) {
  const ids = [...pkg.slopes, ...pkg.lifts].map(({id}) => id);
  const drags = pkg.lifts.filter(({type}) => type === 'drag').map(({id}) => id);
  return fc
    .record({
      level: fc.constantFrom(...LEVELS),
      maxDifficulty: fc.constantFrom('blue', 'red', 'red', 'black'),
      avoidDragLifts: fc.boolean(),
      closed: fc.array(fc.constantFrom(...ids), {maxLength: 20, size: 'max'}),
    })
    .map(({closed, ...skier}) => ({
      conditions: {
        ...skier,
        isPlanningOnly: true,
        rideDown: true,
        statusById: Object.fromEntries(closed.map(id => [id, 'closed'])),
      },
      isAllowed: ({refId, difficulty}) =>
        !closed.includes(refId) &&
        !(skier.avoidDragLifts && drags.includes(refId)) &&
        !(difficulty && isHarder(difficulty, skier.maxDifficulty)),
    }));
}

/** Asserts a property that returns the route it checked, and fails if there never was one. */
function assertOnRoutes(trips, numRuns, check) {
  let found = 0;
  fc.assert(
    fc.property(trips, trip => {
      if (check(trip)) found++;
    }),
    {numRuns},
  );
  expect(found, 'trips that had a route').toBeGreaterThan(0);
}

describe.skipIf(!hasRealData)('on real ski areas', () => {
  beforeAll(() => void realDataFolder());

  describe.each(REAL_RESORT_IDS)('%s', id => {
    let pkg, edgeById, trips;
    beforeAll(() => {
      pkg = realPackage(id);
      edgeById = new Map(pkg.edges.map(edge => [edge.id, edge]));
      const spot = fc.oneof(spotsIn(pkg, 10), spotsIn(pkg, 250));
      trips = fc.tuple(spot, spot, conditionsIn(pkg));
    });

    test('a route’s time is that of ngraph.path’s shortest path', () => {
      const edge = fc.nat(pkg.edges.length - 1).map(index => pkg.edges[index]);
      for (const {conditions, isAllowed} of seeded(conditionsIn(pkg), 4)) {
        const peer = peerGraph(pkg, conditions.level, isAllowed);
        for (const [a, b] of seeded(fc.tuple(edge, edge), 25)) {
          const {route} = plan(pkg, ends(a)[0], ends(b)[1], conditions);
          if (route && startsBarred(route)) continue;
          // A route may cut its two ends short on foot, and so beat the path between the nodes.
          expect(route?.seconds ?? Infinity).toBeLessThanOrEqual(
            peer.secondsBetween(a.fromNode, b.toNode) + 0.1,
          );
          const inner = route?.edgeIds
            .slice(1, -1)
            .map(edgeId => edgeById.get(edgeId));
          if (!inner?.length) continue;
          expect(
            sum(inner.map(part => peerSeconds(part, conditions.level))),
          ).toBeCloseTo(
            peer.secondsBetween(inner[0].fromNode, inner.at(-1).toNode),
            1,
          );
        }
      }
    });

    test('no route uses a barred edge, but to leave one that it says it starts on', () => {
      assertOnRoutes(trips, 60, ([from, to, {conditions, isAllowed}]) => {
        const {route} = plan(pkg, from, to, conditions);
        const edges = (route?.edgeIds ?? []).map(edgeId =>
          edgeById.get(edgeId),
        );
        const isExcused =
          route && (route.legs[0].isUnderWay || startsBarred(route));
        const firstChosen = edges.findIndex(
          edge => edge.kind !== 'link' && isAllowed(edge),
        );
        const chosen = !isExcused
          ? edges
          : firstChosen < 0
            ? []
            : edges.slice(firstChosen);
        expect(chosen.filter(edge => !isAllowed(edge))).toEqual([]);
        return route;
      });
    });

    test('nobody is walked to the middle of a barred piste', () => {
      const network = networkOf(pkg);
      const isAlone = ({refId}, spot) =>
        network.stations.within(spot, 81).length === 0 &&
        network.ground
          .within(spot, 31)
          .every(({edge}) => pkg.edges[edge].refId === refId);
      const points = pkg.edges
        .filter(({kind}) => kind === 'slope')
        .flatMap(edge =>
          edge.geometry.slice(1, -1).map(at => [edge, vertexSpot(at)]),
        );
      const point = fc.nat(points.length - 1).map(index => points[index]);
      for (const [edge, to] of seeded(point, 40)) {
        if (!isAlone(edge, to)) continue;
        const statusById = {[edge.refId]: 'closed'};
        const around = network.ground
          .within(to, 150)
          .filter(near => pkg.edges[near.edge].refId !== edge.refId);
        for (const near of around.slice(0, 3)) {
          const from = vertexSpot(near.point);
          const {route} = plan(pkg, from, to, {level: 'expert', statusById});
          expect(route, JSON.stringify({from, to})).toBeUndefined();
        }
      }
    });

    test('legs and steps join end to end, add up, and keep walks within their limits', () => {
      assertOnRoutes(trips, 60, ([from, to, {conditions}]) => {
        const {route} = plan(pkg, from, to, conditions);
        if (!route) return;
        for (const legs of [route.legs, route.steps]) {
          const joints = legs.flatMap(ends);
          const gaps = legs
            .slice(1)
            .map((_, i) => distanceM(joints[2 * i + 1], joints[2 * i + 2]));
          expect(Math.max(0, ...gaps)).toBeLessThan(0.01);
          expect(distanceM(from, joints[0])).toBeLessThan(
            legs[0].isUnderWay ? 21 : 1.1,
          );
          expect(distanceM(to, joints.at(-1))).toBeLessThan(1.1);
          expect(sum(legs.map(leg => leg.seconds))).toBeCloseTo(route.seconds);
          expect(sum(legs.map(leg => leg.lengthM))).toBeCloseTo(
            route.distanceM,
          );
        }
        for (const {lengthM, dropM, geometry} of route.legs.filter(
          leg => leg.isOffNetwork,
        )) {
          const isInVillage = geometry.every(
            end => settingOf(networkOf(pkg), end) === 'village',
          );
          expect(lengthM).toBeLessThanOrEqual(isInVillage ? 2001 : 1001);
          expect(Math.abs(dropM)).toBeLessThanOrEqual(
            16 + lengthM / (lengthM > 1001 ? 25 : 10),
          );
        }
        const total = key => sum(route.stepFigures.map(step => step[key]));
        expect(['minutes', 'lengthM', 'descentM'].map(total)).toEqual(
          [route.etaMin, route.distanceM, route.descentM].map(Math.round),
        );
        return route;
      });
    });

    test('a higher maximum is never slower, and a refusal names the first that works', () => {
      assertOnRoutes(trips, 30, ([spot, to, {conditions}]) => {
        // A fix may start on a closed piste too.
        const from = {...spot, accuracyM: 8};
        const results = DIFFICULTIES.map(maxDifficulty =>
          plan(pkg, from, to, {
            ...conditions,
            maxDifficulty,
            avoidDragLifts: false,
          }),
        );
        results.slice(0, -1).forEach(({route, refusal}, rank) => {
          if (route) {
            expect(results[rank + 1].route.seconds).toBeLessThanOrEqual(
              route.seconds,
            );
          }
          if (!refusal) return;
          const works = results.findIndex(
            (result, i) => i > rank && result.route,
          );
          expect(refusal.needed).toBe(DIFFICULTIES[works]);
          expect(refusal.slope?.difficulty).toBe(refusal.needed);
          expect(refusal.etaMin).toBe(results[works]?.route.etaMin);
        });
        return results.at(-2).route;
      });
    });
  });

  test('Val Thorens reaches Courchevel on blues, in a skier’s morning', () => {
    const {route} = plan(
      realPackage('les-3-vallees'),
      {lat: 45.2977, lng: 6.5803},
      {lat: 45.4153, lng: 6.6345},
    );
    expect(route.hardest).toBe('blue');
    expect(route.etaMin).toSatisfy(minutes => minutes > 60 && minutes < 150);
    expect(route.steps.length).toBeLessThan(25);
  });

  test('from Klein Matterhorn an intermediate skis, and a beginner tours no summit by gondola', () => {
    const down = [
      realPackage('zermatt-cervinia'),
      {lat: 45.9384, lng: 7.7292},
      {lat: 45.9716, lng: 7.7216},
    ];
    expect(plan(...down, {level: 'intermediate'}).route.liftCount).toBe(0);
    expect(
      plan(...down, {level: 'intermediate', rideDown: true}).route.liftCount,
    ).toBe(1);
    const {route} = plan(
      realPackage('les-3-vallees'),
      {lat: 45.4171, lng: 6.6523},
      {lat: 45.3912, lng: 6.5675},
    );
    expect(route.ridesDown).toBe(false);
  });

  test('across Zermatt’s village is a walk, not a tour of the mountain', () => {
    const {route} = plan(
      realPackage('zermatt-cervinia'),
      {lat: 46.024, lng: 7.748},
      {lat: 46.019, lng: 7.746},
    );
    expect(waysOf(route.legs)).toEqual(['walk']);
  });

  test('the largest package is at most 350 KB', () => {
    expect(realPackageBytes('les-3-vallees').length).toBeLessThan(350_000);
  });
});
