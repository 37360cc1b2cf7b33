import {RADIANS, type Point} from './camera';

/** In points, but for `longest`, which counts characters. */
export const LABEL = {height: 18, drop: 16, lift: 4, longest: 26} as const;

/** Wide enough for any ordinary name at the map's text size. A main village's is a third larger. */
export function labelWidth(text: string, kind?: string): number {
  const longest = Math.max(...text.split('\n').map(({length}) => length));
  const scale = kind === 'main_village' ? 4 / 3 : 1;
  return longest * (text === text.toUpperCase() ? 8.4 : 7.2) * scale + 12;
}

export function shortened(text: string): string {
  return text
    .split('\n')
    .map(line =>
      line.length > LABEL.longest
        ? `${line.slice(0, LABEL.longest - 1).trimEnd()}…`
        : line,
    )
    .join('\n');
}

/** Discs that cover a label of this width, turned about a point and set `below` it. */
export function footprint(
  {x, y}: Point,
  width: number,
  turnDeg: number,
  below: number,
): Point[] {
  const cos = Math.cos(turnDeg * RADIANS);
  const sin = Math.sin(turnDeg * RADIANS);
  const count = Math.ceil(width / LABEL.height);
  return Array.from({length: count}, (_, i) => {
    const along = (i - (count - 1) / 2) * (width / count);
    return {x: x + along * cos - below * sin, y: y + along * sin + below * cos};
  });
}

export function lineHeightOf(kind: string): number {
  return kind === 'main_village' ? 22 : LABEL.height;
}

/** Discs that cover level lines of text, which start `drop` under a point, end so far above it, or are centred on it. */
export function blockFootprint(
  point: Point,
  text: string,
  kind: string,
  drop: number,
): Point[] {
  const lines = text.split('\n');
  const lineHeight = lineHeightOf(kind);
  const top = drop - (lines.length * lineHeight * (1 - Math.sign(drop))) / 2;
  return lines.flatMap((line, row) =>
    footprint(point, labelWidth(line, kind), 0, top + (row + 0.5) * lineHeight),
  );
}
