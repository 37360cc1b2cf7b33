import type {ResortPackage} from './model';

/** About one nursery slope for each of an area's villages. */
const FEW_GREENS_M = 1500;

/** Whether someone who skis only greens can go almost nowhere. */
export function hasFewGreens({edges}: ResortPackage): boolean {
  const greenM = edges
    .filter(({kind, difficulty}) => kind === 'slope' && difficulty === 'green')
    .reduce((sum, {lengthM}) => sum + lengthM, 0);
  return greenM < FEW_GREENS_M;
}
