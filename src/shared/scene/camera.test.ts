import fc from 'fast-check';
import {hasRealData} from '../../../testing/realData';
import {realPackage} from '../../../testing/realPackages';
import {PHONE} from '../../../testing/scenes';
import {sketchResort, spotAt} from '../../../testing/sketchResort';
import {distanceM} from '../geo/measure';
import {terrainHeightAt} from '../package/terrain';
import {extentOf, frameCamera, projectionOf} from './camera';
import {facingDeg, outlineOf, outlookDeg} from './outlook';
import {overviewCamera} from './overview';
import {plainHeightM, reliefTile} from './relief';
import {shadeDepths} from './shadows';

const angles = fc.record({bearingDeg: fc.nat(359), pitchDeg: fc.nat(50)});
const metres = fc.integer({min: -4000, max: 4000});

test('a point on the screen and its place on the ground lead to each other', () => {
  fc.assert(
    fc.property(angles, fc.nat(390), fc.nat(780), (turn, x, y) => {
      const {toGround, toScreen} = projectionOf(
        {lat: 46, lng: 7, zoom: 13, ...turn},
        PHONE,
      );
      const back = toScreen(toGround({x, y}));
      expect(Math.hypot(back.x - x, back.y - y)).toBeLessThan(0.01);
    }),
  );
});

test('a frame holds every place, clear of what covers the map, and wastes no room', () => {
  const viewport = {...PHONE, bottom: 300};
  const heightAt = ({lat}) => (lat - 46) * 20_000;
  fc.assert(
    fc.property(
      angles,
      fc.array(fc.tuple(metres, metres), {minLength: 1, maxLength: 60}),
      (turn, offsets) => {
        const places = offsets.map(([east, north]) => spotAt(east, north));
        const camera = frameCamera(places, {
          ...turn,
          viewport,
          margin: {x: 30, y: 30},
          maxZoom: 15,
          heightAt,
        });
        const {toScreen} = projectionOf(camera, viewport);
        const gaps = places.map(place => {
          const {x, y} = toScreen(place, heightAt(place) - heightAt(camera));
          return Math.min(x, 390 - x, y - 68, 480 - y);
        });
        expect(Math.min(...gaps)).toBeGreaterThan(20);
        if (camera.zoom < 15) expect(Math.min(...gaps)).toBeLessThan(40);
      },
    ),
  );
});

test('the map faces the mountain', () => {
  const facingNorth = sketchResort({
    points: {
      a: [0, 0, 1000],
      b: [0, -2000, 1500],
      c: [500, 0, 1000],
      d: [500, -2000, 1500],
    },
    lifts: {one: {via: 'a b'}, two: {via: 'c d'}},
  });
  expect(outlookDeg(facingNorth)).toBe(180);
  expect(outlookDeg(sketchResort({points: {}}))).toBe(0);
  const valley = sketchResort({
    points: {},
    ground: east => 1000 + Math.abs(east) / 4,
  });
  expect(
    [-2000, 0, 2000].map(east => facingDeg(valley, spotAt(east, 0))),
  ).toEqual([270, 0, 90]);
});

describe('relief', () => {
  const {terrain} = sketchResort({
    points: {},
    ground: (east, north) => 2000 + north / 5 + 150 * Math.sin(east / 700),
  });
  const plainM = plainHeightM(terrain);
  // This tile is about 27 km wide, and holds much of the terrain and its edge.
  const address = {z: 10, x: 531, y: 364};
  const SIZE = 128;
  function placeOf({z, x, y}, i) {
    const down = (y + (Math.floor(i / SIZE) + 0.5) / SIZE) / 2 ** z;
    return {
      lng: ((x + ((i % SIZE) + 0.5) / SIZE) / 2 ** z) * 360 - 180,
      lat: (Math.atan(Math.sinh(Math.PI * (1 - 2 * down))) * 180) / Math.PI,
    };
  }

  test('follows the terrain inside the data', () => {
    const errors = [...reliefTile(terrain, plainM, address, SIZE)].flatMap(
      (heightM, i) => {
        const place = placeOf(address, i);
        return distanceM(place, spotAt(0, 0)) < 4500
          ? [Math.abs(heightM - terrainHeightAt(terrain, place))]
          : [];
      },
    );
    expect(errors.length).toBeGreaterThan(500);
    expect(Math.max(...errors)).toBeLessThan(3);
  });

  test('sinks to a plain with no cliff, within a tile or between two', () => {
    const west = reliefTile(terrain, plainM, address, SIZE);
    const east = reliefTile(terrain, plainM, {...address, x: 532}, SIZE);
    const pixelM = distanceM(placeOf(address, 0), placeOf(address, 1));
    const steps = [...west].map((heightM, i) => {
      const right = (i + 1) % SIZE === 0 ? east[i + 1 - SIZE] : west[i + 1];
      return Math.max(
        Math.abs(heightM - right),
        Math.abs(heightM - (west[i + SIZE] ?? heightM)),
      );
    });
    expect(Math.max(...steps) / pixelM).toBeLessThan(0.7);
    expect(
      new Set(reliefTile(terrain, plainM, {...address, x: 540}, 8)),
    ).toEqual(new Set([plainM]));
  });
});

describe.skipIf(!hasRealData)('the overview', () => {
  test.each([
    'les-3-vallees',
    'zermatt-cervinia',
    'ski-arlberg',
    'sella-ronda',
  ])('of %s fills the screen, and cuts nothing off', id => {
    const pkg = realPackage(id);
    const margin = {x: 10, y: 100, lift: 40};
    const framing = {
      viewport: PHONE,
      margin,
      maxZoom: 15,
      bearingDeg: outlookDeg(pkg),
      pitchDeg: 40,
    };
    const {toScreen} = projectionOf(
      overviewCamera(pkg, framing, () => false),
      PHONE,
    );
    const [left, top, right, bottom] = extentOf(
      outlineOf(pkg).map(place => toScreen(place)),
    );
    expect(
      Math.min(
        left,
        top - PHONE.top,
        PHONE.width - right,
        PHONE.height - bottom,
      ),
    ).toBeGreaterThan(0);
    const shares = [
      (right - left) / (PHONE.width - 2 * margin.x),
      (bottom - top) / (PHONE.height - PHONE.top - 2 * margin.y),
    ];
    expect(Math.max(...shares)).toBeGreaterThan(0.97);
    expect(Math.min(...shares)).toBeGreaterThan(0.65);
  });
});

test('a ridge casts its shadow away from the sun', () => {
  const {terrain} = sketchResort({
    points: {},
    ground: east => 1000 + Math.max(0, 600 - Math.abs(east)),
  });
  const shade = shadeDepths(terrain, 90);
  const isShaded = east => terrainHeightAt(shade, spotAt(east, 0)) > 0;
  expect([-3000, -800, 300, 800].map(isShaded)).toEqual([
    false,
    true,
    false,
    false,
  ]);
});
