import type {RawVertex, SourceStation} from '../sourceModel';
import {
  isRecord,
  listOf,
  readTags,
  tidyText,
  type SourceFeature,
  type Tags,
} from './mapData';
import {readOsmId} from './osmId';
import {readVertex} from './vertices';

type Properties = Record<string, unknown>;

const MAX_JOINED_NAMES = 50;

export function isOpenSkiMap(properties: Properties): boolean {
  return (
    (properties.type === 'run' && Array.isArray(properties.uses)) ||
    (properties.type === 'lift' && typeof properties.liftType === 'string')
  );
}

/** OpenSkiMap's own ids hash the geometry, so the lowest OSM id among its sources stands in. */
export function openSkiMapId(properties: Properties): string | undefined {
  return sourceIds(properties, 'w')[0] ?? sourceIds(properties, 'r')[0];
}

/** Turns the properties back into the OSM tags that they came from, so one set of rules reads both. */
export function openSkiMapTags(properties: Properties): Tags {
  const {name, ref, status, oneway, access, liftType, duration} = properties;
  const common = {name, ref, access, tunnel: properties.tunnel};
  const lifecycle =
    typeof status === 'string' && status !== 'operating'
      ? {[status]: true}
      : {};
  if (properties.type === 'lift') {
    const isOnRails = liftType === 'funicular' || liftType === 'railway';
    const kind = isOnRails ? {railway: 'funicular'} : {aerialway: liftType};
    const minutes = typeof duration === 'number' ? duration / 60 : null;
    return readTags({
      ...common,
      ...lifecycle,
      ...kind,
      oneway,
      'aerialway:duration': minutes,
    });
  }
  const tags = readTags({
    ...common,
    ...lifecycle,
    'piste:type': listOf(properties.uses).join(';'),
    'piste:difficulty': properties.difficulty,
    'piste:grooming': properties.grooming,
    'piste:oneway': oneway,
  });
  return {...tags, name: joinedNames(name)};
}

/** A run's own name comes after those of its circuits, often past the length of one tag. */
function joinedNames(name: unknown): string | undefined {
  if (typeof name !== 'string') return undefined;
  return name.split(', ', MAX_JOINED_NAMES).map(tidyText).join(', ');
}

export function openSkiMapLinks(
  properties: Properties,
): Pick<SourceFeature, 'relationIds' | 'digest'> {
  return {
    relationIds: sourceIds(properties, 'r'),
    digest: {
      wayIds: sourceIds(properties, 'w'),
      stations: listOf(properties.stations).flatMap(readStation),
    },
  };
}

function sourceIds(properties: Properties, type: 'w' | 'r'): string[] {
  return listOf(properties.sources)
    .flatMap(source => (isRecord(source) && readOsmId(source.id)) || [])
    .filter(id => id.startsWith(type))
    .sort((a, b) => Number(a.slice(1)) - Number(b.slice(1)));
}

function readStation(station: unknown): SourceStation<RawVertex>[] {
  if (!isRecord(station) || !isRecord(station.geometry)) return [];
  if (station.geometry.type !== 'Point') return [];
  const {name = '', entry, exit} = readTags(station.properties);
  return [
    {
      name,
      at: readVertex(station.geometry.coordinates),
      allowsEntry: entry ? entry === 'yes' : null,
      allowsExit: exit ? exit === 'yes' : null,
    },
  ];
}
