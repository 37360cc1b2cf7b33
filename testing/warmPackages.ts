import {hasRealData} from './realData';
import {realDataFolder} from './realPackages';

/** Imports the real areas once, before parallel test files would each do it. */
export function setup() {
  if (hasRealData) realDataFolder();
}
