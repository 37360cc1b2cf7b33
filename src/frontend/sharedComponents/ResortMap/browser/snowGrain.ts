import {noiseAt} from '../../../../shared/scene/noise';
import type {TileAddress} from '../../../../shared/scene/relief';

// A package's terrain has a sample every 70 m or so, which alone shades like a blur. This grain is
// the painter's brushwork: it goes into the shading only, never into a height that anyone is told.

const SIDE = 512;
/** The zoom at which one sample of the grain is one pixel of a tile. */
export const GRAIN_ZOOM = 13;
/** Cells across the pattern, and the height of each octave's ridges in metres. */
// prettier-ignore
const OCTAVES = [[19, 26], [43, 15], [97, 6]] as const;

function slopeAt(column: number, row: number, cells: number): number {
  return 2 * Math.PI * noiseAt(column % cells, row % cells, cells);
}

/** Ridged gradient noise that repeats at its edges. */
function drawGrain(): Float32Array {
  const grain = new Float32Array(SIDE * SIDE);
  const ease = (t: number): number => t * t * t * (t * (t * 6 - 15) + 10);
  for (const [cells, heightM] of OCTAVES) {
    const angles = Array.from({length: (cells + 1) ** 2}, (_, i) =>
      slopeAt(i % (cells + 1), Math.floor(i / (cells + 1)), cells),
    );
    const [cos, sin] = [
      Float32Array.from(angles, Math.cos),
      Float32Array.from(angles, Math.sin),
    ];
    for (let i = 0; i < grain.length; i++) {
      const x = ((i % SIDE) * cells) / SIDE;
      const y = (Math.floor(i / SIDE) * cells) / SIDE;
      const u = x - Math.floor(x);
      const v = y - Math.floor(y);
      const a = Math.floor(y) * (cells + 1) + Math.floor(x);
      const c = a + cells + 1;
      const upperLeft = cos[a]! * u + sin[a]! * v;
      const lowerLeft = cos[c]! * u + sin[c]! * (v - 1);
      const upper =
        upperLeft +
        (cos[a + 1]! * (u - 1) + sin[a + 1]! * v - upperLeft) * ease(u);
      const lower =
        lowerLeft +
        (cos[c + 1]! * (u - 1) + sin[c + 1]! * (v - 1) - lowerLeft) * ease(u);
      const noise = upper + (lower - upper) * ease(v);
      grain[i]! += (0.2 - Math.sqrt(noise * noise + 0.0004)) * heightM;
    }
  }
  return grain;
}

const levels: Float32Array[] = [];

/** The grain at half the size for each zoom further out. */
function grainAt(level: number): Float32Array {
  if (level === 0) return (levels[0] ??= drawGrain());
  const finer = grainAt(level - 1);
  const side = SIDE >> level;
  return (levels[level] ??= Float32Array.from({length: side * side}, (_, i) => {
    const first = Math.floor(i / side) * 4 * side + (i % side) * 2;
    const below = first + 2 * side;
    return (
      (finer[first]! + finer[first + 1]! + finer[below]! + finer[below + 1]!) /
      4
    );
  }));
}

/** The grain's heights under a tile of so many pixels a side, with a border of one. */
export function grainTile({z, x, y}: TileAddress, size: number): Float32Array {
  const level = Math.min(Math.log2(SIDE), GRAIN_ZOOM - z);
  const grain = grainAt(level);
  const side = SIDE >> level;
  const tile = new Float32Array((size + 2) ** 2);
  for (let row = -1, i = 0; row <= size; row++) {
    const first = ((y * size + row) & (side - 1)) * side;
    for (let column = -1; column <= size; column++) {
      tile[i++] = grain[first + ((x * size + column) & (side - 1))]!;
    }
  }
  return tile;
}
