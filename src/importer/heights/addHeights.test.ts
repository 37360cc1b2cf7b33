import fc from 'fast-check';
import {
  PISTE,
  baseMap,
  collection,
  digest,
  feature,
  flat,
  lngLat,
  node,
  prepare,
  prepareMap,
  raised,
  slopeHeight,
  tile,
  way,
} from '../../../testing/importer/sources';
import {terrainHeightAt} from '../../shared/package/terrain';
import {tileNameAt} from '../read/srtm';
import {fitSurface} from './fitSurface';
import {gridOver} from './grid';

const FLAT_MAP = {'base.geojson': baseMap(flat)};
const groundAt = (terrain, east, north) => {
  const [lng, lat] = lngLat(east, north);
  return terrainHeightAt(terrain, {lng, lat});
};

/** The largest difference between a vertex's height and the plane's. */
const worstError = ({runs, lifts}) =>
  Math.max(
    ...[...runs, ...lifts]
      .flatMap(line => line.geometry)
      .map(([, lat, height]) =>
        Math.abs(height - slopeHeight((lat - 45.5) * 111_150)),
      ),
  );

describe('tiles', () => {
  it.each([
    [6.5, 45.5, 'N45E006'],
    [-0.4, 42.7, 'N42W001'],
    [-70.2, -33.3, 'S34W071'],
  ])('%d, %d lies in %s', (lng, lat, name) => {
    expect(tileNameAt(lng, lat)).toBe(name);
  });

  it.each([1201, 3601])(
    'a tile of %i squared gives heights and terrain',
    side => {
      const {model, terrain} = prepare({
        ...FLAT_MAP,
        'N45E006.hgt': tile(undefined, side),
      });
      expect(worstError(model)).toBeLessThan(0.6);
      expect(groundAt(terrain, 900, -800)).toBeCloseTo(slopeHeight(-800), -0.5);
    },
  );

  it('a rise between two far vertices shows in the piste, but not in the cable', () => {
    const bump = (east, north) => (Math.abs(north - 250) < 100 ? 1600 : 1500);
    const {model} = prepare({...FLAT_MAP, 'n45e006.hgt': tile(bump)});
    expect(model.runs[0].geometry.map(at => at[2])).toContain(1600);
    expect(model.lifts[0].geometry).toHaveLength(2);
  });

  it('a void is bridged, and is no pit', () => {
    const holed = tile((east, north) =>
      Math.hypot(east, north - 500) < 200 ? null : slopeHeight(north),
    );
    const {model, terrain} = prepare({...FLAT_MAP, 'N45E006.hgt': holed});
    expect(worstError(model)).toBeLessThan(3);
    expect(groundAt(terrain, 0, 500)).toBeCloseTo(slopeHeight(500), -1);
  });

  it('a piste deep in a void gets no invented heights', () => {
    const holed = tile((east, north) =>
      east > 500 ? null : slopeHeight(north),
    );
    const lost = way(
      1,
      PISTE,
      [
        [1500, 400],
        [1500, 0],
      ],
      flat,
    );
    expect(
      prepare({'map.geojson': collection(lost), 'N45E006.hgt': holed}),
    ).toMatchObject({
      runs: [],
      reasons: [expect.stringContaining('no heights')],
    });
  });

  it("a tile that lies above the pistes' own heights gives way to them", () => {
    const {model, terrain} = prepare({
      'N45E006.hgt': tile((east, north) => slopeHeight(north) + 20),
    });
    expect(worstError(model)).toBeLessThan(0.1);
    expect(groundAt(terrain, -60, 500)).toBeCloseTo(slopeHeight(500), -0.5);
  });

  it.each([
    [{}, 'no 3D coordinates, and the terrain tile N45E006.hgt is missing'],
    [{'N46E006.hgt': tile()}, 'the terrain tile N45E006.hgt is missing'],
    [{'N45E006.hgt': tile(() => null)}, 'N45E006.hgt holds only voids here'],
    [
      {'N45E006.hgt': Buffer.alloc(1000)},
      'N45E006.hgt: it is cut short, or is not an SRTM tile',
    ],
    [
      {'terrain.hgt': tile()},
      'terrain.hgt: a tile must be named after its south-west corner',
    ],
  ])('with no usable heights, the import stops (%#)', (files, message) => {
    expect(() => prepare({...FLAT_MAP, ...files})).toThrow(message);
  });

  it('a piste that runs on into a missing tile stops the import', () => {
    const beyond = feature('way/1', PISTE, 'LineString', [
      [6.99, 45.5],
      [7.01, 45.5],
    ]);
    expect(() =>
      prepare({'map.geojson': collection(beyond), 'N45E006.hgt': tile()}),
    ).toThrow('the terrain tile N45E007.hgt is missing');
  });
});

