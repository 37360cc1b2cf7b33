import {RADIANS} from '../../../../shared/scene/camera';
import {mapColours} from '../../../lib/mapTheme';

type Rgb = [number, number, number];

function rgb(hex: string): Rgb {
  const value = parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

const PLAIN = rgb(mapColours.plain);
const SNOW = rgb(mapColours.snow);
const SHADE = rgb(mapColours.shade);
const SUNLIGHT = rgb(mapColours.sunlight);

/** Over this height the plain's haze gives way to snow. */
const HAZE_M = 550;
/** Deeper shadows would swallow the blue pistes. */
const DEEPEST_SHADE = 0.7;

export interface Lighting {
  /** Where the sun stands, clockwise from north. */
  sunDeg: number;
  pixelM: number;
  /** Coarse tiles see gentler slopes, and need them steepened. */
  boost: number;
  plainM: number;
}

/** Sunlit snow with blue shadows, from a tile's heights with a border of one pixel. */
export function paintSnow(
  heights: Float32Array,
  {sunDeg, pixelM, boost, plainM}: Lighting,
): ImageData {
  const across = Math.sqrt(heights.length);
  const image = new ImageData(across - 2, across - 2);
  const {data} = image;
  const sunEast = Math.sin(sunDeg * RADIANS);
  const sunNorth = Math.cos(sunDeg * RADIANS);
  const perStep = boost / (2 * pixelM);
  for (let row = 1, at = 0; row < across - 1; row++) {
    for (let column = 1; column < across - 1; column++, at += 4) {
      const i = row * across + column;
      const east = (heights[i + 1]! - heights[i - 1]!) * perStep;
      const north = (heights[i - across]! - heights[i + across]!) * perStep;
      // Ground that rises towards the sun is in shadow, and steep ground sees less of the sky.
      const turn =
        east * sunEast +
        north * sunNorth +
        0.22 * Math.sqrt(east * east + north * north);
      const strength = Math.abs(turn) / Math.sqrt(turn * turn + 0.3);
      const tint = turn > 0 ? SHADE : SUNLIGHT;
      const share =
        turn > 0 ? strength * DEEPEST_SHADE : Math.min(1, strength * 1.25);
      const snow = Math.max(0, Math.min(1, (heights[i]! - plainM) / HAZE_M));
      for (let part = 0; part < 3; part++) {
        const ground = PLAIN[part]! + (SNOW[part]! - PLAIN[part]!) * snow;
        data[at + part] = ground + (tint[part]! - ground) * share;
      }
      data[at + 3] = 255;
    }
  }
  return image;
}
