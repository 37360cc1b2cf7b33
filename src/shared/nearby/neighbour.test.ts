import {sketchResort, spotAt} from '../../../testing/sketchResort';
import {neighbourOf} from './neighbour';

const pkg = sketchResort({
  points: {
    foot: [0, 0, 1000],
    mid: [0, 1000, 1200],
    top: [0, 2000, 1400],
    east: [800, 1000, 1200],
    a: [60, 0, 1000],
    b: [60, 40, 1008],
  },
  pistes: {Combe: {via: 'top east'}, nameless: {via: 'east foot', name: ''}},
  lifts: {
    Sunnegga: {via: 'foot mid top'},
    Carpet: {via: 'a b', type: 'carpet'},
  },
  pois: {Chalet: {at: [2000, 0, 1000]}},
});

test.each([
  [[30, 2000], {relation: 'top_of', lift: {id: 'Sunnegga'}}],
  [[30, 1000], {relation: 'mid_station_of', lift: {id: 'Sunnegga'}}],
  [[50, 0], {relation: 'foot_of', lift: {id: 'Sunnegga'}}],
  [[-160, 0], {relation: 'near', lift: {id: 'Sunnegga'}}],
  [[420, 1500], {relation: 'beside', slope: {id: 'Combe'}}],
  [[2100, 0], {relation: 'near', poi: {id: 'Chalet'}}],
])('describes a place at %j', (point, landmark) => {
  expect(neighbourOf(pkg, spotAt(...point))).toMatchObject(landmark);
});

test('an unnamed piste is no landmark, and no place is its own', () => {
  expect(neighbourOf(pkg, spotAt(400, 500))).toBeNull();
  expect(neighbourOf(pkg, pkg.pois[0])).toBeNull();
});
