import {plan, waysOf} from '../../../../testing/routeChecks';
import {sketchResort, spotAt} from '../../../../testing/sketchResort';
import {wayAhead} from './ways';

// Skiing south, the skier's left is the east.
const points = {
  base: [-1500, 0, 1000],
  top: [0, 2000, 1400],
  fork: [0, 1000, 1200],
  near: [0, 900, 1180],
  step: [0, 990, 1198],
  foot: [0, 0, 1000],
  left: [400, 0, 1000],
  across: [900, 900, 1180],
};
const TOP = spotAt(0, 2000);
const down = (pistes, end = 'foot', more = {}) =>
  plan(sketchResort({points, pistes, ...more}), TOP, spotAt(...points[end]), {
    level: 'expert',
  }).route;

describe('steps', () => {
  test('a piste mapped in pieces is one leg', () => {
    const {legs} = down({
      a: {via: 'top fork', name: 'Combe'},
      b: {via: 'fork near foot', name: 'Combe'},
    });
    expect(legs).toMatchObject([{lengthM: expect.closeTo(2000)}]);
  });

  test('a stretch shared with another piste continues the step', () => {
    const {steps} = down({
      a: {via: 'top fork', name: 'Combe'},
      b: {via: 'fork foot', name: 'Lac / Combe'},
    });
    expect(waysOf(steps)).toEqual(['a']);
  });

  test('a change of colour under one name starts a new step', () => {
    const {steps} = down({
      a: {via: 'top fork', name: 'Combe'},
      b: {via: 'fork foot', name: 'Combe', difficulty: 'red'},
    });
    expect(waysOf(steps)).toEqual(['a', 'b']);
  });

  test.each([
    ['blue', ['Upper', 'Lower']],
    ['red', ['Upper', 'join', 'Lower']],
  ])('a short unnamed %s between two blues gives %j', (difficulty, ways) => {
    const {steps} = down({
      Upper: {via: 'top fork'},
      join: {via: 'fork near', name: '', difficulty},
      Lower: {via: 'near foot'},
    });
    expect(waysOf(steps)).toEqual(ways);
  });

  test('a walk of a few strides is a leg but no step', () => {
    const {legs, steps} = down(
      {Upper: {via: 'top fork'}, Lower: {via: 'step foot'}},
      'foot',
      {links: [{via: 'fork step'}]},
    );
    expect(waysOf(legs)).toEqual(['Upper', 'walk', 'Lower']);
    expect(waysOf(steps)).toEqual(['Upper', 'Lower']);
  });
});

describe('junctions', () => {
  const Main = {via: 'top fork foot'};
  const atFork = {atM: expect.closeTo(1000)};

  test('a narrow fork is announced on either branch', () => {
    const pistes = {Main, Branch: {via: 'fork left', difficulty: 'black'}};
    expect(down(pistes).junctions).toMatchObject([
      {...atFork, action: 'stay', turn: 'keep_right'},
    ]);
    expect(down(pistes, 'left').junctions).toMatchObject([
      {...atFork, action: 'enter', turn: 'keep_left'},
    ]);
  });

  test('a branch of the same name is a choice only if it does not rejoin', () => {
    const withVariant = via =>
      down({Main: {via: 'top fork near foot'}, Variant: {via, name: 'Main'}})
        .junctions;
    expect(withVariant('fork left')).toMatchObject([{turn: 'keep_right'}]);
    expect(withVariant('fork near')).toEqual([]);
  });

  test('a side turning is announced only to those who take it', () => {
    const pistes = {Main, Side: {via: 'fork across'}};
    expect(down(pistes).junctions).toEqual([]);
    expect(down(pistes, 'across').junctions).toMatchObject([{turn: 'left'}]);
  });

  test('a branch that starts a few strides off is still a fork', () => {
    const {junctions} = down({Main, Branch: {via: 'step left'}}, 'foot', {
      links: [{via: 'fork step'}],
    });
    expect(junctions).toMatchObject([{...atFork, turn: 'keep_right'}]);
  });

  test('a piste that joins, or a mere change of name, is no choice', () => {
    const {junctions} = down({
      Upper: {via: 'top fork'},
      Lower: {via: 'fork foot'},
      Joining: {via: 'across fork'},
    });
    expect(junctions).toEqual([]);
  });

  test('a fork onto a connector that the steps fold away says where it leads', () => {
    const route = down({
      Main: {via: 'top fork left'},
      join: {via: 'fork near', name: ''},
      Lower: {via: 'near foot'},
    });
    expect(waysOf(route.steps)).toEqual(['Main', 'Lower']);
    expect(route.junctions).toMatchObject([{...atFork, action: 'enter'}]);
    expect(wayAhead(route, route.junctions[0].atM)).toMatchObject({
      leg: {slope: {id: 'join'}},
      towards: {slope: {id: 'Lower'}},
    });
  });

  test.each([0, 8])(
    'a fork 25 m below a start %i m off the line is one',
    east => {
      const pistes = {Main, Branch: {via: 'fork left'}};
      const pkg = sketchResort({points, pistes});
      const {route} = plan(
        pkg,
        spotAt(east, points.fork[1] + 25),
        spotAt(...points.foot),
      );
      expect(route.junctions).toMatchObject([{turn: 'keep_right'}]);
    },
  );

  test('boarding and leaving a lift are both announced', () => {
    const pkg = sketchResort({
      points,
      pistes: {Main: {via: 'top fork base'}},
      lifts: {Chair: {via: 'base top'}},
    });
    const {junctions} = plan(pkg, spotAt(0, 1200), spotAt(0, 1800)).route;
    expect(junctions).toMatchObject([
      {action: 'enter'},
      {action: 'alight', turn: 'sharp_right'},
    ]);
  });
});
