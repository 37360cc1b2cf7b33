/** The samples that one equation ties together, as steps from the first. */
export interface Stencil {
  readonly steps: readonly number[];
  /** Where the product of each pair of samples goes in a row of the matrix. */
  readonly slots: readonly number[];
}

const SLOTS = 13;

/**
 * Finds the samples of a grid that best meet many small linear equations.
 * An equation spans two steps at most, so the matrix has 13 entries a row.
 */
export class LeastSquares {
  private readonly steps: number[];
  private readonly matrix: Float64Array;
  private readonly target: Float64Array;

  constructor(
    private readonly columns: number,
    rows: number,
  ) {
    const ahead = [1, 2, columns - 1, columns, columns + 1, 2 * columns];
    this.steps = [0, ...ahead, ...ahead.map(step => -step)];
    this.matrix = new Float64Array(SLOTS * columns * rows);
    this.target = new Float64Array(columns * rows);
  }

  stencil(...steps: number[]): Stencil {
    const slots = steps.flatMap(from =>
      steps.map(to => this.steps.indexOf(to - from)),
    );
    return {steps, slots};
  }

  /** Asks, with some weight, that the samples times their factors add up to a value. */
  require(
    index: number,
    {steps, slots}: Stencil,
    factors: readonly number[],
    weight: number,
    value = 0,
  ): void {
    const count = steps.length;
    for (let i = 0; i < count; i++) {
      const row = index + steps[i]!;
      const scale = weight * factors[i]!;
      this.target[row]! += scale * value;
      for (let j = 0; j < count; j++) {
        this.matrix[SLOTS * row + slots[i * count + j]!]! +=
          scale * factors[j]!;
      }
    }
  }

  /** Improves a guess in place, by conjugate gradients scaled by the diagonal. */
  improve(samples: Float64Array, rounds: number): void {
    const {matrix, target} = this;
    const size = samples.length;
    // The margins let the first and last rows reach past the grid.
    const margin = 2 * this.columns;
    const padded = new Float64Array(size + 2 * margin);
    const direction = padded.subarray(margin, margin + size);
    const product = new Float64Array(size);

    direction.set(samples);
    this.multiply(padded, product);
    const error = target.map((value, i) => value - product[i]!);
    const scale = target.map((_, i) => 1 / matrix[SLOTS * i]!);

    let before = Infinity;
    for (let round = 0; round < rounds; round++) {
      let now = 0;
      for (let i = 0; i < size; i++) now += error[i]! * error[i]! * scale[i]!;
      if (now < 1e-9) return;
      const carry = now / before;
      for (let i = 0; i < size; i++) {
        direction[i] = error[i]! * scale[i]! + carry * direction[i]!;
      }
      const stride = now / this.multiply(padded, product);
      for (let i = 0; i < size; i++) {
        samples[i]! += stride * direction[i]!;
        error[i]! -= stride * product[i]!;
      }
      before = now;
    }
  }

  /** Fills `product`, and gives its dot product with the vector. */
  private multiply(padded: Float64Array, product: Float64Array): number {
    const {matrix: m, columns: c} = this;
    let dot = 0;
    for (let i = 0, size = product.length; i < size; i++) {
      const [k, at] = [SLOTS * i, i + 2 * c];
      // Written out in the order of `steps`: this loop is most of the terrain's cost.
      const sum =
        m[k]! * padded[at]! +
        m[k + 1]! * padded[at + 1]! +
        m[k + 2]! * padded[at + 2]! +
        m[k + 3]! * padded[at + c - 1]! +
        m[k + 4]! * padded[at + c]! +
        m[k + 5]! * padded[at + c + 1]! +
        m[k + 6]! * padded[at + 2 * c]! +
        m[k + 7]! * padded[at - 1]! +
        m[k + 8]! * padded[at - 2]! +
        m[k + 9]! * padded[at - c + 1]! +
        m[k + 10]! * padded[at - c]! +
        m[k + 11]! * padded[at - c - 1]! +
        m[k + 12]! * padded[at - 2 * c]!;
      product[i] = sum;
      dot += sum * padded[at]!;
    }
    return dot;
  }
}
