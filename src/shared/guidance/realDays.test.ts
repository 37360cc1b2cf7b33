import {hasRealData} from '../../../testing/realData';
import {realPackage} from '../../../testing/realPackages';
import {replay, routeBeside, SAME_WAY_M} from '../../../testing/replayGuidance';
import {recordedResortIds, recordedTrips} from '../../../testing/skiDays';

describe.skipIf(!hasRealData)(
  'on recorded descents that keep to our route',
  () => {
    let runs;
    beforeAll(() => {
      runs = recordedResortIds().flatMap(id => {
        const pkg = realPackage(id);
        return recordedTrips(id)
          .descents.map(fixes => routeBeside(pkg, fixes))
          .filter(trip => trip && trip.apartM <= SAME_WAY_M)
          .map(trip => ({...replay(pkg, trip), apartM: trip.apartM}));
      });
    }, 60_000);

    test('guidance reaches the end and repeats nothing', () => {
      expect(runs.length).toBeGreaterThanOrEqual(140);
      expect(runs.filter(run => !run.hasArrived || run.repeats > 0)).toEqual(
        [],
      );
    });

    test('at most 2 junctions go unannounced, with at most 22 new routes', () => {
      expect(runs.flatMap(run => run.unannounced).length).toBeLessThanOrEqual(
        2,
      );
      expect(runs.flatMap(run => run.reroutes).length).toBeLessThanOrEqual(22);
    });

    test('within 40 m of it, every junction is told and no route is replaced', () => {
      const close = runs.filter(({apartM}) => apartM <= 40);
      expect(close.flatMap(({reroutes}) => reroutes)).toEqual([]);
      expect(close.flatMap(({passedUntold}) => passedUntold)).toEqual([]);
    });
  },
);
