import type {Lift} from '../../shared/resort/model';
import {ends} from '../lists';
import {dropAcross, gapAt} from './gaps';
import type {Ground} from './Ground';
import {isWithinLimits, tryLink} from './linkRules';
import {HEADINGS, type Mesh} from './Mesh';
import {NEXT_STATION_REACH_M} from './shortLinks';

const LEVEL_TOW_GRADIENT = 0.04;

/**
 * A level tow or carpet only saves a walk along its own track, which is known
 * to be snow. So it strands nobody when it is closed or runs the other way.
 */
export function addTowWalks(mesh: Mesh, ground: Ground, lifts: Lift[]): void {
  for (const {type, geometry} of lifts) {
    if (type !== 'drag' && type !== 'carpet') continue;
    const [foot, top] = ends(geometry);
    for (const heading of HEADINGS) {
      const gap = gapAt(
        mesh,
        mesh.drawnNode(foot),
        heading,
        mesh.drawnNode(top),
      );
      const isLevel =
        Math.abs(dropAcross(gap)) <= LEVEL_TOW_GRADIENT * gap.lengthM;
      if (
        isLevel &&
        gap.lengthM > NEXT_STATION_REACH_M &&
        isWithinLimits(gap)
      ) {
        tryLink(mesh, ground, gap);
      }
    }
  }
}
