import {corrupt} from './PackageError';

/** Writes signed 32-bit integers as zigzag varints, so small values take one byte. */
export class VarintWriter {
  private readonly bytes: number[] = [];

  write(value: number): void {
    if (value !== (value | 0)) {
      throw new RangeError(`A package cannot hold the number ${value}.`);
    }
    let rest = ((value << 1) ^ (value >> 31)) >>> 0;
    for (; rest > 0x7f; rest >>>= 7) this.bytes.push((rest & 0x7f) | 0x80);
    this.bytes.push(rest);
  }

  writeAll(values: Iterable<number>): void {
    for (const value of values) this.write(value);
  }

  /** Writes each value as its difference from the one before. */
  writeDeltas(values: readonly number[]): void {
    values.forEach((value, i) => this.write(value - (values[i - 1] ?? 0)));
  }

  finish(): Uint8Array {
    return Uint8Array.from(this.bytes);
  }
}

export class VarintReader {
  private readonly bytes: Uint8Array;
  private offset = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  read(): number {
    return this.readAll(1)[0]!;
  }

  /** Reads in bulk, because a call per value is slow without a JIT. */
  readAll(count: number): Int32Array {
    const {bytes} = this;
    let {offset} = this;
    if (count < 0 || count > bytes.length - offset) {
      throw corrupt('a count exceeds its data');
    }
    const values = new Int32Array(count);
    for (let i = 0; i < count; i++) {
      let byte = bytes[offset++]!;
      let zigzag = byte & 0x7f;
      for (let shift = 7; byte > 0x7f; shift += 7) {
        byte = bytes[offset++]!;
        zigzag |= (byte & 0x7f) << shift;
      }
      values[i] = (zigzag >>> 1) ^ -(zigzag & 1);
    }
    if (offset > bytes.length) throw corrupt('a number is cut short');
    this.offset = offset;
    return values;
  }

  readDeltas(count: number): Int32Array {
    const values = this.readAll(count);
    for (let i = 1; i < count; i++) values[i]! += values[i - 1]!;
    return values;
  }

  expectEnd(): void {
    if (this.offset < this.bytes.length) throw corrupt('a section is too long');
  }
}
