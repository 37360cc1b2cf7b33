import {bboxesMeet} from '../geo/bbox';
import {simplifiedLine} from '../geo/shapes';
import type {Line} from '../geo/types';
import {groundInView, projectionOf, type Camera, type Viewport} from './camera';
import type {Pen, Stroke} from './types';
import {detailZoom, ZOOM} from './zooms';

export interface StrokeInView {
  stroke: Stroke;
  /** Simplified for the zoom, and the same array for as long as that holds. */
  line: Line;
  /** False where the casing or ticks had to go. */
  isTrimmed: boolean;
}

/** The pens that take two lines: a casing or ticks, and the line itself. */
const TRIMMED_PENS: ReadonlySet<Pen> = new Set([
  'barred',
  'piste',
  'cable',
  'trunk',
  'walk',
  'ride',
  'route',
  'route_piste',
]);

/** Lines this far off the screen are there before a drag reveals them, if there is room. */
const OVERSCAN = 140;

/** Each keeps a line within about a point of its true course. */
const DETAILS = [
  {
    belowZoom: ZOOM.valley + 0.5,
    toleranceM: 16,
    lines: new WeakMap<Line, Line>(),
  },
  {belowZoom: ZOOM.piste, toleranceM: 3, lines: new WeakMap<Line, Line>()},
];

function simplified(line: Line, zoom: number): Line {
  const detail = DETAILS.find(({belowZoom}) => zoom < belowZoom);
  if (!detail || line.length < 5) return line;
  let simple = detail.lines.get(line);
  if (!simple) {
    simple = simplifiedLine(line, detail.toleranceM);
    detail.lines.set(line, simple);
  }
  return simple;
}

/**
 * What to mount of these strokes, in at most `budget` native lines. Room goes to the lines on the
 * screen, then to their casings, then to the lines around it.
 */
export function strokesInView(
  strokes: readonly Stroke[],
  camera: Camera,
  viewport: Viewport,
  budget: number,
): StrokeInView[] {
  const {zoom} = camera;
  const detail = detailZoom(zoom);
  const projection = projectionOf(camera, viewport);
  const near = groundInView(projection, viewport, OVERSCAN);
  const onScreen: Stroke[] = [];
  const around: Stroke[] = [];

  for (const stroke of strokes) {
    if (stroke.minZoom > detail || !bboxesMeet(stroke.bbox, near)) continue;
    const [west, south, east, north] = stroke.bbox;
    const a = projection.toScreen({lng: west, lat: south});
    const b = projection.toScreen({lng: west, lat: north});
    const c = projection.toScreen({lng: east, lat: south});
    const d = projection.toScreen({lng: east, lat: north});
    const outside = Math.max(
      -Math.max(a.x, b.x, c.x, d.x),
      -Math.max(a.y, b.y, c.y, d.y),
      Math.min(a.x, b.x, c.x, d.x) - viewport.width,
      Math.min(a.y, b.y, c.y, d.y) - viewport.height,
    );
    if (outside <= 0) onScreen.push(stroke);
    else if (outside < OVERSCAN) around.push(stroke);
  }

  const chosen = onScreen.slice(0, budget);
  let room = budget - chosen.length;
  const show = (stroke: Stroke): StrokeInView => {
    const isTrimmed = room > 0 && TRIMMED_PENS.has(stroke.pen);
    if (isTrimmed) room -= 1;
    return {stroke, line: simplified(stroke.line, zoom), isTrimmed};
  };
  const shown = chosen.map(show);
  for (const stroke of around) {
    if (room < 2) break;
    room -= 1;
    shown.push(show(stroke));
  }
  return shown;
}
