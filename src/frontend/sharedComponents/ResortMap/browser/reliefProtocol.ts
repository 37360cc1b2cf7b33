import {addProtocol, type RasterDEMSourceSpecification} from 'maplibre-gl';
import type {Terrain} from '../../../../shared/resort/model';
import {plainHeightM, reliefTile} from '../../../../shared/scene/relief';

const TILE_SIZE = 256;
/** About 13 m a pixel, well finer than any package's grid. */
const FINEST_ZOOM = 13;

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
  return {data: await createImageBitmap(toImage(heights))};
});

/** Serves a package's terrain to MapLibre as tiles, until it is closed. */
export function serveRelief(terrain: Terrain): {
  source: RasterDEMSourceSpecification;
  plainM: number;
  close: () => void;
} {
  const id = ++lastId;
  const plainM = plainHeightM(terrain);
  reliefs.set(id, {terrain, plainM});
  return {
    source: {
      type: 'raster-dem',
      tiles: [`relief://${id}/{z}/{x}/{y}`],
      encoding: 'terrarium',
      tileSize: TILE_SIZE,
      maxzoom: FINEST_ZOOM,
    },
    plainM,
    close: () => reliefs.delete(id),
  };
}
