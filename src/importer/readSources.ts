import type {OperatorTable} from './operator/cells';
import {readHoursCsv, type LiftHours} from './operator/hoursCsv';
import {readLinksCsv} from './operator/linksCsv';
import {readPlacesCsv} from './operator/placesCsv';
import {RESORT_FILE} from './operator/resortJson';
import type {RawVertex, SourceLink, SourcePlace} from './sourceModel';
import {readGeoJson} from './read/geoJson';
import {isRecord, type MapData} from './read/mapData';
import {readOverpass} from './read/overpass';
import {SourceError, inFile} from './read/sourceError';
import {
  MAX_BYTES,
  plainName,
  readJson,
  type SourceFile,
} from './read/sourceFiles';
import {readTile, tileNameOfFile, type TileSampler} from './read/srtm';

/** Everything in a resort's folder, read but not yet judged. */
export interface Sources {
  maps: MapData[];
  /** By name, such as `N45E006`. */
  tiles: Map<string, TileSampler>;
  places: OperatorTable<SourcePlace>[];
  hours: OperatorTable<LiftHours>[];
  links: OperatorTable<SourceLink<RawVertex>>[];
  unreadFiles: string[];
}

export function readSources(files: readonly SourceFile[]): Sources {
  const sources: Sources = {
    maps: [],
    tiles: new Map(),
    places: [],
    hours: [],
    links: [],
    unreadFiles: [],
  };
  for (const file of files) inFile(file.name, () => readInto(sources, file));
  return sources;
}

function readInto(sources: Sources, file: SourceFile): void {
  const name = plainName(file);
  if (name === RESORT_FILE) return;
  if (name === 'places.csv') sources.places.push(readPlacesCsv(file));
  else if (name === 'hours.csv') sources.hours.push(readHoursCsv(file));
  else if (name === 'links.csv') sources.links.push(readLinksCsv(file));
  else if (/\.(geo)?json$/.test(name)) sources.maps.push(readMap(file));
  else if (name.endsWith('.hgt')) {
    sources.tiles.set(
      tileNameOfFile(name),
      readTile(file.read(MAX_BYTES.tile)),
    );
  } else sources.unreadFiles.push(file.name);
}

function readMap(file: SourceFile): MapData {
  const data = readEitherFormat(readJson(file, MAX_BYTES.map));
  const [odd] = data.unreadable;
  if (odd && data.features.length === 0) {
    throw new SourceError(
      `none of its features can be read. The first has: ${odd.reason}.`,
    );
  }
  return data;
}

function readEitherFormat(json: unknown): MapData {
  if (isRecord(json)) {
    if (Array.isArray(json.features)) return readGeoJson(json.features);
    if (json.type === 'Feature') return readGeoJson([json]);
    if (Array.isArray(json.elements)) return readOverpass(json);
  }
  throw new SourceError(
    'it is neither GeoJSON, with "features", nor an Overpass answer, with "elements".',
  );
}
