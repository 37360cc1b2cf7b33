import fc from 'fast-check';
import {sparesAtThirdLift} from '../../../testing/lastLifts';
import {answersAtLiftTops} from '../../../testing/liftTops';
import {hasRealData} from '../../../testing/realData';
import {
  REAL_RESORT_IDS,
  realDataFolder,
  realPackage,
} from '../../../testing/realPackages';
import {seeded, spotsIn} from '../../../testing/sampleSpots';
import {winterDayAt} from '../../../testing/sketchResort';
import {recordedResortIds} from '../../../testing/skiDays';
import {vertexSpot} from '../geo/measure';
import {LEVELS} from '../resort/vocabulary';
import {networkOf, pistesNear} from '../routing/network/network';
import {findRoute, planRoute} from '../routing/planRoute';
import {listNearby} from './listNearby';
import {wayHomeAfter} from './wayHome';

const departAt = winterDayAt('10:00');
const shareWithTrip = rows =>
  rows.filter(({trip}) => trip).length / rows.length;

describe
  .skipIf(!hasRealData)
  .each(['zermatt-cervinia', 'baqueira-beret', 'les-3-vallees', 'grandvalira'])(
  'in %s',
  id => {
    let pkg;
    beforeAll(() => {
      pkg = realPackage(id);
    });

    test.each(LEVELS)(
      'every row agrees with the builder at %s level',
      level => {
        for (const from of seeded(spotsIn(pkg, 80), 20)) {
          const request = {from, level, departAt};
          const differing = listNearby(pkg, request).filter(
            ({poi, trip, refusal}) => {
              const built = planRoute(pkg, {...request, to: poi});
              return (
                trip?.seconds !== built.route?.seconds ||
                trip?.liftCount !== built.route?.liftCount ||
                trip?.leaveBy?.at !== built.route?.leaveBy?.at ||
                trip?.hardest !== built.route?.hardest ||
                refusal?.reason !== built.refusal?.reason ||
                refusal?.etaMin !== built.refusal?.etaMin
              );
            },
          );
          expect(differing.map(({poi}) => poi.id)).toEqual([]);
        }
      },
    );

    test('a row has a way back just when the builder finds one', () => {
      for (const home of seeded(spotsIn(pkg, 80), 5)) {
        const request = {from: home, home, level: 'beginner', departAt};
        const differing = listNearby(pkg, request).filter(({poi, trip}) => {
          if (trip?.wayHome?.to !== 'home') return false;
          const {route} = planRoute(pkg, {...request, from: poi, to: home});
          const isAtLevel =
            !!route && route.warnings[0]?.type !== 'starts_too_hard';
          return (trip.wayHome.state !== 'none') !== isAtLevel;
        });
        expect(differing.map(({poi}) => poi.id)).toEqual([]);
      }
    });

    test('a row lacks a way back just when its route can say why', () => {
      for (const from of seeded(spotsIn(pkg, 20), 6)) {
        const request = {from, level: 'beginner', departAt};
        const differing = listNearby(pkg, request).filter(({poi, trip}) => {
          if (!trip?.wayHome) return false;
          const outing = {...request, to: poi};
          const {route} = planRoute(pkg, outing);
          const way = wayHomeAfter(pkg, outing, route, null);
          return (
            way.state !== trip.wayHome.state ||
            way.leaveBy?.at !== trip.wayHome.leaveBy?.at ||
            (way.state === 'none') !== !!way.refusal
          );
        });
        expect(differing.map(({poi}) => poi.id)).toEqual([]);
      }
    });

    test('a likely place’s row, and what it adds to a route, agree with the builder', () => {
      const spots = seeded(spotsIn(pkg, 20), 12);
      const differences = [0, 3, 6, 9].flatMap(i => {
        const [from, stop, to] = spots.slice(i);
        const request = {
          from,
          to,
          via: [stop],
          level: 'intermediate',
          departAt,
        };
        const usual = findRoute(pkg, request);
        if (!usual) return [];
        return listNearby(pkg, {
          ...request,
          category: 'first_aid',
          along: request,
        })
          .filter(({trip}, index) => trip?.detour && index % 4 === 0)
          .flatMap(({poi, trip}) => {
            const via = request.via.toSpliced(trip.detour.stopIndex, 0, poi);
            const addedMin = Math.max(
              0,
              findRoute(pkg, {...request, via}).etaMin - usual.etaMin,
            );
            const direct = findRoute(pkg, {...request, via: [], to: poi});
            return [
              addedMin - trip.detour.addedMin,
              direct.seconds - trip.seconds,
            ];
          });
      });
      expect(new Set(differences)).toEqual(new Set([0]));
    });

    test('an expert reaches nearly every place by the main network’s pistes', () => {
      const network = networkOf(pkg);
      const {reachedFrom, leadsTo} = network.mainNetwork;
      const isMain = edge =>
        reachedFrom[network.tail[edge]] && leadsTo[network.head[edge]];
      const lift = pkg.edges.find(
        ({kind}, edge) => kind === 'lift' && isMain(edge),
      );
      const from = vertexSpot(lift.geometry.at(-1));
      const rows = listNearby(pkg, {from, level: 'expert', departAt});
      const byPiste = rows.filter(({poi}) =>
        pistesNear(network, poi, 100).some(({edge}) => isMain(edge)),
      );
      expect(shareWithTrip(byPiste)).toBeGreaterThanOrEqual(0.95);
      expect(shareWithTrip(rows)).toBeGreaterThanOrEqual(0.8);
    });
  },
);

