// Puts the importer's findings on a package into words, for `check`.
import {groupBy} from '../../importer/lists';
import type {LatLng} from '../../shared/geo/types';
import {DIFFICULTIES, POI_CATEGORIES} from '../../shared/resort/vocabulary';
import type {Assessment} from '../../importer/quality/assessPackage';
import {formatTable} from '../support/output';

const EXAMPLES = 3;

export function describeAll(resorts: Assessment[]): string {
  const figures = resorts.map(resort => [
    resort.liftCount,
    ...DIFFICULTIES.map(colour => resort.linkedLifts[colour]),
    resort.gaps.length,
    sum(Object.values(resort.pois)),
    resort.leftOut?.length ?? 0,
    resort.warnings.length,
  ]);
  const headings = [
    'Lifts',
    ...DIFFICULTIES,
    'Gaps',
    'Places',
    'Left out',
    'Warnings',
  ];
  const totals = headings.map((_, column) =>
    sum(figures.map(row => row[column] ?? 0)),
  );
  return [
    formatTable(
      ['Resort', ...headings],
      [
        ...resorts.map(({id}, row) => [id, ...(figures[row] ?? [])]),
        ['All', ...totals],
      ],
    ),
    '',
    'A colour counts the lifts that all lead to one another on pistes up to it. Carpets are not counted.',
    'Run "check ID" for the gaps and reasons.',
  ].join('\n');
}

export function describeResort(resort: Assessment): string {
  const {name, dataDate, liftCount, slopeCount, estimatedSlopeCount} = resort;
  return [
    `${name}${dataDate ? `, data of ${dataDate}` : ''}\n` +
      `Lifts without carpets: ${liftCount}. Slopes: ${slopeCount}, of which ${estimatedSlopeCount} with an estimated grade.`,
    section(
      'Lifts that all lead to one another',
      ['Pistes up to', 'Lifts', 'Share'],
      DIFFICULTIES.map(colour => {
        const linked = resort.linkedLifts[colour];
        return [
          colour,
          linked,
          `${Math.round((100 * linked) / (liftCount || 1))}%`,
        ];
      }),
    ),
    section(
      'Gaps between the main network and other lifts',
      ['No way', 'From', 'To', 'Distance', 'Drop', 'Lifts cut off'],
      resort.gaps.map(gap => [
        gap.noWay,
        position(gap.from),
        position(gap.to),
        `${gap.distanceM} m`,
        `${gap.dropM} m`,
        examples(gap.lifts),
      ]),
    ),
    section(
      'Pistes that lead nowhere',
      ['End', 'Id', 'Piste'],
      resort.deadEnds.map(end => [position(end.at), end.id, end.name]),
    ),
    section(
      'Places',
      ['Category', 'Count'],
      POI_CATEGORIES.map(category => [category, resort.pois[category]]),
    ),
    describeLeftOut(resort.leftOut),
    ...resort.warnings.map(warning => `warning: ${warning}`),
  ].join('\n\n');
}

function describeLeftOut(leftOut: Assessment['leftOut']): string {
  if (!leftOut)
    return 'Left out: unknown, since the import’s report is missing.';
  return section(
    'Left out',
    ['Reason', 'Count', 'Which'],
    [...groupBy(leftOut, item => item.reason)]
      .sort(([, a], [, b]) => b.length - a.length)
      .map(([reason, items]) => [reason, items.length, examples(items)]),
  );
}

function section(
  title: string,
  ...[headings, rows]: Parameters<typeof formatTable>
): string {
  return rows.length === 0
    ? `${title}: none.`
    : `${title}:\n${formatTable(headings, rows)}`;
}

function examples(items: {id: string; name: string}[]): string {
  const shown = items
    .slice(0, EXAMPLES)
    .map(({id, name}) => (name ? `${name} (${id})` : id));
  const rest = items.length - shown.length;
  return shown.join(', ') + (rest > 0 ? ` and ${rest} more` : '');
}

/** As `route` and links.csv take it. */
function position({lat, lng}: LatLng): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}
