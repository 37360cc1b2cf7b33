import {terrainHeightAt} from './terrain';

const terrain = {
  bbox: [6, 45, 8, 46],
  columns: 3,
  rows: 2,
  heights: Int16Array.of(2000, 3000, 2600, 1000, 1200, 1400),
};

test.each([
  ['the first sample in the north-west', 46, 6, 2000],
  ['the last sample in the south-east', 45, 8, 1400],
  ['a blend between samples', 45.5, 6.5, 1800],
  ['the nearest edge beyond the box', 50, 7.5, 2800],
])('the ground is %s', (_, lat, lng, heightM) => {
  expect(terrainHeightAt(terrain, {lat, lng})).toBe(heightM);
});
