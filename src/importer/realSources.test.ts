import {join} from 'node:path';
import {REAL_DATA, hasRealData} from '../../testing/realData';
import {
  REAL_RESORT_IDS,
  realDataFolder,
  realManifest,
  realPackage,
} from '../../testing/realPackages';
import {bboxContains} from '../shared/geo/bbox';
import {mainVillagesOf} from '../shared/scene/landmarkScene';
import {distanceM} from '../shared/geo/measure';
import {SpatialIndex} from '../shared/geo/SpatialIndex';
import {terrainHeightAt} from '../shared/package/terrain';
import {COVER_KINDS} from '../shared/resort/vocabulary';
import {surfaceOf} from './heights/grid';
import {normalise} from './normalise/normalise';
import {readResortFacts} from './operator/resortJson';
import {readSources} from './readSources';
import {listSourceFiles} from './read/sourceFiles';
import {tileNameAt} from './read/srtm';

function normalised(id, ...folders) {
  const files = folders.flatMap(folder =>
    listSourceFiles(join(REAL_DATA, folder)),
  );
  return normalise(readResortFacts(id, files), readSources(files));
}

/** What an area's tiles say at each sample of its terrain, or NaN. */
function tileHeights(id, terrain) {
  const folder = REAL_RESORT_IDS.includes(id) ? 'resort-data' : 'osm-samples';
  const files = listSourceFiles(join(REAL_DATA, folder, id));
  const {tiles} = readSources(files.filter(({name}) => name.includes('.hgt')));
  return surfaceOf(
    terrain,
    (lng, lat) => tiles.get(tileNameAt(lng, lat))?.(lng, lat) ?? NaN,
  ).heights;
}

describe.skipIf(!hasRealData)('real sources', () => {
  const ALL = [...REAL_RESORT_IDS, 'grandvalira'];
  beforeAll(() => void realDataFolder(ALL));

  it.each(ALL)(
    '%s has unique ids, and terrain that meets its pistes and follows its tiles',
    id => {
      const {slopes, lifts, pois, landmarks, terrain, credits} =
        realPackage(id);
      for (const things of [[...slopes, ...lifts], pois, landmarks]) {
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

      // Real mountains have cliffs, so only ground that no tile vouches for must be free of them.
      const {heights, columns, rows, bbox} = terrain;
      const spacingM =
        distanceM({lng: 0, lat: bbox[1]}, {lng: 0, lat: bbox[3]}) / (rows - 1);
      // A summit is raised to its mapped height, which neither tiles nor pistes know.
      const tiled = tileHeights(id, terrain);
      const peaks = new SpatialIndex(
        landmarks.filter(({kind}) => kind === 'peak'),
        ({lng, lat}) => [[lng, lat]],
      );
      const nearSummit = surfaceOf(terrain, (lng, lat) =>
        Number(peaks.hasNear([lng, lat], 900)),
      ).heights;
      let steepestGuess = 0;
      for (let i = columns; i < heights.length; i++) {
        if (!Number.isNaN(tiled[i]) || !Number.isNaN(tiled[i - columns]))
          continue;
        const step = Math.abs(heights[i] - heights[i - columns]);
        steepestGuess = Math.max(steepestGuess, step / spacingM);
      }
      expect(steepestGuess).toBeLessThan(1.6);

      // The pistes' own heights correct a tile, but only by a little.
      const tileMisses = tiled
        .map((height, i) => Math.abs(height - heights[i]))
        .filter((miss, i) => !Number.isNaN(miss) && !nearSummit[i])
        .sort();
      expect(tileMisses.length > 0).toBe(
        credits.some(credit => /Terrain/.test(credit)),
      );
      const missAt = share =>
        tileMisses[Math.floor(share * (tileMisses.length - 1))] ?? 0;
      expect(missAt(0.5)).toBeLessThan(8);
      expect(missAt(0.99)).toBeLessThan(30);
      expect(missAt(1)).toBeLessThan(100);
    },
  );

  it.each(REAL_RESORT_IDS)('%s fits in 350 KB', id => {
    expect(realManifest(id).sizeBytes).toBeLessThanOrEqual(350_000);
  });

  it.each([
    [
      'les-3-vallees',
      'village',
      ['Courchevel', 'Les Ménuires', 'Méribel', 'Val Thorens'],
    ],
    ['ski-arlberg', 'village', ['Lech', 'St. Anton am Arlberg', 'Zürs']],
    ['zermatt-cervinia', 'village', ['Cervinia', 'Zermatt']],
    ['zermatt-cervinia', 'peak', ['Matterhorn']],
  ])('in %s, the first of kind %s are %s', (id, kind, names) => {
    const first = realPackage(id).landmarks.filter(
      landmark => landmark.kind === kind && landmark.rank < names.length,
    );
    expect(first.map(({name}) => name).sort()).toEqual(names);
  });

  it.each([
    ['sella-ronda', ['Arabba', 'Canazei', 'Corvara', 'Selva di Val Gardena']],
    ['serfaus-fiss-ladis', ['Serfaus', 'Fiss', 'Ladis']],
    ['saalbach', ['Saalbach', 'Hinterglemm', 'Leogang']],
    ['zermatt-cervinia', ['Zermatt', 'Cervinia', 'Valtournenche']],
  ])('the overview of %s names %s largest', (id, names) => {
    expect(mainVillagesOf(realPackage(id)).map(({name}) => name)).toEqual(
      expect.arrayContaining(names),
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

  it('the Matterhorn, which its tile flattens by 870 m, stands at nearly its height', () => {
    const {landmarks, terrain} = realPackage('zermatt-cervinia');
    const peak = landmarks.find(({name}) => name === 'Matterhorn');
    expect(terrainHeightAt(terrain, peak)).toBeGreaterThan(4380);
  });

  it('Malbun has its ground, and an area whose sources have none is given none', () => {
    const kinds = new Set(
      realPackage('malbun').cover.shapes.map(({kind}) => kind),
    );
    expect([...kinds]).toEqual(COVER_KINDS.filter(kind => kind !== 'glacier'));
    expect(realPackage('les-3-vallees').cover.shapes).toEqual([]);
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
