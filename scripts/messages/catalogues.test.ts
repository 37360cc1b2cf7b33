import {translationProblems, withoutStale} from './catalogues';

test('a translation is dropped once its English changes or goes', () => {
  const french = {kept: 'Gauche', changed: 'Piste', gone: 'Adieu'};
  const before = {kept: 'Left', changed: 'Piste', gone: 'Bye'};
  expect(withoutStale(french, before, {kept: 'Left', changed: 'Lift'})).toEqual(
    {kept: 'Gauche'},
  );
});

test.each([
  [undefined, ['lacks take']],
  ['Prenez {nom}', ['must use these placeholders in take: name']],
  ['Prenez {name', ['has broken syntax in take']],
  ["Prenez l'{name}", ['must use these placeholders in take: name']],
  ['Prenez {name}', []],
])('the translation %s has the problems %j', (take, problems) => {
  expect(translationProblems({take}, {take: 'Take {name}'})).toEqual(problems);
});
