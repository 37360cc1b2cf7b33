import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {
  FORMAT_1_PACKAGE,
  INVENTED_PACKAGE,
} from '../../../testing/golden/inventedPackage';
import {decodePackage, encodePackage} from './codec';
import {MAX_PACKAGE_BYTES, packSections, unpackSections} from './container';
import {PackageError} from './PackageError';
import {packIntegers, unpackIntegers} from './packedIntegers';
import {terrainHeightAt} from './terrain';

const FORMAT_1 = new Uint8Array(readFileSync('testing/golden/format-1.skp'));
const GOLDEN = new Uint8Array(readFileSync('testing/golden/format-2.skp'));
const sectionsOf = bytes =>
  unpackSections(bytes).sections.map(section => section());

/** What is wrong with the bytes, terrain included, or null. Any other error fails the test. */
function problemWith(bytes) {
  try {
    const {terrain, cover} = decodePackage(bytes);
    return terrain.heights && cover.shapes && null;
  } catch (error) {
    if (error instanceof PackageError) return error.problem;
    throw error;
  }
}

test('format 1 still opens whole', () => {
  expect(decodePackage(FORMAT_1)).toEqual(FORMAT_1_PACKAGE);
});

describe('format 2', () => {
  test('opens whole', () => {
    expect(decodePackage(GOLDEN)).toEqual(INVENTED_PACKAGE);
  });

  test('is still what is written', () => {
    expect(sectionsOf(encodePackage(INVENTED_PACKAGE))).toEqual(
      sectionsOf(GOLDEN),
    );
  });

  test('leaves the cover unread until it is asked for', () => {
    const sections = sectionsOf(GOLDEN).with(3, Uint8Array.of(1));
    const pkg = decodePackage(packSections(sections.map(raw => ({raw}))));
    expect({...pkg}.edges).toEqual(INVENTED_PACKAGE.edges);
    expect(() => pkg.cover.shapes).toThrow(PackageError);
  });

  test('opens from the middle of a larger buffer', () => {
    const padded = Uint8Array.of(9, 9, 9, ...GOLDEN, 9);
    expect(decodePackage(padded.subarray(3, -1))).toEqual(INVENTED_PACKAGE);
  });
});

test('lines come back as they went in, however they share vertices', () => {
  const vertex = fc.tuple(
    fc.integer({min: -180e6, max: 180e6}).map(units => units / 1e6),
    fc.integer({min: -90e6, max: 90e6}).map(units => units / 1e6),
    fc.integer({min: -4000, max: 90_000}).map(units => units / 10),
  );
  const lines = fc
    .array(vertex, {minLength: 1, maxLength: 5})
    .chain(pool =>
      fc.array(fc.array(fc.constantFrom(...pool), {minLength: 2})),
    );
  fc.assert(
    fc.property(lines, fc.string({unit: 'binary'}), (geometries, name) => {
      const [slope] = INVENTED_PACKAGE.slopes;
      const slopes = geometries.map(geometry => ({...slope, name, geometry}));
      const bytes = encodePackage({...INVENTED_PACKAGE, slopes});
      expect(decodePackage(bytes).slopes).toEqual(slopes);
      expect(encodePackage(decodePackage(bytes))).toEqual(bytes);
    }),
  );
});

test('integers come back as they went in, whatever their sizes', () => {
  const integer = fc
    .tuple(fc.integer(), fc.nat(31))
    .map(([value, shift]) => value >> shift);
  const small = fc.integer({min: -3, max: 3});
  const lists = [
    integer,
    small,
    fc.oneof(small, small, fc.constant(0), integer),
  ];
  fc.assert(
    fc.property(
      fc.oneof(
        ...lists.map(item => fc.array(item, {maxLength: 100, size: 'max'})),
      ),
      values => {
        expect([...unpackIntegers(packIntegers(values))]).toEqual(values);
      },
    ),
  );
});

test('edge ids that do not count up come back too', () => {
  for (const id of ['e7', 'e07', 'e-1', 'e1.5', 'lift a b', 'e']) {
    const edges = [{...INVENTED_PACKAGE.edges[0], id, fromNode: id.slice(1)}];
    expect(
      decodePackage(encodePackage({...INVENTED_PACKAGE, edges})).edges,
    ).toEqual(edges);
  }
});

test('the ground is the same whether one band of it is decoded, or all', () => {
  const [columns, rows] = [5, 70];
  const heights = Int16Array.from(
    {length: columns * rows},
    (_, i) => (i * i) % 3000,
  );
  const terrain = {
    bbox: [6, 45, 7, 46],
    columns,
    rows,
    isSurveyed: true,
    heights,
  };
  const bytes = encodePackage({...INVENTED_PACKAGE, terrain});
  for (let lat = 45; lat <= 46; lat += 0.01) {
    const spot = {lat, lng: 6.3};
    expect(terrainHeightAt(decodePackage(bytes).terrain, spot)).toBe(
      terrainHeightAt(terrain, spot),
    );
  }
  expect(decodePackage(bytes).terrain).toEqual(terrain);
});

test('a number that the format cannot hold is refused, not mangled', () => {
  const [edge] = INVENTED_PACKAGE.edges;
  for (const lengthM of [NaN, Infinity, 1e12]) {
    const edges = [{...edge, lengthM}];
    expect(() => encodePackage({...INVENTED_PACKAGE, edges})).toThrow(
      RangeError,
    );
  }
});

describe('bad bytes', () => {
  test('a file cut anywhere is corrupt', () => {
    for (let length = 0; length < GOLDEN.length; length++) {
      expect(problemWith(GOLDEN.subarray(0, length))).toBe('corrupt');
    }
  });

  test('a web page in place of a package is corrupt', () => {
    expect(problemWith(Buffer.from('<!doctype html>'))).toBe('corrupt');
  });

  test('a later format says so', () => {
    expect(problemWith(GOLDEN.with(5, 3))).toBe('newer_format');
  });

  test('a file or a section past the limit is refused unread', () => {
    expect(problemWith(new Uint8Array(MAX_PACKAGE_BYTES + 1))).toBe(
      'too_large',
    );
    expect(problemWith(GOLDEN.with(10, 0x7f))).toBe('too_large');
  });

  test('a changed byte, before or after compression, gives no other kind of error', () => {
    const sections = sectionsOf(GOLDEN);
    const change = (bytes, at, value) => bytes.with(at % bytes.length, value);
    fc.assert(
      fc.property(fc.nat(4), fc.nat(), fc.nat(255), (index, at, value) => {
        const changed = sections.with(
          index,
          change(sections[index], at, value),
        );
        expect(() =>
          problemWith(packSections(changed.map(raw => ({raw})))),
        ).not.toThrow();
        expect(() => problemWith(change(GOLDEN, at, value))).not.toThrow();
      }),
      {numRuns: 500},
    );
  });
});
