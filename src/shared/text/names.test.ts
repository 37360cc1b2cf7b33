import fc from 'fast-check';
import {NameIndex} from './NameIndex';
import {nameKey, parseName} from './names';

test.each([
  ['Gämshöhe', 'GAEMSHOEHE', 'gamshohe'],
  ['Söll', 'Soell'],
  ['Steißbachtal', 'Steissbach-Tal'],
  ['Sella Ronda', 'Sellaronda'],
  ['La Bergerie', 'BERGERIE.'],
  ["Bois de l'Ours", 'Bois de l’Ours', 'bois ours'],
  ['Pré-Saint-Esprit', 'PRE ST ESPRIT'],
  ['St. Anton', 'Sankt Anton'],
  ['Les 3 Vallées', 'Trois Vallées'],
  ['Transarc II', 'TRANSARC 2', 'Transarc n°2'],
  ['TSD6 Bollin', 'TSD DU BOLLIN', 'TSD 6 Bollin', 'Télésiège 6 places Bollin'],
  ['Salvenbahn I', '8er Gondelbahn Salvenbahn 1', 'Salvenbahn 1. Sektion'],
  ['Eibergbahn', 'Eiberg', 'Eiberg-Lift', 'Eibergsesselbahn'],
  ['Nasserein', '8 EUB Nasserein', '3-S Nasserein', 'Cab. Nasserein'],
  ['Mirador', 'Telesilla desembragable Mirador', 'Segg. esaposto Mirador'],
  ['Replat', 'FIL NEIGE REPLAT'],
  ['60a', '60 A', 'Piste 60a'],
  ['Téléski 1', 'TK 1', 'Drag lift 1'],
])('%s is also written %s', (name, ...spellings) => {
  for (const other of spellings) expect(nameKey(other)).toBe(nameKey(name));
});

test.each([
  ['60a', '60b'],
  ['60 d Abfahrt', '60 Abfahrt'],
  ['4 / 5', '45'],
  ['Salvenbahn 2 EUB', 'Salvenbahn'],
  ['Loze A', 'Loze'],
  ['Piste D', 'Piste L'],
  ['Rhodos 1', 'Rhodos 2'],
  ['Tapis 1 Tignes 1800', 'Tapis 2 Tignes 1800'],
  ['Tapis 2', '2'],
  ['Funiculaire', 'Télécabine'],
])('%s is not %s', (one, other) => {
  expect(nameKey(one)).not.toBe(nameKey(other));
});

test.each([
  ['TSD DU BOLLIN', 'chair'],
  ['6er Gondelbahn Alpenrosenbahn I', 'gondola'],
  ['Förderband Hochbrixen', 'carpet'],
  ['Sammerlift', 'lift'],
  ['Piste 4', 'piste'],
  ['Bollin', null],
])('%s says that it is a %s', (name, type) => {
  expect(parseName(name).type).toBe(type);
});

test.each([
  ['sunega', ['Sunnegga']],
  ['courchevel 1850', ['Courchevel']],
  ['meribell centre', ['Méribel']],
  ['WC', ['Toilets']],
  ['Rhodos 3', []],
])('a search for %s finds %j', (typed, names) => {
  const all = ['Sunnegga', 'Courchevel', 'Méribel', 'Toilets', 'Rhodos 1'];
  const index = new NameIndex(all, name => ({names: [name]}));
  expect(index.bestFirst(typed)).toEqual(names);
});

test('a key ignores case and padding, and is empty only without letters', () => {
  const word = fc.constantFrom('la', 'TSD', 'II', '6', 'Höhe', 'd', '-', 'n');
  fc.assert(
    fc.property(fc.array(word), words => {
      const name = words.join(' ');
      expect(nameKey(` ${name.toUpperCase()}. `)).toBe(nameKey(name));
      expect(nameKey(name) === '').toBe(!/\w/.test(name));
    }),
  );
});