describe.skipIf(!hasRealData)('over all the real areas', () => {
  beforeAll(() => void realDataFolder());

  test('late in a day with known hours, rows agree with routes and every remedy works', () => {
    const pkg = realPackage('zermatt-cervinia');
    const closings = ['14:30', '15:30', '16:15', '16:45'];
    const hoursById = Object.fromEntries(
      pkg.lifts
        .filter((_, i) => i % 3 > 0)
        .map(({id}, i) => [
          id,
          [{opensAt: '09:00', closesAt: closings[i % 4]}],
        ]),
    );
    const ways = [...pkg.lifts, ...pkg.slopes].map(({id}) => id);
    const requests = fc.record({
      from: spotsIn(pkg, 20),
      to: spotsIn(pkg, 20),
      via: fc.array(spotsIn(pkg, 10), {maxLength: 2}),
      level: fc.constantFrom(...LEVELS),
      avoidDragLifts: fc.boolean(),
      avoidedIds: fc.array(fc.constantFrom(...ways), {maxLength: 8}),
      departAt: fc.constantFrom(
        ...['13:00', '14:20', '15:10', '20:00'].map(winterDayAt),
      ),
      hoursById: fc.constant(hoursById),
    });
    const reasons = new Set();
    for (const request of seeded(requests, 120)) {
      const {refusal} = planRoute(pkg, request);
      if (refusal?.remedy) {
        reasons.add(refusal.reason);
        expect(findRoute(pkg, {...request, ...refusal.remedy})?.etaMin).toBe(
          refusal.etaMin,
        );
      }
      const rows = listNearby(pkg, {...request, category: 'toilet'});
      for (const {poi, trip, refusal} of rows.filter((_, i) => i % 25 === 0)) {
        const built = planRoute(pkg, {...request, via: [], to: poi});
        expect([trip?.seconds, trip?.leaveBy, refusal?.reason]).toEqual([
          built.route?.seconds,
          built.route?.leaveBy,
          built.refusal?.reason,
        ]);
      }
    }
    expect(reasons).toEqual(new Set(['too_hard', 'lift_hours', 'avoided']));
  });

  test('nearly every lift top has toilets and help within a quarter of an hour', () => {
    const tops = REAL_RESORT_IDS.flatMap(id =>
      answersAtLiftTops(realPackage(id)),
    );
    expect(
      tops.filter(({both}) => both).length / tops.length,
    ).toBeGreaterThanOrEqual(0.92);
  });

  test('leaving at “leave by” makes the third lift of a recorded stretch, and not by much', () => {
    const spares = recordedResortIds()
      .flatMap(id => sparesAtThirdLift(realPackage(id), 'intermediate'))
      .sort((a, b) => a - b);
    expect(spares.length).toBeGreaterThan(100);
    expect(spares[Math.floor(spares.length / 10)]).toBeGreaterThanOrEqual(0);
    expect(spares[spares.length >> 1]).toBeLessThanOrEqual(30);
  });
});
