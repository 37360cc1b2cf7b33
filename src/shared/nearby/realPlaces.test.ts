import {hasRealData} from '../../../testing/realData';
import {realPackage} from '../../../testing/realPackages';
import {seeded, spotsIn} from '../../../testing/sampleSpots';
import {winterDayAt} from '../../../testing/sketchResort';
import {vertexSpot} from '../geo/measure';
import {LEVELS} from '../resort/vocabulary';
import {networkOf, pistesNear} from '../routing/network/network';
import {planRoute} from '../routing/planRoute';
import {listNearby} from './listNearby';
import {returnRefusal} from './returnTrip';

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
          if (!trip) return false;
          const {route} = planRoute(pkg, {...request, from: poi, to: home});
          const isAtLevel =
            !!route && route.warnings[0]?.type !== 'starts_too_hard';
          return trip.hasWayBack !== isAtLevel;
        });
        expect(differing.map(({poi}) => poi.id)).toEqual([]);
      }
    });

    test('a row lacks a way back just when its route can say why', () => {
      for (const from of seeded(spotsIn(pkg, 20), 6)) {
        const request = {from, level: 'beginner', departAt};
        const differing = listNearby(pkg, request).filter(({poi, trip}) => {
          if (!trip) return false;
          const outing = {...request, to: poi};
          const {route} = planRoute(pkg, outing);
          return trip.hasWayBack !== !returnRefusal(pkg, outing, route, null);
        });
        expect(differing.map(({poi}) => poi.id)).toEqual([]);
      }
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
