import {SourceError} from './sourceError';
import {isPlausibleHeight} from './vertices';

const SIDES = [1201, 3601];
const TILE_NAME = /^([ns]\d\d[ew]\d{3})(\..+)?\.hgt$/i;

/** Gives the height at a point of the tile, or null in a void. */
export type TileSampler = (lng: number, lat: number) => number | null;

/** The tile that holds a point, such as `N45E006`: it is named after its south-west corner. */
export function tileNameAt(lng: number, lat: number): string {
  const part = (degrees: number, signs: string, digits: number) =>
    signs.charAt(degrees < 0 ? 1 : 0) +
    String(Math.abs(Math.floor(degrees))).padStart(digits, '0');
  return part(lat, 'NS', 2) + part(lng, 'EW', 3);
}

export function tileNameOfFile(fileName: string): string {
  const name = TILE_NAME.exec(fileName)?.[1];
  if (name) return name.toUpperCase();
  throw new SourceError(
    'a tile must be named after its south-west corner, such as N45E006.hgt.',
  );
}

/** A tile is a square of big-endian 16-bit heights, row by row from the north-west. */
export function readTile(bytes: Buffer): TileSampler {
  const side = SIDES.find(known => known * known * 2 === bytes.length);
  if (!side) {
    throw new SourceError(
      `it is cut short, or is not an SRTM tile: ${bytes.length} bytes make no square of ${SIDES.join(' or ')} heights.`,
    );
  }
  return (lng, lat) => {
    const x = (lng - Math.floor(lng)) * (side - 1);
    const y = (1 - (lat - Math.floor(lat))) * (side - 1);
    const column = Math.min(Math.floor(x), side - 2);
    const row = Math.min(Math.floor(y), side - 2);
    let height = 0;
    for (let down = 0; down < 2; down++) {
      for (let across = 0; across < 2; across++) {
        const at = (row + down) * side + column + across;
        const corner = bytes.readInt16BE(2 * at);
        if (!isPlausibleHeight(corner)) return null;
        height +=
          corner *
          (1 - Math.abs(x - column - across)) *
          (1 - Math.abs(y - row - down));
      }
    }
    return height;
  };
}
