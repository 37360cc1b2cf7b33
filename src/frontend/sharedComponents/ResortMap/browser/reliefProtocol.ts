import {addProtocol, type SourceSpecification} from 'maplibre-gl';
import type {ResortPackage, Terrain} from '../../../../shared/resort/model';
import {withGullies} from '../../../../shared/scene/gullies';
import {outlookDeg} from '../../../../shared/scene/outlook';
import {
  plainHeightM,
  reliefTile,
  type TileAddress,
} from '../../../../shared/scene/relief';
import {IN_THE_SUN_M, shadeDepths} from '../../../../shared/scene/shadows';
import {metresPerPoint} from '../../../../shared/scene/zooms';
import {GRAIN_ZOOM, grainTile} from './snowGrain';
import {paintSnow} from './snowPaint';

const TILE_SIZE = 256;
/** From over the left shoulder of someone who faces the mountain, so that the slopes in view are lit. */
const SUN_FROM_OUTLOOK_DEG = -108;

/** In the Terrarium encoding: metres above −32,768 in red and green, and their fraction in blue. */
function encodeHeights(heights: Float32Array): ImageData {
  const pixels = new Uint8ClampedArray(heights.length * 4);
  heights.forEach((heightM, i) => {
    const code = Math.round((heightM + 32_768) * 256);
    pixels[i * 4] = code >> 16;
    pixels[i * 4 + 1] = (code >> 8) & 255;
    pixels[i * 4 + 2] = code & 255;
    pixels[i * 4 + 3] = 255;
  });
  return new ImageData(pixels, TILE_SIZE);
}

const painters = new Map<number, (address: TileAddress) => ImageData>();
let lastId = 0;

addProtocol('relief', async ({url}) => {
  const [id = 0, z = 0, x = 0, y = 0] = (url.match(/\d+/g) ?? []).map(Number);
  const image = painters.get(id)?.({z, x, y});
  return {data: image ? await createImageBitmap(image) : new ArrayBuffer(0)};
});

export interface ServedRelief {
  /** Raises the ground. */
  ground: SourceSpecification;
  /** Colours it. Painting it here costs a fraction of MapLibre's hillshade where there is no graphics card. */
  snow: SourceSpecification;
  close: () => void;
}

interface Shading {
  painted: Terrain;
  shade: Terrain;
}

/** The builder and guidance open maps of the terrain that the Map tab has already shaded. */
const shadings = new WeakMap<Terrain, Shading>();

function shadingOf(terrain: Terrain, sunDeg: number): Shading {
  if (!shadings.has(terrain)) {
    const painted = terrain.isSurveyed ? terrain : withGullies(terrain);
    shadings.set(terrain, {painted, shade: shadeDepths(painted, sunDeg)});
  }
  return shadings.get(terrain)!;
}

/** Serves a package's terrain to MapLibre as tiles, until it is closed. */
export function serveRelief(pkg: ResortPackage): ServedRelief {
  const {terrain, resort} = pkg;
  const plainM = plainHeightM(terrain);
  const sunDeg = outlookDeg(pkg) + SUN_FROM_OUTLOOK_DEG;
  const {isSurveyed} = terrain;
  const {painted, shade} = shadingOf(terrain, sunDeg);
  const ids = [++lastId, ++lastId] as const;
  painters.set(ids[0], address =>
    encodeHeights(reliefTile(terrain, plainM, address, TILE_SIZE)),
  );
  painters.set(ids[1], address => {
    const tile = {
      heights: reliefTile(painted, plainM, address, TILE_SIZE, 1),
      grain: grainTile(address, TILE_SIZE),
      shadeDepths: reliefTile(shade, IN_THE_SUN_M, address, TILE_SIZE, 1),
    };
    const pixelM = metresPerPoint(address.z - 1, resort.centre.lat);
    return paintSnow(tile, {
      isSurveyed,
      sunDeg,
      pixelM,
      plainM,
      boost: 0.9 + 0.2 * (GRAIN_ZOOM - address.z),
    });
  });
  const tiles = (id: number, maxzoom: number) => ({
    tiles: [`relief://${id}/{z}/{x}/{y}`],
    tileSize: TILE_SIZE,
    maxzoom,
  });
  return {
    ground: {
      type: 'raster-dem',
      encoding: 'terrarium',
      ...tiles(ids[0], GRAIN_ZOOM - 1),
    },
    snow: {type: 'raster', ...tiles(ids[1], GRAIN_ZOOM)},
    close: () => ids.forEach(id => painters.delete(id)),
  };
}
