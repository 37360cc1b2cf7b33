import * as v from 'valibot';
import type {Bbox} from '../../shared/geo/types';
import {ResortIdSchema} from '../../shared/package/manifest';
import {CATALOGUE} from '../../shared/resort/catalogue';
import type {ResortInfo} from '../../shared/resort/model';
import {tidyText} from '../read/mapData';
import {SourceError, inFile} from '../read/sourceError';
import {
  MAX_BYTES,
  plainName,
  readJson,
  type SourceFile,
} from '../read/sourceFiles';

export const RESORT_FILE = 'resort.json';

const MAX_SPAN_DEG = 1;

/** What is known of a resort before its map is read. */
export interface ResortFacts extends Omit<ResortInfo, 'bbox' | 'centre'> {
  /** Null when it is to be worked out from the pistes and lifts. */
  bbox: Bbox | null;
  dataDate?: string;
  terrainCredit?: string;
}

const text = (message: string) =>
  v.pipe(v.string(message), v.transform(tidyText), v.nonEmpty(message));

const COUNTRY = 'must be a two-letter code, such as FR';
const ZONE = 'must be a time zone, such as Europe/Paris';
const DATE = 'must be a date, such as 2026-02-28';
const BOX = `must be [west, south, east, north] in degrees, at most ${MAX_SPAN_DEG} across`;

const EXTRAS = {
  dataDate: v.optional(v.pipe(v.string(DATE), v.isoDate(DATE))),
  terrainCredit: v.optional(text('must be text')),
};

const ListedSchema = v.object(EXTRAS, 'is missing');

const UnlistedSchema = v.object(
  {
    name: text('must be text'),
    country: v.pipe(
      text(COUNTRY),
      v.toUpperCase(),
      v.regex(/^[A-Z]{2}$/, COUNTRY),
    ),
    timezone: v.pipe(text(ZONE), v.transform(canonicalZone), v.nonEmpty(ZONE)),
    bbox: v.optional(v.custom<Bbox>(isSmallBox, BOX)),
    ...EXTRAS,
  },
  'is missing',
);

/** A resort of the fixed list is known by its folder's name. Any other needs a `resort.json`. */
export function readResortFacts(
  id: string,
  files: readonly SourceFile[],
): ResortFacts {
  const file = files.find(entry => plainName(entry) === RESORT_FILE);
  const listed = CATALOGUE.find(resort => resort.id === id);
  if (listed) return {...listed, ...(file && parse(ListedSchema, file))};

  if (!v.is(ResortIdSchema, id)) {
    throw new SourceError(
      `"${id}" is not a resort id. Name the folder with small letters, digits and hyphens.`,
    );
  }
  if (!file) {
    throw new SourceError(
      `"${id}" is not in the fixed list, so its folder needs a ${RESORT_FILE} with name, country and timezone.`,
    );
  }
  const {bbox = null, ...facts} = parse(UnlistedSchema, file);
  return {id, secondCountry: null, isPractice: false, bbox, ...facts};
}

function parse<T>(schema: v.GenericSchema<unknown, T>, file: SourceFile): T {
  return inFile(file.name, () => {
    const result = v.safeParse(schema, readJson(file, MAX_BYTES.typed));
    if (result.success) return result.output;
    const [issue] = result.issues;
    const field = v.getDotPath(issue);
    throw new SourceError(
      field ? `"${field}" ${issue.message}.` : 'it must hold a JSON object.',
    );
  });
}

/** Empty for a zone that does not exist. */
function canonicalZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;
  } catch {
    return '';
  }
}

function isSmallBox(box: unknown): boolean {
  if (!v.is(v.pipe(v.array(v.number()), v.length(4)), box)) return false;
  const [west, south, east, north] = box as Bbox;
  return (
    Math.max(-west, east) <= 180 &&
    Math.max(-south, north) <= 85 &&
    [east - west, north - south].every(span => span > 0 && span <= MAX_SPAN_DEG)
  );
}
