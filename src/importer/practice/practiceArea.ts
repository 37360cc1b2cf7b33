// An invented ski area, written as source files, so that the app can be tried with no map data.

import type {Feature, LineString, Point as GeoPoint, Polygon} from 'geojson';
import type {ResortInfo, StatusById, Terrain} from '../../shared/resort/model';
import {curveThrough} from './curve';
import {toVertex} from './ground';
import {PRACTICE_RESORT} from './landmarks';
import {
  LIFTS,
  PISTE_AREA,
  PISTES,
  TIMED_LIFT,
  type Tags,
  type PracticeLine,
} from './layout';
import {PLACES, VILLAGES_AND_PEAKS} from './places';
import {practiceRelief} from './relief';
import {SCENERY} from './scenery';

interface PracticeArea {
  resort: ResortInfo;
  /** Ordinary source files, as an operator might supply them. */
  files: {name: string; text: string}[];
  terrain: Terrain;
  statusById: StatusById;
  credits: string[];
  notice: string;
}

function feature(
  id: string,
  properties: Tags,
  geometry: GeoPoint | LineString | Polygon,
): Feature {
  return {type: 'Feature', id, properties, geometry};
}

function wayFeature(
  {id, name, tags}: PracticeLine,
  geometry: LineString | Polygon,
): Feature {
  return feature(`way/${id}`, {...tags, name}, geometry);
}

const outline = ({through}: PracticeLine) =>
  curveThrough(through).map(toVertex);

function features(): Feature[] {
  const midStations = LIFTS.flatMap(({through}) =>
    through.slice(1, -1).map(at => ({
      name: 'Plateau',
      at,
      tags: {aerialway: 'station', 'aerialway:access': 'both'},
    })),
  );
  return [
    ...PISTES.map(piste =>
      wayFeature(piste, {type: 'LineString', coordinates: outline(piste)}),
    ),
    wayFeature(PISTE_AREA, {
      type: 'Polygon',
      coordinates: [outline(PISTE_AREA)],
    }),
    ...LIFTS.map(lift =>
      wayFeature(lift, {
        type: 'LineString',
        coordinates: lift.through.map(toVertex),
      }),
    ),
    ...SCENERY.map(({tags, through, isCurved}, index) =>
      feature(`way/${1000 + index}`, tags, {
        type: 'LineString',
        coordinates: (isCurved ? curveThrough(through) : through).map(at =>
          toVertex(at).slice(0, 2),
        ),
      }),
    ),
    ...[...PLACES, ...midStations, ...VILLAGES_AND_PEAKS].map(
      ({name, at, tags}, index) =>
        feature(
          `node/${index + 1}`,
          {...tags, ...(name && {name})},
          {type: 'Point', coordinates: toVertex(at)},
        ),
    ),
  ];
}

/** A small invented resort, so that the app can be tried and tested with no map data at all. */
export function practiceArea(): PracticeArea {
  const {name, opensAt, closesAt} = TIMED_LIFT;
  return {
    resort: PRACTICE_RESORT,
    files: [
      {
        name: 'practice.geojson',
        text: JSON.stringify({type: 'FeatureCollection', features: features()}),
      },
      {
        name: 'hours.csv',
        text: `lift,opensAt,closesAt\n${name},${opensAt},${closesAt}\n`,
      },
    ],
    terrain: practiceRelief([
      ...[...PISTES, PISTE_AREA].flatMap(({through}) => curveThrough(through)),
      ...[...PLACES, ...VILLAGES_AND_PEAKS].map(({at}) => at),
    ]),
    statusById: Object.fromEntries(
      [...PISTES, PISTE_AREA, ...LIFTS].map(({id, status}) => [
        `w${id}`,
        status,
      ]),
    ),
    credits: ['Invented for practice'],
    notice:
      'This ski area is invented. None of its pistes, lifts or places exists, so never use it to find your way.',
  };
}
