import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {hasRealData, REAL_DATA} from '../../../testing/realData';
import {realPackage} from '../../../testing/realPackages';
import {bearingDeg, distanceM} from '../geo/measure';
import {whereAmI} from './network/whereAmI';

/** About half a minute of fixes. */
const WINDOW = 8;

function recordedDay(id) {
  const text = readFileSync(join(REAL_DATA, 'ski-days', `${id}-1.csv`), 'utf8');
  return text
    .trim()
    .split('\n')
    .slice(1)
    .map(row => {
      const [seconds, lat, lng, altitudeM] = row.split(',').map(Number);
      return {seconds, lat, lng, altitudeM};
    });
}

const climbMps = (a, b) =>
  (b.altitudeM - a.altitudeM) / (b.seconds - a.seconds);

describe.skipIf(!hasRealData)('on a recorded day', () => {
  test.each(['ischgl', 'saalbach', 'sella-ronda', 'skiwelt', 'soelden'])(
    'in %s, a steady climb reads as a lift and a steady descent does not',
    id => {
      const [pkg, fixes] = [realPackage(id), recordedDay(id)];
      const onLift = {climbing: [], descending: []};
      for (let i = WINDOW; i < fixes.length - WINDOW; i += 3) {
        const [last, fix] = [fixes[i - 1], fixes[i]];
        const rates = [
          climbMps(fixes[i - WINDOW], fix),
          climbMps(fix, fixes[i + WINDOW]),
        ];
        const where = whereAmI(pkg, {
          ...fix,
          headingDeg: bearingDeg(last, fix),
          speedMps: distanceM(last, fix) / (fix.seconds - last.seconds),
        });
        if (Math.min(...rates) > 0.3)
          onLift.climbing.push(where?.kind === 'lift');
        if (Math.max(...rates) < -0.3)
          onLift.descending.push(where?.kind === 'lift');
      }
      const share = answers => answers.filter(Boolean).length / answers.length;
      expect(share(onLift.climbing)).toBeGreaterThan(0.85);
      expect(share(onLift.descending)).toBeLessThan(0.02);
    },
  );
});
