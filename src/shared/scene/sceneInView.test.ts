import fc from 'fast-check';
import {hasRealData} from '../../../testing/realData';
import {realPackage} from '../../../testing/realPackages';
import {camerasOver, EVERYTHING, PHONE} from '../../../testing/scenes';
import {sketchResort, spotAt} from '../../../testing/sketchResort';
import {buildScene} from './buildScene';
import {projectionOf} from './camera';
import {sceneInView} from './sceneInView';
import {MAX_LABELS} from './symbolsInView';
import {detailZoom, ZOOM} from './zooms';

test('toilets and first aid win a crowded village, and the rest appear closer in', () => {
  const categories = ['hotel', 'restaurant', 'toilet', 'parking'];
  const village = sketchResort({
    points: {},
    pois: {
      ...Object.fromEntries(
        categories.map((category, i) => [
          category,
          {category, at: [i * 15, 0, 1000]},
        ]),
      ),
      cafe: {at: [0, 300, 1000]},
      patrol: {at: [10, 300, 1000], category: 'first_aid'},
    },
  });
  const scene = buildScene(village, EVERYTHING);
  const shownAt = zoom =>
    sceneInView(
      [scene],
      [],
      {...spotAt(0, 0), zoom, bearingDeg: 0, pitchDeg: 0},
      PHONE,
    ).icons.map(({key}) => key);
  expect(shownAt(14)).toEqual(['poi:patrol', 'poi:toilet']);
  expect(shownAt(ZOOM.most)).toEqual([
    'poi:hotel',
    'poi:parking',
    'poi:restaurant',
    'poi:toilet',
  ]);
});

describe
  .skipIf(!hasRealData)
  .each(['les-3-vallees', 'ski-arlberg', 'zermatt-cervinia'])('%s', id => {
  test('never takes more than 500 lines and 120 markers, the skier’s included', () => {
    const pkg = realPackage(id);
    const statusById = Object.fromEntries(
      pkg.slopes.map(({id}, i) => [id, i % 3 ? 'open' : 'closed']),
    );
    const scenes = [EVERYTHING, {...EVERYTHING, statusById}].map(choices =>
      buildScene(pkg, choices),
    );
    fc.assert(
      fc.property(
        camerasOver(pkg),
        fc.nat(1),
        fc.nat(120),
        (camera, which, pinCount) => {
          const allPins = Array(pinCount).fill({...camera, label: 'Ana'});
          const {strokes, icons, labels, pins} = sceneInView(
            [scenes[which]],
            allPins,
            camera,
            PHONE,
          );
          const lines =
            strokes.length + strokes.filter(({isTrimmed}) => isTrimmed).length;
          const keys = [...icons, ...labels].map(({key}) => key);
          const pinMarkers =
            pins.length + pins.filter(({isLabelled}) => isLabelled).length;
          expect(lines + 1).toBeLessThanOrEqual(500);
          expect(keys.length + pinMarkers + 3).toBeLessThanOrEqual(120);
          expect(labels.length).toBeLessThanOrEqual(MAX_LABELS);
          expect(new Set(keys).size).toBe(keys.length);
        },
      ),
    );
  });

  test('from sector zoom inward, keeps every line with its casing, and every lift and place that has room', () => {
    const pkg = realPackage(id);
    const scene = buildScene(pkg, EVERYTHING);
    fc.assert(
      fc.property(camerasOver(pkg, ZOOM.sector), camera => {
        const {toScreen} = projectionOf(camera, PHONE);
        const isSeen = place => {
          const {x, y} = toScreen(place);
          return x > 0 && x < PHONE.width && y > 0 && y < PHONE.height;
        };
        const {strokes, icons} = sceneInView([scene], [], camera, PHONE);
        const whole = new Set(
          strokes
            .filter(
              ({stroke, isTrimmed}) =>
                isTrimmed || ['area', 'dashed'].includes(stroke.pen),
            )
            .map(({stroke}) => stroke),
        );
        const missing = scene.strokes.filter(
          stroke =>
            !whole.has(stroke) &&
            stroke.line.some(([lng, lat]) => isSeen({lng, lat})),
        );
        expect(missing.map(({key}) => key)).toEqual([]);

        const shown = icons.map(icon => toScreen(icon));
        const lost = scene.marks.filter(mark => {
          if (
            !['poi', 'lift'].includes(mark.kind) ||
            mark.minZoom > detailZoom(camera.zoom) ||
            !isSeen(mark)
          )
            return false;
          const at = toScreen(mark);
          return shown.every(({x, y}) => Math.hypot(x - at.x, y - at.y) >= 28);
        });
        expect(lost.map(({key}) => key)).toEqual([]);
      }),
      {numRuns: 60},
    );
  });
});
