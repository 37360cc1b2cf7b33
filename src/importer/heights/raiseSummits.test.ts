import {sketchResort, spotAt} from '../../../testing/sketchResort';
import {terrainHeightAt} from '../../shared/package/terrain';
import {raiseSummits} from './raiseSummits';

/** A hill of 2,500 m at the origin, with a piste down its east side. */
function raisedAround(peak, isSurveyed = true, others = {}) {
  const pkg = sketchResort({
    ground: (east, north) => 2500 - 0.3 * Math.hypot(east, north),
    points: {top: [300, 0, 2410], bend: [400, 0, 2380], foot: [500, 0, 2350]},
    pistes: {home: {via: 'top bend foot'}},
    landmarks: {Horn: {kind: 'peak', ...peak}, ...others},
  });
  const terrain = raiseSummits({...pkg, terrain: {...pkg.terrain, isSurveyed}});
  return (east, north) =>
    terrainHeightAt(terrain, spotAt(east, north)) -
    terrainHeightAt(pkg.terrain, spotAt(east, north));
}

it('lifts a flattened summit, and leaves the piste below it and the far ground as they are', () => {
  const riseAt = raisedAround({at: [0, 0, 2750]});
  expect(riseAt(0, 0)).toBeCloseTo(250, -1);
  expect(riseAt(400, 0)).toBeCloseTo(0);
  expect(riseAt(0, 1000)).toBe(0);
});

it('builds no spire where a tile shows that the peak is misplaced, or where its height is a guess', () => {
  expect(raisedAround({at: [-3000, 0, 2500]})(-3000, 0)).toBe(0);
  expect(raisedAround({at: [0, 0, 2750], isHeightEstimated: true})(0, 0)).toBe(
    0,
  );
});

it('trusts the peak over interpolated ground', () => {
  expect(raisedAround({at: [-3000, 0, 2500]}, false)(-3000, 0)).toBeCloseTo(
    900,
    -2,
  );
});

it('joins neighbouring peaks into one mountain where there is no tile, and leaves the piste as it is', () => {
  const riseAt = raisedAround({at: [-2500, -1000, 2600]}, false, {
    Twin: {kind: 'peak', at: [-2500, 1000, 2600]},
  });
  expect(riseAt(-2500, 0)).toBeGreaterThan(0.6 * riseAt(-2500, 1000));
  expect(riseAt(400, 0)).toBeCloseTo(0);
});
