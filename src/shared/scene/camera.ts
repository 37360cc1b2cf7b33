import {lineBbox} from '../geo/bbox';
import {scaleAt} from '../geo/lines';
import type {Bbox, LatLng} from '../geo/types';
import {metresPerPoint, ZOOM} from './zooms';

export interface Camera extends LatLng {
  zoom: number;
  /** The direction that is up on the screen, clockwise from north. */
  bearingDeg: number;
  /** 0 looks straight down. */
  pitchDeg: number;
}

/** In points. The camera looks at the middle of what `top` and `bottom` leave uncovered. */
export interface Viewport {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Projection {
  /** `riseM` is the height above the ground at the camera's centre. */
  toScreen(place: LatLng, riseM?: number): Point;
  toGround(point: Point): LatLng;
}

export const RADIANS = Math.PI / 180;

/** The eye is this many screen heights from the centre, as in MapLibre. */
const EYE_DISTANCE = 1.5;

export function projectionOf(camera: Camera, viewport: Viewport): Projection {
  const {kx, ky} = scaleAt(camera.lat);
  const perPoint = metresPerPoint(camera.zoom, camera.lat);
  const sin = Math.sin(camera.bearingDeg * RADIANS);
  const cos = Math.cos(camera.bearingDeg * RADIANS);
  const lean = Math.sin(camera.pitchDeg * RADIANS);
  const upright = Math.cos(camera.pitchDeg * RADIANS);
  const eye = EYE_DISTANCE * viewport.height;
  const middleX = viewport.width / 2;
  const middleY = (viewport.top + viewport.height - viewport.bottom) / 2;
  return {
    toScreen({lat, lng}, riseM = 0) {
      const east = ((lng - camera.lng) * kx) / perPoint;
      const north = ((lat - camera.lat) * ky) / perPoint;
      const rise = riseM / perPoint;
      const ahead = east * sin + north * cos;
      const depth = eye + ahead * lean - rise * upright;
      // Whatever is behind the eye lands far off the screen.
      const shrink = eye / (depth > 1 ? depth : 1);
      return {
        x: middleX + (east * cos - north * sin) * shrink,
        y: middleY - (ahead * upright + rise * lean) * shrink,
      };
    },
    toGround({x, y}) {
      const up = middleY - y;
      // Stops short of the horizon.
      const ahead = (up * eye) / Math.max(eye / 8, eye * upright - up * lean);
      const right = ((x - middleX) * (eye + ahead * lean)) / eye;
      return {
        lng: camera.lng + ((right * cos + ahead * sin) * perPoint) / kx,
        lat: camera.lat + ((ahead * cos - right * sin) * perPoint) / ky,
      };
    },
  };
}

/** Holds all level ground that is on the screen or within `margin` points of it. */
export function groundInView(
  {toGround}: Projection,
  {width, height}: Viewport,
  margin: number,
): Bbox {
  const corners = [-margin, width + margin].flatMap(x =>
    [-margin, height + margin].map(y => toGround({x, y})),
  );
  return lineBbox(corners.map(({lng, lat}) => [lng, lat, 0]));
}

/** Free points around the places. `lift` takes so many from above them, and gives them below. */
export interface Margin extends Point {
  lift?: number;
}

export interface Framing extends Pick<Camera, 'bearingDeg' | 'pitchDeg'> {
  viewport: Viewport;
  margin: Margin;
  maxZoom: number;
  /** For a map with true relief, where height moves a place up the screen. */
  heightAt?: (place: LatLng) => number;
}

const FRAMING_ROUNDS = 8;
const FRAMING_DIRECTIONS = 24;
const LEAST_ROOM = 60;

/** The places that reach furthest in each direction, which are all that framing needs. */
function outermost(places: readonly LatLng[]): readonly LatLng[] {
  if (places.length <= FRAMING_DIRECTIONS) return places;
  return Array.from({length: FRAMING_DIRECTIONS}, (_, i) => {
    const angle = (2 * Math.PI * i) / FRAMING_DIRECTIONS;
    const [east, north] = [Math.cos(angle), Math.sin(angle)];
    return places.reduce((a, b) =>
      (b.lng - a.lng) * east + (b.lat - a.lat) * north > 0 ? b : a,
    );
  });
}

/** The closest camera that shows all of the places, of which there is at least one. */
export function frameCamera(
  places: readonly LatLng[],
  {viewport, margin, maxZoom, heightAt, ...angles}: Framing,
): Camera {
  const samples = outermost(places).map(place => ({
    place,
    heightM: heightAt?.(place) ?? 0,
  }));
  const {width, height, top, bottom} = viewport;
  const roomX = Math.max(LEAST_ROOM, width - 2 * margin.x);
  const roomY = Math.max(LEAST_ROOM, height - top - bottom - 2 * margin.y);
  const {lat, lng} = places[0]!;
  let camera: Camera = {...angles, lat, lng, zoom: ZOOM.least - 1};

  // Perspective has no closed answer, so each round centres and scales what the last one saw.
  for (let round = 0; round < FRAMING_ROUNDS; round++) {
    const {toScreen, toGround} = projectionOf(camera, viewport);
    const groundM = heightAt?.(camera) ?? 0;
    const [left, upper, right, lower] = extentOf(
      samples.map(({place, heightM}) => toScreen(place, heightM - groundM)),
    );
    const fit = Math.min(roomX / (right - left), roomY / (lower - upper));
    const zoom = camera.zoom + Math.log2(fit) * (round < 2 ? 0.7 : 1);
    camera = {
      ...camera,
      ...toGround({
        x: (left + right) / 2,
        y: (upper + lower) / 2 + (margin.lift ?? 0),
      }),
      zoom: Math.max(ZOOM.least, Math.min(maxZoom, zoom)),
    };
  }
  return camera;
}

export function extentOf(points: Point[]): Bbox {
  return lineBbox(points.map(({x, y}) => [x, y]));
}
