// Reads each source format into features with OSM tags, or terrain. It judges nothing.

import {createHash} from 'node:crypto';
import type {LeftOut, RawVertex, SourceStation} from '../sourceModel';
import {SourceError} from './sourceError';

export type Tags = Readonly<Partial<Record<string, string>>>;

/** A node, way or multipolygon, from whichever format. */
export interface SourceFeature {
  /** Such as `w123`. */
  id: string;
  tags: Tags;
  shape: 'point' | 'line' | 'area';
  /** One point, one or more lines, or outer rings. */
  parts: RawVertex[][];
  /** An area's inner rings. */
  holes?: RawVertex[][];
  /** The route relations that it belongs to. */
  relationIds: string[];
  /** What only OpenSkiMap knows, whose features are OSM ways after cutting and merging. */
  digest?: {wayIds: string[]; stations: SourceStation<RawVertex>[]};
}

/** What one map file holds. */
export interface MapData {
  features: SourceFeature[];
  /** The tags of route relations, by id. */
  routes: Map<string, Tags>;
  unreadable: LeftOut[];
  /** `YYYY-MM-DD`. */
  date: string | null;
}

export function emptyMapData(): MapData {
  return {features: [], routes: new Map(), unreadable: [], date: null};
}

/** One feature is unusable. It is counted, and the rest of its file is read. */
export class OddFeature extends SourceError {}

export function skipIfOdd(
  data: MapData,
  {id, tags}: {id: string; tags: Tags},
  read: () => void,
): void {
  try {
    read();
  } catch (error) {
    if (!(error instanceof OddFeature)) throw error;
    const name = tags.name ?? '';
    data.unreadable.push({what: 'feature', id, name, reason: error.message});
  }
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function listOf(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

const MAX_TAG_LENGTH = 255;

/** Keeps the plain values, as tidy text of at most OSM's own length. */
export function readTags(properties: unknown): Tags {
  const tags: Record<string, string> = Object.create(null);
  if (!isRecord(properties)) return tags;
  for (const [key, value] of Object.entries(properties)) {
    if (typeof value === 'boolean') tags[key] = value ? 'yes' : 'no';
    else if (typeof value === 'string' || typeof value === 'number') {
      const text = tidyText(String(value));
      if (text) tags[key] = text;
    }
  }
  return tags;
}

export function tidyText(text: string): string {
  return text
    .slice(0, MAX_TAG_LENGTH)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize();
}

/** The values of a tag that may be a semicolon list. */
export function valuesOf(tag: string | undefined): string[] {
  return tag?.split(';').map(value => value.trim()) ?? [];
}

/** The values wanted of each key, or `any` for all but "no". */
export type TagSet = Readonly<Record<string, readonly string[] | 'any'>>;

/** The first kind in the table whose tags a feature has. */
export function kindByTags<Kind extends string>(
  table: Record<Kind, TagSet>,
  tags: Tags,
): Kind | undefined {
  for (const kind in table) {
    for (const key in table[kind]) {
      const wanted = table[kind][key]!;
      const isWanted = (value: string) =>
        wanted === 'any' ? value !== 'no' : wanted.includes(value);
      if (tags[key] && valuesOf(tags[key]).some(isWanted)) return kind;
    }
  }
  return undefined;
}

/** A few characters that stay the same for as long as the value does. */
export function shortHash(value: unknown): string {
  const hash = createHash('sha256').update(JSON.stringify(value));
  return hash.digest('hex').slice(0, 8);
}

export function isRoute(tags: Tags): boolean {
  return tags.route === 'piste' || tags.route === 'ski';
}

/** The date that an export states, where Overpass, Overpass Turbo and other tools put it. */
export function exportDate(json: Record<string, unknown>): string | null {
  const stamps = [json.osm3s, json, json.metadata, json.properties]
    .filter(isRecord)
    .flatMap(part => [
      part.timestamp_osm_base,
      part.timestamp,
      part.timeStamp,
      part.date,
    ]);
  return (
    stamps
      .map(stamp => /^\d{4}-\d\d-\d\d/.exec(String(stamp))?.[0])
      .find(date => date && !Number.isNaN(Date.parse(date))) ?? null
  );
}
