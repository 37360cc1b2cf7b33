import {liftTitle, pisteTitle} from './titles';

test.each([
  ['Tanzboden Abfahrt', '99', '99 Tanzboden Abfahrt'],
  ['87 Ranhart', '87', '87 Ranhart'],
  ['Grive', 't 31', 'Grive'],
  ['', 'S 08', 'Piste S 08'],
  ['', '60b', 'Piste 60b'],
  ['13', '13', 'Piste 13'],
  ['35 bis', null, 'Piste 35 bis'],
  ['', null, 'Unnamed piste'],
])('the piste “%s” numbered %s is %s', (name, ref, title) => {
  expect(pisteTitle({name, ref})).toBe(title);
});

test.each([
  ['Bouquetin', 'M 66', 'Bouquetin'],
  ['', 'M 66', 'Chairlift M 66'],
  ['', null, 'Chairlift'],
])('the lift “%s” numbered %s is %s', (name, ref, title) => {
  expect(liftTitle({name, ref, type: 'chair', isFunicular: false})).toBe(title);
});