describe('without a tile', () => {
  it('a flat line takes the very heights of the points that it shares', () => {
    const {runs} = prepareMap(
      way(
        1,
        PISTE,
        [
          [-60, 500],
          [0, 0],
        ],
        flat,
      ),
    );
    const {geometry} = runs[0];
    expect([geometry[0], geometry.at(-1)]).toEqual(
      raised([
        [-60, 500],
        [0, 0],
      ]),
    );
  });

  it('a village below the last piste levels the ground, where one hotel does not', () => {
    const hotels = Array.from({length: 60}, (_, i) =>
      node(i + 1, {tourism: 'hotel', name: `Hotel ${i}`}, [
        (i % 6) * 40 - 100,
        -50 - 50 * Math.floor(i / 6),
      ]),
    );
    const lowest = places =>
      Math.min(...prepareMap(...places).pois.map(poi => poi.altitudeM));
    const lone = lowest(hotels.slice(-1));
    expect(lowest(hotels)).toBeGreaterThan(lone + 20);
  });

  it('a height of zero is no height', () => {
    const zeroed = points => flat(points).map(at => [...at, 0]);
    expect(
      worstError(
        prepareMap(
          way(
            1,
            PISTE,
            [
              [-50, 500],
              [-10, 100],
            ],
            zeroed,
          ),
        ).model,
      ),
    ).toBeLessThan(2);
  });

  it('a flat line that strays from known heights is left out, since its direction would be a guess', () => {
    const detour = way(
      1,
      PISTE,
      [
        [-60, 500],
        [700, 300],
        [0, 0],
      ],
      flat,
    );
    expect(prepareMap(detour)).toMatchObject({
      runs: [],
      reasons: [expect.stringContaining('no heights')],
    });
  });
});

describe('the sheet', () => {
  const grid = gridOver([...lngLat(-2000, -2000), ...lngLat(2000, 2000)], 100);
  const SHEET = {stiffnessM: 30, reachM: 900};

  it('follows any hillside, and is no steeper where the points end', () => {
    const share = fc.integer({min: -50, max: 50}).map(percent => percent / 100);
    fc.assert(
      fc.property(share, share, (eastward, northward) => {
        const points = Array.from({length: 400}, (_, i) => {
          const [east, north] = [
            (i % 20) * 50 - 500,
            Math.floor(i / 20) * 50 - 500,
          ];
          return [
            ...lngLat(east, north),
            2000 + eastward * east + northward * north,
          ];
        });
        const surface = fitSurface(grid, points, SHEET);
        const misses = points.map(([lng, lat, height]) =>
          Math.abs(terrainHeightAt(surface, {lng, lat}) - height),
        );
        // The sheet's tension rounds off the outer points, by a twentieth of one cell's rise.
        const risePerCell = 100 * Math.hypot(eastward, northward);
        expect(Math.max(...misses)).toBeLessThan(risePerCell / 20 + 0.01);

        const {heights, columns} = surface;
        const steps = heights
          .slice(columns)
          .map((height, i) => Math.abs(height - heights[i]));
        expect(Math.max(...steps) / 100).toBeLessThan(
          1.1 * Math.hypot(eastward, northward) + 0.01,
        );
      }),
      {numRuns: 20},
    );
  });

  it('is level through a single point', () => {
    const {heights} = fitSurface(grid, [[...lngLat(0, 0), 1800]], SHEET);
    expect(new Set(heights.map(Math.round))).toEqual(new Set([1800]));
  });
});

describe('heights that are not the piste’s', () => {
  const heightsOf = ({runs}) =>
    runs.flatMap(run => run.geometry.map(at => at[2]));
  const withHeights = (line, ...heights) => {
    line.geometry.coordinates.forEach((at, i) => (at[2] = heights[i]));
    return line;
  };
  const northward = (...norths) => norths.map(north => [200, north]);

  it.each([
    ['OSM', (id, points) => way(id, {...PISTE, tunnel: 'yes'}, points)],
    [
      'OpenSkiMap',
      (id, points) => digest([`way/${id}`], {tunnel: true}, points),
    ],
  ])(
    'a tunnel from %s runs evenly under the mountain, though in two pieces',
    (_, tunnel) => {
      const built = prepareMap(
        withHeights(tunnel(1, northward(800, 600, 400)), 1700, 1760, 1780),
        withHeights(tunnel(2, northward(400, 200, 0)), 1780, 1650, 1500),
      );
      expect(heightsOf(built)).toEqual(
        [1700, 1650, 1600, 1600, 1550, 1500].map(metres =>
          expect.closeTo(metres, 0),
        ),
      );
    },
  );

  it('one wild height, wherever it lies, gives way to its neighbours', () => {
    const norths = [200, 150, 100, 50, 0];
    fc.assert(
      fc.property(
        fc.nat(4),
        fc.constantFrom(-1100, -300, 400, 3000),
        (at, errorM) => {
          const heights = norths.map(
            (north, i) => slopeHeight(north) + (i === at ? errorM : 0),
          );
          const built = prepareMap(
            withHeights(way(1, PISTE, northward(...norths)), ...heights),
          );
          expect(worstError(built)).toBeLessThan(10);
        },
      ),
      {numRuns: 12},
    );
  });
});
