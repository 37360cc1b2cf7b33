import {formatTable, print} from './output';

it('aligns words to the left and figures to the right', () => {
  const table = formatTable(
    ['Name', 'Distance'],
    [
      ['3 Marches', '80 m'],
      ['Chalet\nde la Marine', '1200 m'],
    ],
  );
  expect(table.split('\n')).toEqual([
    'Name                 Distance',
    '3 Marches                80 m',
    'Chalet de la Marine    1200 m',
  ]);
});

it('keeps a name from steering the terminal', () => {
  const write = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  print('Café\u001b[2J\r\u009b\nnext');
  const [[written]] = write.mock.calls;
  write.mockRestore();
  expect(written).toBe('Café [2J  \nnext\n');
});
