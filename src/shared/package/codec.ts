// A ski area as one compact, versioned file, and back. docs/package-format.md gives the layout.

import {strFromU8, strToU8} from 'fflate';
import {joinPistes} from '../resort/joinPistes';
import type {ResortPackage} from '../resort/model';
import type {Sink} from './columns';
import {packSections, type Section, unpackSections} from './container';
import {decodeCover, encodeCover} from './cover';
import {tables} from './layout';
import {corrupt} from './PackageError';
import {unpackIntegers} from './packedIntegers';
import {BAND_ROWS, decodeTerrain, encodeBands} from './terrain';
import {NumberReader, NumberWriter} from './numbers';
import {unpackVarints} from './varints';
import {VertexPoolReader, VertexPoolWriter} from './vertexPool';

/** The same content always gives the same bytes. Degrees keep six decimals and metres one. */
export function encodePackage(pkg: ResortPackage): Uint8Array {
  const sink: Sink = {
    numbers: new NumberWriter(),
    strings: new Map(),
    vertices: new VertexPoolWriter(),
  };
  tables.write(sink, [pkg]);
  return packSections([
    {raw: strToU8(JSON.stringify([...sink.strings.keys()])), isText: true},
    {raw: sink.vertices.finish()},
    {raw: sink.numbers.finish()},
    {raw: encodeCover(pkg.cover)},
    ...encodeBands(pkg.terrain).map(raw => ({raw})),
  ]);
}

/**
 * Throws a `PackageError` for bytes that are no whole package; their hash is the caller's to check.
 * Lines share their vertices, so treat the result as read-only. Terrain and cover are decoded on first use.
 */
export function decodePackage(bytes: Uint8Array): ResortPackage {
  const {format, sections} = unpackSections(bytes);
  const [strings, vertices, records, ...bands] = sections;
  const cover = format === 1 ? undefined : bands.shift();
  if (!strings || !vertices || !records) throw corrupt('a section is missing');
  const unpack = format === 1 ? unpackVarints : unpackIntegers;
  const numbersOf = (section: Section) => new NumberReader(unpack(section()));
  const numbers = numbersOf(records);
  const source = {
    format,
    numbers,
    strings: parseStrings(strings()),
    vertices: new VertexPoolReader(numbersOf(vertices)),
  };
  const content = tables.read(source, 1)[0]!;
  numbers.expectEnd();

  return {
    ...content,
    slopes: format === 1 ? joinPistes(content.slopes) : content.slopes,
    cover: cover ? decodeCover(() => numbersOf(cover)) : {shapes: []},
    terrain: decodeTerrain(
      content.terrain,
      bands.map(band => () => numbersOf(band)),
      format === 1 ? content.terrain.rows : BAND_ROWS,
    ),
  };
}

function parseStrings(bytes: Uint8Array): string[] {
  let strings: unknown;
  try {
    strings = JSON.parse(strFromU8(bytes));
  } catch {
    throw corrupt('its text is unreadable');
  }
  if (!Array.isArray(strings) || strings.some(s => typeof s !== 'string')) {
    throw corrupt('its text is not a list of strings');
  }
  return strings;
}
