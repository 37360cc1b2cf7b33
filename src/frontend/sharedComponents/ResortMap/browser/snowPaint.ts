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
const ROCK = rgb(mapColours.rock);
const ROCK_SHADE = rgb(mapColours.rockShade);

/** Over this height the valleys' haze gives way to snow. */
const HAZE_M = 750;
/** Deeper shadows would swallow the blue pistes. */
const DEEPEST_SHADE = 0.64;
const CAST_SHADE = 0.17;
/** The edge of a cast shadow is this soft, in metres of height. */
const PENUMBRA_M = 70;
/** Snow slides off ground this steep, and none lies on ground this much steeper. */
const ROCK_FROM = 0.88;
const ROCK_OVER = 0.14;

/** A tile's grids, each with a border of one pixel. */
export interface SnowTile {
  heights: Float32Array;
  grain: Float32Array;
  shadeDepths: Float32Array;
}

export interface Lighting {
  /** Where the sun stands, clockwise from north. */
  sunDeg: number;
  pixelM: number;
  /** Coarse tiles see gentler slopes, and need them steepened. */
  boost: number;
  plainM: number;
  /** Only then is steep ground painted as rock. */
  isSurveyed: boolean;
}

const share = (value: number): number =>
  value < 0 ? 0 : value > 1 ? 1 : value;

/** Sunlit snow with blue shadows, hazy valleys and bare rock. */
export function paintSnow(
  {heights, grain, shadeDepths}: SnowTile,
  {sunDeg, pixelM, boost, plainM, isSurveyed}: Lighting,
): ImageData {
  const across = Math.sqrt(heights.length);
  const image = new ImageData(across - 2, across - 2);
  const {data} = image;
  const sunEast = Math.sin(sunDeg * RADIANS);
  const sunNorth = Math.cos(sunDeg * RADIANS);
  const perStep = 1 / (2 * pixelM);
  for (let row = 1, at = 0; row < across - 1; row++) {
    for (let column = 1; column < across - 1; column++, at += 4) {
      const i = row * across + column;
      const trueEast = (heights[i + 1]! - heights[i - 1]!) * perStep;
      const trueNorth = (heights[i - across]! - heights[i + across]!) * perStep;
      const steepness = Math.sqrt(trueEast * trueEast + trueNorth * trueNorth);
      const snow = share((heights[i]! - plainM) / HAZE_M);
      // Steep, high ground is rough, and glaciers and valley floors are smooth.
      const roughness =
        (0.3 + 0.7 * snow) * Math.min(1.4, 0.1 + 1.4 * steepness) * perStep;
      const grainEast = (grain[i + 1]! - grain[i - 1]!) * roughness;
      const grainNorth = (grain[i - across]! - grain[i + across]!) * roughness;
      const east = trueEast + grainEast;
      const north = trueNorth + grainNorth;
      const slope = Math.sqrt(east * east + north * north);

      // Ground that rises towards the sun is in shadow, and steep ground sees less of the sky.
      const turn = (east * sunEast + north * sunNorth + 0.22 * slope) * boost;
      const strength = Math.abs(turn) / Math.sqrt(turn * turn + 0.3);
      const cast = share(shadeDepths[i]! / PENUMBRA_M + 0.3);
      const light = turn > 0 ? 0 : Math.min(1, strength * 1.5) * (1 - cast);
      const shade = Math.min(
        DEEPEST_SHADE,
        (turn > 0 ? strength * (0.28 + 0.34 * strength) : 0) +
          cast * CAST_SHADE,
      );
      // The grain leaves snow on ledges and in gullies.
      const rough = slope + 1.5 * (slope - steepness);
      const rock = isSurveyed
        ? 0.8 *
          Math.min(
            share((steepness - 0.6) * 5),
            share((rough - ROCK_FROM) / ROCK_OVER),
          ) *
          snow
        : 0;
      for (let part = 0; part < 3; part++) {
        let colour = PLAIN[part]! + (SNOW[part]! - PLAIN[part]!) * snow;
        colour += (SUNLIGHT[part]! - colour) * light * (0.55 + 0.45 * snow);
        colour += (SHADE[part]! - colour) * shade;
        if (rock > 0) {
          const facing = 0.5 + 0.5 * Math.sign(turn) * strength;
          const stone =
            ROCK[part]! +
            (ROCK_SHADE[part]! - ROCK[part]!) * Math.max(facing, 0.75 * cast);
          colour += (stone - colour) * rock;
        }
        data[at + part] = colour;
      }
      data[at + 3] = 255;
    }
  }
  return image;
}
