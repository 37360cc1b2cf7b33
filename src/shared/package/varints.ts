import {corrupt} from './PackageError';

/** How format 1 stores integers: as zigzag varints. */
export function unpackVarints(bytes: Uint8Array): Int32Array {
  const {length} = bytes;
  const values = new Int32Array(length);
  let count = 0;
  let offset = 0;
  while (offset < length) {
    let byte = bytes[offset++]!;
    let zigzag = byte & 0x7f;
    for (let shift = 7; byte > 0x7f; shift += 7) {
      byte = bytes[offset++]!;
      zigzag |= (byte & 0x7f) << shift;
    }
    values[count++] = (zigzag >>> 1) ^ -(zigzag & 1);
  }
  if (offset > length) throw corrupt('a number is cut short');
  return values.subarray(0, count);
}
