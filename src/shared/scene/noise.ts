/** From 0 to 1: as good as random, but always the same for one corner of a grid. */
export function noiseAt(column: number, row: number, seed = 0): number {
  const mixed = Math.imul(column * 7919 + row * 104_729 + seed, 0x9e3779b1);
  return (Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
}
