// A ski area as one compact, versioned file, and back. docs/package-format.md gives the layout.

import {strFromU8, strToU8} from 'fflate';
import {joinPistes} from '../resort/joinPistes';
import type {ResortPackage} from '../resort/model';
import type {Sink} from './columns';
import {packSections, unpackSections} from './container';
import {tables} from './layout';
import {corrupt} from './PackageError';
import {decodeHeights, encodeHeights} from './terrain';
import {VarintReader, VarintWriter} from './varints';
import {VertexPoolReader, VertexPoolWriter} from './vertexPool';

/** The same content always gives the same bytes. Degrees keep six decimals and metres one. */
export function encodePackage(pkg: ResortPackage): Uint8Array {
  const sink: Sink = {
    numbers: new VarintWriter(),
    strings: new Map(),
    vertices: new VertexPoolWriter(),
  };
  tables.write(sink, [pkg]);
  return packSections([
    strToU8(JSON.stringify([...sink.strings.keys()])),
    sink.vertices.finish(),
    sink.numbers.finish(),
    encodeHeights(pkg.terrain),
  ]);
}

/**
 * Throws a `PackageError` for bytes that are no whole package; their hash is the caller's to check.
 * Lines share their vertices, so treat the result as read-only. The terrain is decoded on first use.
 */
export function decodePackage(bytes: Uint8Array): ResortPackage {
  const {format, sections} = unpackSections(bytes);
  const [strings, vertices, records, terrain, extra] = sections;
  if (!strings || !vertices || !records || !terrain || extra) {
    throw corrupt('it does not have four sections');
  }
  const numbers = new VarintReader(records());
  const source = {
    format,
    numbers,
    strings: parseStrings(strings()),
    vertices: new VertexPoolReader(new VarintReader(vertices())),
  };
  const content = tables.read(source, 1)[0]!;
  numbers.expectEnd();

  const grid = content.terrain;
  if (grid.columns < 1 || grid.rows < 1) throw corrupt('it has no terrain');
  let heights: Int16Array | undefined;
  return {
    ...content,
    slopes: format === 1 ? joinPistes(content.slopes) : content.slopes,
    terrain: {
      bbox: grid.bbox,
      columns: grid.columns,
      rows: grid.rows,
      get heights() {
        return (heights ??= decodeHeights(terrain(), grid));
      },
    },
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
