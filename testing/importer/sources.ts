import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {onTestFinished} from 'vitest';
import {addHeights} from '../../src/importer/heights/addHeights';
import {normalise} from '../../src/importer/normalise/normalise';
import {readResortFacts} from '../../src/importer/operator/resortJson';
import {readSources} from '../../src/importer/readSources';

/** Invented source files, drawn in metres east and north of a spot in tile N45E006. */

export const lngLat = (east, north) => [
  Number((6.5 + east / 78_000).toFixed(6)),
  Number((45.5 + north / 111_150).toFixed(6)),
];

/** A plane that rises northward by 1 in 4. */
export const slopeHeight = north => 1500 + north / 4;

export const flat = points => points.map(([x, y]) => lngLat(x, y));

export const raised = points =>
  points.map(([x, y]) => [...lngLat(x, y), slopeHeight(y)]);

export const feature = (id, properties, type, coordinates) => ({
  type: 'Feature',
  id,
  properties,
  geometry: {type, coordinates},
});

/** A line of 400 m that shares no ground with those of other numbers. */
export const track = number => [
  [10 * number, 400],
  [10 * number, 0],
];

export const way = (number, tags, points = track(number), draw = raised) =>
  feature(`way/${number}`, tags, 'LineString', draw(points));

export const node = (number, tags, [x, y] = [20, 20]) =>
  feature(`node/${number}`, tags, 'Point', lngLat(x, y));

export const square = (x, y, side) => [
  [x, y],
  [x + side, y],
  [x + side, y + side],
  [x, y + side],
  [x, y],
];

export const collection = (...features) => ({
  type: 'FeatureCollection',
  features,
});

export const PISTE = {'piste:type': 'downhill', 'piste:difficulty': 'easy'};

/** A run or lift as OpenSkiMap writes it. */
export const digest = (sources, properties, points) =>
  feature(
    undefined,
    {
      ...(properties.liftType
        ? {type: 'lift'}
        : {type: 'run', uses: ['downhill'], difficulty: 'easy', oneway: true}),
      status: 'operating',
      sources: sources.map(id => ({id, type: 'openstreetmap'})),
      ...properties,
    },
    'LineString',
    raised(points),
  );

// prettier-ignore
export const baseMap = (draw = raised) =>
  collection(
    way(9001, {aerialway: 'chair_lift', name: 'Crête', ref: 'A1'}, [[0, 0], [0, 1000]], draw),
    way(9002, {...PISTE, name: 'Home'}, [[0, 1000], [-60, 500], [0, 0]], draw),
  );

/** The least that imports: one lift and one piste. */
export const BASE_FILES = {
  'resort.json': {name: 'Testalp', country: 'FR', timezone: 'Europe/Paris'},
  'base.geojson': baseMap(),
};

/** An SRTM tile for N45E006. `heightAt` takes metres east and north, and gives null for a void. */
export function tile(
  heightAt = (east, north) => slopeHeight(north),
  side = 1201,
) {
  const bytes = Buffer.alloc(2 * side * side);
  const [middle, reach] = [(side - 1) / 2, (side - 1) / 20];
  for (let row = middle - reach; row <= middle + reach; row++) {
    for (let column = middle - reach; column <= middle + reach; column++) {
      const east = (78_000 * (column - middle)) / (side - 1);
      const north = (111_150 * (middle - row)) / (side - 1);
      const height = Math.round(heightAt(east, north) ?? -32768);
      bytes.writeInt16BE(height, 2 * (row * side + column));
    }
  }
  return bytes;
}

const toBytes = content =>
  Buffer.isBuffer(content)
    ? content
    : Buffer.from(
        typeof content === 'string' ? content : JSON.stringify(content),
      );

export const filesOf = files =>
  Object.entries(files)
    .filter(([, content]) => content !== undefined)
    .map(([name, content]) => ({name, read: () => toBytes(content)}));

/** Runs every stage before the graph, on the base files and these. */
export function prepare(files) {
  const all = filesOf({...BASE_FILES, ...files});
  const sources = readSources(all);
  const normalised = normalise(readResortFacts('testalp', all), sources);
  const {model, pois, terrain, leftOut} = addHeights(normalised, sources.tiles);
  const isAdded = ({id}) => !/^w900[12]$/.test(id);
  return {
    resort: normalised.resort,
    model,
    runs: model.runs.filter(isAdded),
    lifts: model.lifts.filter(isAdded),
    pois,
    terrain,
    reasons: [...normalised.leftOut, ...leftOut].map(entry => entry.reason),
    skipped: normalised.skippedRows.map(row => `${row.origin}: ${row.cause}`),
  };
}

export const prepareMap = (...features) =>
  prepare({'map.geojson': collection(...features)});

/** A folder that is removed when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'ski-guide-import-'));
  onTestFinished(() => rmSync(folder, {recursive: true}));
  return folder;
}

export function writeFiles(folder, files) {
  for (const {name, read} of filesOf(files)) {
    mkdirSync(dirname(join(folder, name)), {recursive: true});
    writeFileSync(join(folder, name), read());
  }
}
