import {hasRealData} from './realData';
import {realDataFolder} from './realPackages';

/** Imports the real areas once, before parallel test files would each do it. A run of chosen files imports what it needs. */
export function setup({vitest}) {
  if (hasRealData && !vitest.filenamePattern) realDataFolder();
}
