import type {OperatorTable} from './operator/cells';
import {
  readHoursCsv,
  readNamesCsv,
  type Answer,
  type HoursFile,
} from './operator/liftLists';
import {readLinksCsv} from './operator/linksCsv';
import {readPlacesCsv} from './operator/placesCsv';
import {RESORT_FILE} from './operator/resortJson';
import type {RawVertex, SourceLink, SourcePlace} from './sourceModel';
import {readGeoJson} from './read/geoJson';
import {exportDate, isRecord, type MapData} from './read/mapData';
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
  hours: HoursFile[];
  names: OperatorTable<Answer>[];
  links: OperatorTable<SourceLink<RawVertex>>[];
  unreadFiles: string[];
}

export function readSources(files: readonly SourceFile[]): Sources {
  const sources: Sources = {
    maps: [],
    tiles: new Map(),
    places: [],
    hours: [],
    names: [],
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
  else if (name === 'names.csv') sources.names.push(readNamesCsv(file));
  else if (name === 'links.csv') sources.links.push(readLinksCsv(file));
  else if (/\.(geo)?json$/.test(name)) readMapInto(sources, file);
  else if (name.endsWith('.hgt')) {
    sources.tiles.set(
      tileNameOfFile(name),
      readTile(file.read(MAX_BYTES.tile)),
    );
  } else sources.unreadFiles.push(file.name);
}

/** Of all a resort's files together. The largest real area has under 10,000, without its buildings. */
const MAX_FEATURES = 500_000;

function readMapInto(sources: Sources, file: SourceFile): void {
  const json = readJson(file, MAX_BYTES.map);
  const whole = isRecord(json) ? json : {};
  const features = whole.type === 'Feature' ? [whole] : whole.features;
  const entries = features ?? whole.elements;
  if (!Array.isArray(entries)) {
    // Exports come with an info.json or the like.
    if (plainName(file).endsWith('.json')) {
      sources.unreadFiles.push(file.name);
      return;
    }
    throw new SourceError(
      'it is neither GeoJSON, with "features", nor an Overpass answer, with "elements".',
    );
  }
  const earlier = sources.maps.reduce(
    (sum, map) => sum + map.features.length + map.unreadable.length,
    0,
  );
  // An Overpass answer may list each point of a line as an element of its own.
  const isPoint = (entry: unknown) =>
    isRecord(entry) && entry.type === 'node' && !entry.tags;
  if (
    earlier + entries.filter(entry => !isPoint(entry)).length >
    MAX_FEATURES
  ) {
    throw new SourceError(
      `it takes the resort past ${MAX_FEATURES.toLocaleString('en')} features, the limit. Cut the export to the ski area.`,
    );
  }

  const data = features
    ? {...readGeoJson(entries), date: exportDate(whole)}
    : readOverpass(whole);
  const [odd] = data.unreadable;
  if (odd && data.features.length === 0) {
    throw new SourceError(
      `none of its features can be read. The first has: ${odd.reason}.`,
    );
  }
  sources.maps.push(data);
}
