// Every symbol on the map, drawn in code. The browser draws these as they are;
// `npm run draw:markers` turns them into the phones' images.
import * as mdi from '@mdi/js';
import {CATEGORIES} from '../../shared/resort/categories';
import {
  DIFFICULTIES,
  POI_CATEGORIES,
  STATUSES,
  type Difficulty,
  type LiftType,
  type PoiCategory,
  type Status,
} from '../../shared/resort/vocabulary';
import {CONDITIONS, type Condition} from '../../shared/rules/reports';
import {inks, mapColours} from '../lib/mapTheme';
import {colours} from '../lib/theme';
import {GROUP_COUNTS, type GroupCount, type SymbolName} from './symbolName';

export interface Art {
  width: number;
  height: number;
  svg: string;
}

const WHITE = colours.ground;

function art(width: number, height: number, body: string): Art {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round">${body}</svg>`;
  return {width, height, svg};
}

export function artUri({svg}: Art): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Places a drawing made on a 24-point grid. */
function placed(body: string, x: number, y: number, size: number): string {
  return `<g transform="translate(${x - size / 2} ${y - size / 2}) scale(${size / 24})">${body}</g>`;
}

const filled = (path: string, fill: string): string =>
  `<path d="${path}" fill="${fill}"/>`;

const traced = (path: string, colour: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

/** With a white rim and a faint shadow, to stand clear of snow and lines alike. */
const rimmed = (path: string, fill: string, rim = 3): string =>
  `<g opacity="0.22">${traced(path, colours.brandCard, rim + 1.6)}</g>` +
  traced(path, WHITE, rim) +
  filled(path, fill);

const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

const box = (x: number, y: number, w: number, h: number, r: number): string =>
  `M${x + r} ${y}h${w - 2 * r}q${r} 0 ${r} ${r}v${h - 2 * r}q0 ${r} ${-r} ${r}h${2 * r - w}q${-r} 0 ${-r} ${-r}v${2 * r - h}q0 ${-r} ${r} ${-r}Z`;

const CATEGORY_PATHS: Record<PoiCategory, string> = {
  toilet: mdi.mdiHumanMaleFemale,
  restaurant: mdi.mdiSilverwareForkKnife,
  first_aid: 'M9 2h6v7h7v6h-7v7H9v-7H2V9h7Z',
  viewpoint: mdi.mdiBinoculars,
  lift_pass: mdi.mdiTicketConfirmation,
  hotel: mdi.mdiBed,
  parking: mdi.mdiParking,
};

const CONDITION_PATHS: Record<Condition, string> = {
  powder: mdi.mdiSnowflake,
  groomed: mdi.mdiWaves,
  icy: mdi.mdiSnowflakeAlert,
  slushy: mdi.mdiSnowflakeMelt,
  crowded: mdi.mdiAccountGroup,
  closed: mdi.mdiCancel,
  queue_long: mdi.mdiHumanQueue,
};

/** What is traced, what is filled, and the windows that are cut out of it. */
// prettier-ignore
const LIFT_PICTURES: Record<LiftType | 'funicular', [string, string, string]> = {
  chair: ['M2 4.5 22 1.5M7 4v12q0 3 3 3h5M12 11.5V15h5.5l2 5.5M16 23l7-3', disc(12.4, 7.6, 2.3), ''],
  gondola: ['M2 4.5 22 1.5M12 3v6', box(4.5, 8, 15, 15, 5), 'M7 11.5h4.2V16H7ZM12.8 11.5H17V16h-4.2Z'],
  cable: ['M2 4.5 22 1.5M12 3 8 10M12 3l4 7', box(1, 10, 22, 12, 2), 'M3.5 12.5h4.5V17H3.5ZM9.7 12.5h4.6V17H9.7ZM16 12.5h4.5V17H16Z'],
  drag: ['M2 4.5 22 1.5M12 3v16M4.5 18q7.5 5 15 0', '', ''],
  carpet: ['M2 22l20-6M11.5 9v9M11.5 11l5 2', disc(11.5, 4, 2.7), ''],
  funicular: ['M2 23 22 15', 'M3 19V9l18-7v10Z', 'M5.5 14.5v-4l5.5-2v4ZM13 11.7v-4l5.5-2.2v4Z'],
};

const STATUS_FILLS: Record<Status, string> = {
  open: colours.success,
  closed: mapColours.stale,
  unknown: mapColours.lift,
};

function liftArt(kind: keyof typeof LIFT_PICTURES, status: Status): Art {
  const [lines, body, windows] = LIFT_PICTURES[kind];
  const fill = STATUS_FILLS[status];
  const picture =
    traced(lines, WHITE, 2.2) + filled(body, WHITE) + filled(windows, fill);
  const corner = {
    open:
      rimmed(disc(27, 7, 5), colours.success, 2.4) +
      traced('M24.7 7.2l1.7 1.7 3-3.5', WHITE, 1.6),
    closed:
      rimmed(disc(27, 7, 5), colours.danger, 2.4) +
      traced('M25 5l4 4m0-4-4 4', WHITE, 1.6),
    unknown: '',
  }[status];
  return art(
    34,
    34,
    rimmed(box(6, 6, 22, 22, 5), fill) + placed(picture, 17, 17, 17) + corner,
  );
}

const GRADE_PATHS: Record<Difficulty, string> = {
  green: disc(12, 12, 9.5),
  blue: 'M3.5 3.5h17v17h-17Z',
  red: 'M12 1 23.5 21H.5Z',
  black: 'M12 0 24 12 12 24 0 12Z',
};

/** A piste's sign, with room right of its shape or cross for a number of so many characters. */
export function signArt(ink: Difficulty | 'closed', characters: number): Art {
  const width = 17 + 7 * characters;
  const [fill, shape] =
    ink === 'closed'
      ? [mapColours.stale, traced('M3 3l18 18m0-18L3 21', WHITE, 5)]
      : [inks[ink], filled(GRADE_PATHS[ink], WHITE)];
  return art(
    width + 6,
    22,
    rimmed(box(3, 3, width, 16, 6), fill, 2.4) + placed(shape, 10.5, 11, 8),
  );
}

function arrowArt(fill: string, rim: string): Art {
  const path = 'M8 2.5 13 13 8 10.5 3 13Z';
  return art(16, 16, traced(path, rim, 2.4) + filled(path, fill));
}

/** Its tip is at the bottom of the image. */
const DROP = 'M19 43C16 36 4 29 4 18a15 15 0 0 1 30 0c0 11-12 18-15 25Z';

function pinArt(fill: string, path: string, ink: string = WHITE): Art {
  return art(
    38,
    46,
    rimmed(DROP, fill, 4) + placed(filled(path, ink), 19, 18, 20),
  );
}

/** A count in strokes, since no font is at hand where the phones' images are drawn. On a 24-point grid. */
// prettier-ignore
const COUNTS: Record<GroupCount, string> = {
  2: 'M7 8q1-4.5 5-4.5t5 4.5q0 3-4 6l-6 6.5h10.5',
  3: 'M7 6.5q1.5-3 5-3 4.5 0 4.5 4T11.5 11.5q5.5 0 5.5 4.5t-5 4.5q-4 0-5.5-3',
  4: 'M15 20.5v-17L5.5 16H18.5',
  5: 'M16.5 3.5H8.5L7.5 11.5q2-1.5 4.5-1.5 5 0 5 5.2T12 20.5q-3.5 0-5-2.5',
  6: 'M16 5q-1.5-1.5-3.5-1.5Q7 3.5 7 13q0 7.5 5 7.5t5-5-5-5q-3.5 0-5 3',
  7: 'M6.5 3.5h11L10.5 20.5',
  8: 'M12 11.5q-4.3 0-4.3-4t4.3-4 4.3 4-4.3 4q-5 0-5 4.5t5 4.5 5-4.5-5-4.5',
  9: 'M8 19q1.5 1.5 3.5 1.5Q17 20.5 17 11q0-7.5-5-7.5t-5 5 5 5q3.5 0 5-3',
  many: 'M2 19q1.5 1.5 3.5 1.5Q11 20.5 11 11q0-7.5-5-7.5t-5 5 5 5q3.5 0 5-3M20 8v8M16 12h8',
};

/** Several people as one pin. */
function groupArt(fill: string, count: GroupCount): Art {
  return art(
    38,
    46,
    rimmed(DROP, fill, 4) +
      placed(traced(COUNTS[count], WHITE, 3.2), 19, 18, 18),
  );
}

function reportArt(condition: Condition): Art {
  const bubble = 'M9 3h14q6 0 6 6v12q0 6-6 6h-3l-4 7-4-7H9q-6 0-6-6V9q0-6 6-6Z';
  const picture = filled(CONDITION_PATHS[condition], colours.text);
  return art(
    32,
    37,
    rimmed(bubble, mapColours.report) + placed(picture, 16, 15, 18),
  );
}

const dotArt = (fill: string): Art =>
  art(
    44,
    44,
    `<g opacity="0.22">${filled(disc(22, 22, 21), fill)}</g>` +
      rimmed(disc(22, 22, 9), fill, 7),
  );

const SADDLE = 'M3.5 3q4.5 4 0 8M12.5 3q-4.5 4 0 8';

const HEADING = `<radialGradient id="g" gradientUnits="userSpaceOnUse" cx="48" cy="48" r="48"><stop offset="0.2" stop-color="${mapColours.skier}" stop-opacity="0.75"/><stop offset="1" stop-color="${mapColours.skier}" stop-opacity="0"/></radialGradient>${filled('M48 56 22 8A48 48 0 0 1 74 8Z', 'url(#g)')}`;

export const SYMBOL_ART = Object.fromEntries([
  ...POI_CATEGORIES.map(category => [
    `poi_${category}`,
    art(
      30,
      30,
      rimmed(disc(15, 15, 12), CATEGORIES[category].colour) +
        placed(filled(CATEGORY_PATHS[category], WHITE), 15, 15, 15.5),
    ),
  ]),
  ...(Object.keys(LIFT_PICTURES) as (keyof typeof LIFT_PICTURES)[]).flatMap(
    kind =>
      STATUSES.map(status => [`lift_${kind}_${status}`, liftArt(kind, status)]),
  ),
  ...DIFFICULTIES.flatMap(difficulty => [
    [
      `grade_${difficulty}`,
      art(
        18,
        18,
        placed(rimmed(GRADE_PATHS[difficulty], inks[difficulty], 6), 9, 9, 12),
      ),
    ],
    [`arrow_${difficulty}`, arrowArt(inks[difficulty], WHITE)],
  ]),
  ...CONDITIONS.map(condition => [
    `pin_report_${condition}`,
    reportArt(condition),
  ]),
  ...GROUP_COUNTS.flatMap(count => [
    [`pin_friends_${count}`, groupArt(mapColours.friend, count)],
    [`pin_friends_stale_${count}`, groupArt(mapColours.stale, count)],
  ]),
  ...Object.entries({
    peak: art(
      16,
      14,
      traced('M8 2.5 14 12H2Z', WHITE, 3) +
        filled('M8 2.5 14 12H2Z', mapColours.landmark) +
        filled('M8 4.8 9.9 7.8 8.8 7.3 8 8.3 7.2 7.3 6.1 7.8Z', WHITE),
    ),
    pass: art(
      16,
      14,
      traced(SADDLE, WHITE, 4.6) + traced(SADDLE, mapColours.landmark, 1.8),
    ),
    route_start: art(
      28,
      28,
      rimmed(disc(14, 14, 11), mapColours.route) +
        filled('M11 8.5 19.5 14 11 19.5Z', WHITE),
    ),
    arrow_route: arrowArt(WHITE, mapColours.route),
    station: art(
      12,
      12,
      filled(disc(6, 6, 4.6), mapColours.lift) + filled(disc(6, 6, 2.4), WHITE),
    ),
    cross: art(
      18,
      18,
      traced('M4 4l10 10m0-10L4 14', WHITE, 6) +
        traced('M4 4l10 10m0-10L4 14', colours.danger, 3),
    ),
    skier: dotArt(mapColours.skier),
    skier_old: dotArt(mapColours.stale),
    heading: art(96, 96, HEADING),
    pin_friend: pinArt(mapColours.friend, mdi.mdiAccount),
    pin_friend_stale: pinArt(mapColours.stale, mdi.mdiAccount),
    pin_home: pinArt(colours.brand, mdi.mdiHome),
    pin_saved: pinArt(colours.brand, mdi.mdiStar),
    pin_sos: pinArt(colours.danger, mdi.mdiAlert),
    pin_start: pinArt(mapColours.lift, mdi.mdiSki),
    pin_destination: pinArt(mapColours.route, mdi.mdiFlagCheckered),
    pin_turn: pinArt(mapColours.route, mdi.mdiDirectionsFork),
    pin_point: pinArt(colours.accent, disc(12, 12, 6)),
  }),
]) as Record<SymbolName, Art>;
