import {CATALOGUE} from '../../../shared/resort/catalogue';
import type {ResortInfo} from '../../../shared/resort/model';
import type {Resorts} from './resorts';

/** The ski areas that this phone knows of, the downloaded ones first. */
export function knownResorts({library}: Resorts): ResortInfo[] {
  return [...Object.values(library.getState().downloaded), ...CATALOGUE];
}
