import type {LatLng} from '../geo/types';
import type {ResortPackage} from '../resort/model';
import {
  extentOf,
  frameCamera,
  projectionOf,
  type Camera,
  type Framing,
  type Point,
} from './camera';
import {mainVillagesOf} from './landmarkScene';
import {outlineOf} from './outlook';

/** The overview gives up this much tilt at a time, for a picture that is this much larger. */
const LEANING = {stepDeg: 12, leastDeg: 20, gain: 1.16};

/** The further room above and below that it may leave, as shares of the margin, to bring a name out from under a button. */
// prettier-ignore
const GIVING_WAY = [[0, 0], [0, 0.25], [0.25, 0], [0, 0.5], [0.5, 0], [0.8, 0], [0.8, 0.5]] as const;

/** The whole area, as large as it fits with its main villages in sight. */
export function overviewCamera(
  pkg: ResortPackage,
  framing: Framing,
  isCovered: (point: Point) => boolean,
): Camera {
  const {viewport, margin, heightAt = () => 0} = framing;
  const outline = outlineOf(pkg);
  const onScreen = (camera: Camera, places: readonly LatLng[]): Point[] => {
    const {toScreen} = projectionOf(camera, viewport);
    const groundM = heightAt(camera);
    return places.map(place => toScreen(place, heightAt(place) - groundM));
  };
  const areaOf = (camera: Camera): number => {
    const [left, upper, right, lower] = extentOf(onScreen(camera, outline));
    return (right - left) * (lower - upper);
  };

  // Tilt would squash a wide area into a strip.
  let best = frameCamera(outline, framing);
  while (best.pitchDeg - LEANING.stepDeg >= LEANING.leastDeg) {
    const upright = frameCamera(outline, {
      ...framing,
      pitchDeg: best.pitchDeg - LEANING.stepDeg,
    });
    if (areaOf(upright) < areaOf(best) * LEANING.gain) break;
    best = upright;
  }

  const villages = mainVillagesOf(pkg);
  for (const [above, below] of GIVING_WAY) {
    const camera = frameCamera(outline, {
      ...framing,
      pitchDeg: best.pitchDeg,
      margin: {
        x: margin.x,
        y: margin.y * (1 + (above + below) / 2),
        lift: (margin.lift ?? 0) + (margin.y * (below - above)) / 2,
      },
    });
    if (!onScreen(camera, villages).some(isCovered)) return camera;
  }
  return best;
}
