import {hasRealData} from '../../../testing/realData';
import {realPackage} from '../../../testing/realPackages';
import {replay, routeBeside, SAME_WAY_M} from '../../../testing/replayGuidance';
import {recordedTrips} from '../../../testing/skiDays';

const RESORTS = [
  'ischgl',
  'saalbach',
  'sella-ronda',
  'serfaus-fiss-ladis',
  'skiwelt',
  'soelden',
];

describe.skipIf(!hasRealData).each(RESORTS)('recorded in %s', id => {
  test('where the skier took our route, guidance reaches the end and repeats nothing', () => {
    const pkg = realPackage(id);
    const runs = recordedTrips(id)
      .descents.map(fixes => routeBeside(pkg, fixes))
      .filter(trip => trip && trip.apartM <= SAME_WAY_M)
      .map(trip => ({...replay(pkg, trip), apartM: trip.apartM}));

    expect(runs.length).toBeGreaterThanOrEqual(5);
    expect(runs.filter(run => !run.hasArrived || run.repeats > 0)).toEqual([]);
    const close = runs.filter(({apartM}) => apartM <= 40);
    expect(close.flatMap(({reroutes}) => reroutes)).toEqual([]);
    expect(close.flatMap(({passedUntold}) => passedUntold)).toEqual([]);
  });
});
