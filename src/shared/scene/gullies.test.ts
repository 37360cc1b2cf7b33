import {sketchResort} from '../../../testing/sketchResort';
import {withGullies} from './gullies';

function carving(ground) {
  const {terrain} = sketchResort({ground, points: {}});
  const before = terrain.heights.slice();
  const {heights} = withGullies(terrain);
  expect(terrain.heights).toEqual(before);
  return [...heights].map((heightM, i) => heightM - before[i]);
}

test('a valley floor stays smooth', () => {
  expect(Math.max(...carving(() => 1500).map(Math.abs))).toBeLessThan(5);
});

test('a mountainside gets spurs and gullies alike, and keeps its height', () => {
  const changes = carving(east => 2500 + 0.4 * east);
  expect(Math.max(...changes)).toBeGreaterThan(100);
  expect(Math.min(...changes)).toBeLessThan(-100);
  const meanM = changes.reduce((sum, m) => sum + m) / changes.length;
  expect(Math.abs(meanM)).toBeLessThan(15);
});
