import type {Point} from './camera';

const CELL = 48;
/** Keeps cell numbers apart for any screen. */
const ROW = 4096;

interface Disc extends Point {
  radius: number;
}

/** The room that symbols and labels have taken on the screen, as discs no wider than a cell. */
export class Crowd {
  private readonly cells = new Map<number, Disc[]>();

  /** Takes the room if all of it is free. */
  claim(points: Point[], radius: number): boolean {
    for (const point of points) if (this.isTaken(point, radius)) return false;
    for (const {x, y} of points) {
      const key = Math.floor(y / CELL) * ROW + Math.floor(x / CELL);
      const discs = this.cells.get(key);
      if (discs) discs.push({x, y, radius});
      else this.cells.set(key, [{x, y, radius}]);
    }
    return true;
  }

  private isTaken({x, y}: Point, radius: number): boolean {
    const first = Math.floor(y / CELL - 1) * ROW + Math.floor(x / CELL - 1);
    for (let cell = 0; cell < 9; cell++) {
      const discs = this.cells.get(
        first + Math.floor(cell / 3) * ROW + (cell % 3),
      );
      if (!discs) continue;
      for (let i = 0; i < discs.length; i++) {
        const disc = discs[i]!;
        const apart = disc.radius + radius;
        if ((disc.x - x) ** 2 + (disc.y - y) ** 2 < apart * apart) return true;
      }
    }
    return false;
  }
}
