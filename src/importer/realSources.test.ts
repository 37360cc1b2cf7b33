import {join} from 'node:path';
import {REAL_DATA, hasRealData} from '../../testing/realData';
import {
  REAL_RESORT_IDS,
  realDataFolder,
  realManifest,
  realPackage,
} from '../../testing/realPackages';
import {bboxContains} from '../shared/geo/bbox';
import {distanceM} from '../shared/geo/measure';
import {terrainHeightAt} from '../shared/package/terrain';
import {normalise} from './normalise/normalise';
import {readResortFacts} from './operator/resortJson';
import {readSources} from './readSources';
import {listSourceFiles} from './read/sourceFiles';

function normalised(id, ...folders) {
  const files = folders.flatMap(folder =>
    listSourceFiles(join(REAL_DATA, folder)),
  );
  return normalise(readResortFacts(id, files), readSources(files));
}

describe.skipIf(!hasRealData)('real sources', () => {
  const ALL = [...REAL_RESORT_IDS, 'grandvalira'];
  beforeAll(() => void realDataFolder(ALL));

  it.each(ALL)(
    '%s has unique ids, and terrain that meets its pistes without cliffs',
    id => {
      const {slopes, lifts, pois, terrain} = realPackage(id);
      for (const things of [[...slopes, ...lifts], pois]) {
        expect(new Set(things.map(thing => thing.id)).size).toBe(things.length);
      }

      const spots = slopes
        .flatMap(slope => slope.geometry)
        .map(([lng, lat, height]) => ({lng, lat, height}));
      expect(spots.every(spot => bboxContains(terrain.bbox, spot))).toBe(true);
      const misses = Float64Array.from(spots, spot =>
        Math.abs(spot.height - terrainHeightAt(terrain, spot)),
      ).sort();
      expect(misses[Math.floor(0.95 * misses.length)]).toBeLessThan(8);

      const {heights, columns, rows, bbox} = terrain;
      const spacingM =
        distanceM({lng: 0, lat: bbox[1]}, {lng: 0, lat: bbox[3]}) / (rows - 1);
      const steepest = heights
        .slice(columns)
        .reduce(
          (most, height, i) => Math.max(most, Math.abs(height - heights[i])),
          0,
        );
      expect(steepest / spacingM).toBeLessThan(1.6);
    },
  );

  it('Les 3 Vallées fits in 350 KB', () => {
    expect(realManifest('les-3-vallees').sizeBytes).toBeLessThanOrEqual(
      350_000,
    );
  });

  it.each(['sella-ronda', 'saalbach'])(
    "no piste of %s bears a circuit's name or number",
    id => {
      const labels = realPackage(id).slopes.map(
        ({name, ref}) => `${name} ${ref}`,
      );
      expect(
        labels.filter(label =>
          /Sellaronda|Guerra|-Runde|Challenge/.test(label),
        ),
      ).toEqual([]);
    },
  );

  it("Zermatt's village does not sink below its valley floor of 1,600 m", () => {
    const village = realPackage('zermatt-cervinia').pois.filter(poi =>
      bboxContains([7.74, 46.012, 7.757, 46.03], poi),
    );
    expect(Math.min(...village.map(poi => poi.altitudeM))).toBeGreaterThan(
      1590,
    );
  });

  it('Grandvalira has its places from tags alone', () => {
    const categories = new Set(
      realPackage('grandvalira').pois.map(poi => poi.category),
    );
    expect([...categories].sort()).toEqual([
      'first_aid',
      'hotel',
      'parking',
      'restaurant',
      'toilet',
      'viewpoint',
    ]);
  });

  it("Val Thorens's repeated elements appear once, with the hours of Cime Caron", () => {
    const {model} = normalised('val-thorens', 'osm-samples/val-thorens');
    expect(
      [...model.runs, ...model.lifts].filter(({id}) => id.includes('-')),
    ).toEqual([]);
    expect(
      model.lifts.filter(lift => lift.name === 'Cime Caron'),
    ).toMatchObject([{opensAt: '09:30', closesAt: '15:45'}]);
  });

  it("Zermatt's Overpass answer repeats none of OpenSkiMap's lifts, nor any place", () => {
    const alone = normalised(
      'zermatt-cervinia',
      'resort-data/zermatt-cervinia',
    );
    const both = normalised(
      'zermatt-cervinia',
      'resort-data/zermatt-cervinia',
      'osm-samples/zermatt',
    );
    expect(both.places).toEqual(alone.places);
    expect(both.model.lifts.map(lift => lift.id)).toEqual(
      alone.model.lifts.map(lift => lift.id),
    );
  });
});
