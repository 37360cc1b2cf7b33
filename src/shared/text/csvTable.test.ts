import fc from 'fast-check';
import Papa from 'papaparse';
import {CsvError, readCsvTable} from './csvTable';

const COLUMNS = {
  lift: {aliases: ['name']},
  opensAt: {},
  note: {isOptional: true},
};
const read = text => readCsvTable(text, COLUMNS);
const cells = text => read(text).map(row => row.cells);

it.each([
  ['commas', 'lift,opensAt\nCrête,9:00\n'],
  ['semicolons', 'lift;opensAt\nCrête;9:00'],
  ['tabs', 'lift\topensAt\nCrête\t9:00'],
  [
    'a byte order mark and Windows line ends',
    '\uFEFFlift,opensAt\r\nCrête,9:00\r\n',
  ],
  [
    'a title with commas above semicolons',
    'Hours, 2027, final\n\nlift;opensAt\nCrête;9:00',
  ],
  ['a separator hint', 'sep=;\nlift;opensAt\nCrête;9:00'],
  [
    'empty rows and comments',
    'lift,opensAt\n,\n\n# checked\nCrête,9:00\n , \n',
  ],
  [
    'other spellings of the headings',
    ' NAME ,Opens at (local)\n Crête , 9:00 ',
  ],
  [
    'columns in another order, and extra ones',
    'n,opens_at,lift,\n1,9:00,Crête,',
  ],
  ['a header that is repeated', 'lift,opensAt\nCrête,9:00\nlift,opensAt'],
])('reads a table with %s', (_, text) => {
  expect(cells(text)).toEqual([{lift: 'Crête', opensAt: '9:00', note: ''}]);
});

it('numbers lines as an editor does, past a cell of two lines', () => {
  const rows = read('Title\nlift,opensAt,note\nA,9,"one\ntwo"\n\nB,8,');
  expect(rows.map(row => row.line)).toEqual([3, 6]);
});

it('marks a row that a bare separator has split', () => {
  const [row] = read('lift,opensAt\nCrête,9,30');
  expect(row.problem).toMatch(/more cells than the header/);
});

it.each([
  ['', 'no header row was found. The columns are lift, opensAt.'],
  ['Crête,9:00', 'no header row was found'],
  ['Title\nlift,start\nCrête,9:00', 'the header on line 2 lacks opensAt'],
  ['lift,name,opensAt\nA,B,9', 'line 1 has two columns for "lift"'],
  ['lift,opensAt\n"A,9\nB,8', 'line 2 has a quotation mark out of place'],
])('names what is wrong with %j', (text, message) => {
  expect(() => read(text)).toThrow(CsvError);
  expect(() => read(text)).toThrow(message);
});

it('gives back any text that was written with any separator', () => {
  const value = fc
    .string({unit: fc.constantFrom(...'aé,;"\n |\t')})
    .map(text => `x${text}x`);
  fc.assert(
    fc.property(
      fc.array(fc.record({lift: value, opensAt: value, note: value}), {
        minLength: 1,
      }),
      fc.constantFrom(',', ';', '\t', '|'),
      (rows, delimiter) => {
        expect(cells(Papa.unparse(rows, {delimiter}))).toEqual(rows);
      },
    ),
  );
});
