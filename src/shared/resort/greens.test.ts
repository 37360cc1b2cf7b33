import {hasFewGreens} from './greens';

const edge = (kind, difficulty, lengthM) => ({kind, difficulty, lengthM});

describe('hasFewGreens', () => {
  test('counts only what is skied on greens', () => {
    const edges = [
      edge('slope', 'green', 1000),
      edge('link', 'green', 900),
      edge('slope', 'blue', 90_000),
    ];
    expect(hasFewGreens({edges})).toBe(true);
    expect(hasFewGreens({edges: [...edges, edge('slope', 'green', 600)]})).toBe(
      false,
    );
  });
});
