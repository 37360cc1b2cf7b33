import {corrupt} from './PackageError';
import {packIntegers} from './packedIntegers';

/** Gathers the signed 32-bit integers of one section. */
export class NumberWriter {
  private readonly values: number[] = [];

  write(value: number): void {
    if (value !== (value | 0)) {
      throw new RangeError(`A package cannot hold the number ${value}.`);
    }
    this.values.push(value);
  }

  writeAll(values: Iterable<number>): void {
    for (const value of values) this.write(value);
  }

  /** Writes each value as its difference from the one before. */
  writeDeltas(values: readonly number[]): void {
    values.forEach((value, i) => this.write(value - (values[i - 1] ?? 0)));
  }

  finish(): Uint8Array {
    return packIntegers(this.values);
  }
}

/** Hands out a section's integers in order, each once. */
export class NumberReader {
  private offset = 0;

  constructor(private readonly values: Int32Array) {}

  read(): number {
    return this.readAll(1)[0]!;
  }

  readAll(count: number): Int32Array {
    if (count < 0 || count > this.values.length - this.offset) {
      throw corrupt('a count exceeds its data');
    }
    return this.values.subarray(this.offset, (this.offset += count));
  }

  readDeltas(count: number): Int32Array {
    const values = this.readAll(count);
    for (let i = 0, sum = 0; i < count; i++) values[i] = sum += values[i]!;
    return values;
  }

  expectEnd(): void {
    if (this.offset < this.values.length)
      throw corrupt('a section is too long');
  }
}
