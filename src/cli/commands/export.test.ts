import {practicePackage, realDataFolder} from '../../../testing/realPackages';
import {runCli} from '../../../testing/runCli';

it('prints a line for each directed edge, with its fields and the licence', async () => {
  const {edges, notice} = practicePackage();
  const {exitCode, stdout} = await runCli(
    'export',
    'practice',
    '--data',
    realDataFolder(['practice']),
  );
  expect(exitCode).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    type: 'FeatureCollection',
    notice,
    features: edges.map(({geometry, ...properties}) => ({
      type: 'Feature',
      properties,
      geometry: {type: 'LineString', coordinates: geometry},
    })),
  });
});
