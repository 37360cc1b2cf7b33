import {bboxSizeM} from '../../shared/geo/bbox';
import type {Bbox} from '../../shared/geo/types';

/** Evenly spaced samples whose outer ones lie on the box, row by row from the north-west. */
export interface Grid {
  bbox: Bbox;
  columns: number;
  rows: number;
  spacingM: number;
}

export interface Surface extends Grid {
  heights: Float64Array;
}

export function gridOver(bbox: Bbox, spacingM: number): Grid {
  const [width, height] = bboxSizeM(bbox);
  const count = (size: number) => Math.max(4, Math.round(size / spacingM) + 1);
  return {bbox, columns: count(width), rows: count(height), spacingM};
}

export function surfaceOf(
  grid: Grid,
  heightAt: (lng: number, lat: number) => number,
): Surface {
  const {bbox, columns, rows} = grid;
  const [west, south, east, north] = bbox;
  const heights = new Float64Array(columns * rows);
  for (let row = 0; row < rows; row++) {
    const lat = north - ((north - south) * row) / (rows - 1);
    for (let column = 0; column < columns; column++) {
      const lng = west + ((east - west) * column) / (columns - 1);
      heights[row * columns + column] = heightAt(lng, lat);
    }
  }
  return {...grid, heights};
}

/** The north-west sample of a point's cell, and the shares of its four corners, row by row. */
export function cellAt(
  {bbox, columns, rows}: Grid,
  lng: number,
  lat: number,
): {index: number; shares: [number, number, number, number]} {
  const clamp = (share: number) => Math.max(0, Math.min(1 - 1e-9, share));
  const x = clamp((lng - bbox[0]) / (bbox[2] - bbox[0])) * (columns - 1);
  const y = clamp((bbox[3] - lat) / (bbox[3] - bbox[1])) * (rows - 1);
  const [column, row] = [Math.floor(x), Math.floor(y)];
  const [east, south] = [x - column, y - row];
  const [west, north] = [1 - east, 1 - south];
  return {
    index: row * columns + column,
    shares: [west * north, east * north, west * south, east * south],
  };
}
