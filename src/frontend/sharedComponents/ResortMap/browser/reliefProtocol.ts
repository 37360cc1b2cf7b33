import {addProtocol, type RasterDEMSourceSpecification} from 'maplibre-gl';
import type {Terrain} from '../../../../shared/resort/model';
import {plainHeightM, reliefTile} from '../../../../shared/scene/relief';
import {addGrain, GRAIN_ZOOM} from './snowGrain';

const TILE_SIZE = 256;

interface Relief {
  terrain: Terrain;
  plainM: number;
}

const reliefs = new Map<number, Relief>();
let lastId = 0;

/** In the Terrarium encoding: metres above −32,768 in red and green, and their fraction in blue. */
function toImage(heights: Float32Array): ImageData {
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

addProtocol('relief', async ({url}) => {
  const [id = 0, z = 0, x = 0, y = 0] = (url.match(/\d+/g) ?? []).map(Number);
  const relief = reliefs.get(id);
  if (!relief) return {data: new ArrayBuffer(0)};
  const heights = reliefTile(
    relief.terrain,
    relief.plainM,
    {z, x, y},
    TILE_SIZE,
  );
  if (url.endsWith('shading')) addGrain(heights, relief.plainM, {z, x, y});
  return {data: await createImageBitmap(toImage(heights))};
});

export interface ServedRelief {
  /** Raises the ground. */
  ground: RasterDEMSourceSpecification;
  /** Colours and shades it. */
  shading: RasterDEMSourceSpecification;
  plainM: number;
  close: () => void;
}

/** Serves a package's terrain to MapLibre as tiles, until it is closed. */
export function serveRelief(terrain: Terrain): ServedRelief {
  const id = ++lastId;
  const plainM = plainHeightM(terrain);
  reliefs.set(id, {terrain, plainM});
  const source = (
    use: string,
    maxzoom: number,
  ): RasterDEMSourceSpecification => ({
    type: 'raster-dem',
    tiles: [`relief://${id}/{z}/{x}/{y}/${use}`],
    encoding: 'terrarium',
    tileSize: TILE_SIZE,
    maxzoom,
  });
  return {
    ground: source('ground', GRAIN_ZOOM - 1),
    shading: source('shading', GRAIN_ZOOM),
    plainM,
    close: () => reliefs.delete(id),
  };
}
