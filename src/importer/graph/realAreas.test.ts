import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {networkFaults} from '../../../testing/network/faults';
import {hasRealData, REAL_DATA} from '../../../testing/realData';
import {
  REAL_RESORT_IDS,
  realDataFolder,
  realPackage,
} from '../../../testing/realPackages';
import {runCli} from '../../../testing/runCli';
import {buildPackage} from '../buildPackage';
import {readResortFacts} from '../operator/resortJson';
import {assessPackage} from '../quality/assessPackage';
import {listSourceFiles} from '../read/sourceFiles';

describe.skipIf(!hasRealData)('the real ski areas', () => {
  beforeAll(() => void realDataFolder());

  it('pass the independent audit of their exports', async ({
    onTestFinished,
  }) => {
    const exports = mkdtempSync(join(tmpdir(), 'ski-guide-exports-'));
    onTestFinished(() => rmSync(exports, {recursive: true}));
    for (const id of REAL_RESORT_IDS) {
      const {stdout} = await runCli('export', id, '--data', realDataFolder());
      writeFileSync(join(exports, `${id}.geojson`), stdout);
    }
    const {status, stdout, stderr} = spawnSync(
      process.execPath,
      [join(REAL_DATA, 'audit-network.mjs'), exports],
      {
        encoding: 'utf8',
        env: {LINKED: '0.9', SKIED: '0.96'},
      },
    );
    expect(status, stdout + stderr).toBe(0);
  });

  it.each(REAL_RESORT_IDS)('%s has no unsafe link or chain of links', id => {
    expect(networkFaults(realPackage(id))).toEqual([]);
  });

  it.each(['les-3-vallees', 'paradiski', 'kronplatz'])(
    '%s, known for its easy links, stays open to beginners',
    id => {
      const {liftCount, linkedLifts} = assessPackage(realPackage(id), null);
      expect(linkedLifts.blue / liftCount).toBeGreaterThanOrEqual(0.9);
    },
  );

  it.each(['grandvalira', 'serre-chevalier'])(
    '%s links nine lifts in ten from plain OpenStreetMap',
    id => {
      const files = listSourceFiles(join(REAL_DATA, 'osm-samples', id));
      const {pkg} = buildPackage(readResortFacts(id, files), files);
      const {liftCount, linkedLifts} = assessPackage(pkg, null);
      expect(linkedLifts.black / liftCount).toBeGreaterThanOrEqual(0.9);
      expect(networkFaults(pkg)).toEqual([]);
    },
  );
});
