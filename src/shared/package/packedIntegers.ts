// Integers in blocks, each with just the bits that most of its values need ("patched frame of reference").
// It is about as small as DEFLATE makes them, and several times as quick to read without a JIT.

import {corrupt, PackageError} from './PackageError';

const BLOCK = 32;
/** With 16 more in hand, the bits being read stay a small integer to every engine. */
const MAX_WIDTH = 14;
/** A patch's flag: its value takes four bytes, not two. */
const WIDE = BLOCK;
const MAX_COUNT = 16_000_000;

const fits = (value: number, width: number) =>
  width === 0 ? value === 0 : value >> (width - 1) === value >> 31;

function bestWidth(block: readonly number[]): number {
  let [best, leastBytes] = [0, Infinity];
  for (let width = 0; width <= MAX_WIDTH; width++) {
    let bytes = (width * BLOCK) / 8;
    for (const value of block) {
      if (!fits(value, width)) bytes += fits(value, 16) ? 3 : 5;
    }
    if (bytes < leastBytes) [best, leastBytes] = [width, bytes];
  }
  return best;
}

/**
 * After the count (32 bits), each block has its width, its number of patches, 32 values
 * of that width, and for each value that did not fit, its index and the value in full.
 */
export function packIntegers(values: readonly number[]): Uint8Array {
  const bytes: number[] = [];
  const push = (value: number, length: number) => {
    for (let i = 0; i < length; i++) bytes.push((value >> (8 * i)) & 0xff);
  };
  push(values.length, 4);
  for (let start = 0; start < values.length; start += BLOCK) {
    const block = Array.from({length: BLOCK}, (_, i) => values[start + i] ?? 0);
    const width = bestWidth(block);
    const patches = [...block.keys()].filter(i => !fits(block[i]!, width));
    bytes.push(width, patches.length);
    const half = (1 << width) >> 1;
    let [bits, held] = [0, 0];
    for (const value of block) {
      if (fits(value, width)) bits |= (value + half) << held;
      for (held += width; held >= 8; held -= 8, bits >>= 8) push(bits, 1);
    }
    for (const index of patches) {
      const isWide = !fits(block[index]!, 16);
      bytes.push(isWide ? index + WIDE : index);
      push(block[index]!, isWide ? 4 : 2);
    }
  }
  return Uint8Array.from(bytes);
}

export function unpackIntegers(bytes: Uint8Array): Int32Array {
  if (bytes.length < 4) throw corrupt('a section is cut short');
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const count = view.getUint32(0, true);
  if (count > (bytes.length / 2) * BLOCK)
    throw corrupt('a count exceeds its data');
  if (count > MAX_COUNT) {
    throw new PackageError(
      'too_large',
      `A section holds over ${MAX_COUNT} numbers.`,
    );
  }

  const values = new Int32Array(count + BLOCK);
  let offset = 4;
  for (let start = 0; start < count; start += BLOCK) {
    const width = bytes[offset++]!;
    let patches = bytes[offset++]!;
    if (!(width <= MAX_WIDTH && patches <= BLOCK))
      throw corrupt('a block is unreadable');
    const mask = (1 << width) - 1;
    const half = (1 << width) >> 1;
    const end = width === 0 ? start : start + BLOCK;
    for (let i = start, bits = 0, held = 0; i < end; i++) {
      if (held < width) {
        bits |= (bytes[offset]! | (bytes[offset + 1]! << 8)) << held;
        offset += 2;
        held += 16;
      }
      values[i] = (bits & mask) - half;
      bits >>= width;
      held -= width;
    }
    for (; patches > 0; patches--) {
      const index = bytes[offset]!;
      const low = bytes[offset + 1]! | (bytes[offset + 2]! << 8);
      values[start + (index & (BLOCK - 1))] =
        index < WIDE
          ? (low << 16) >> 16
          : low | (bytes[offset + 3]! << 16) | (bytes[offset + 4]! << 24);
      offset += index < WIDE ? 3 : 5;
    }
  }
  if (offset !== bytes.length) throw corrupt('a section has the wrong size');
  return values.subarray(0, count);
}
