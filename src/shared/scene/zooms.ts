/** Zoom 0 shows the world in 512 points, as in MapLibre. Google's numbers are one higher. */
export const ZOOM = {
  least: 9,
  /** A valley or two: lift icons, toilets and first aid appear. */
  valley: 11.5,
  /** One side of a valley: restaurants and viewpoints. */
  hillside: 12.5,
  /** About 2 km across: every line, with names. */
  sector: 13.3,
  /** About 900 m across: arrows, hotels and the names of places. */
  piste: 14.5,
  most: 17.5,
} as const;

const EQUATOR_M = 40_075_016.686;

export function metresPerPoint(zoom: number, lat: number): number {
  return (EQUATOR_M * Math.cos((lat * Math.PI) / 180)) / 2 ** (zoom + 9);
}

/** The zoom from which a length on the ground takes so many points. */
export function zoomToSpan(
  lengthM: number,
  points: number,
  lat: number,
): number {
  return Math.log2((metresPerPoint(0, lat) * points) / Math.max(1, lengthM));
}

/** What each `minZoom` is compared with. MapLibre's filters see whole zooms only, and phones keep in step. */
export function detailZoom(zoom: number): number {
  return Math.floor(zoom) + 0.5;
}

/** Further out than a hillside's zoom, a piste or lift that spans fewer points is clutter, and waits. */
export const LEAST_SPAN = 24;
