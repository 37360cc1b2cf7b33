import {gapM, lineLengthM} from '../../shared/geo/lines';
import type {Vertex} from '../../shared/geo/types';
import {ends, itemAt, least, reversed} from '../lists';
import type {SourceLink} from '../sourceModel';
import type {Ground} from './Ground';
import {isWithinLimits, tryLink} from './linkRules';
import {isStation, type Mesh, type MeshNode} from './Mesh';
import {noteOn, type NetworkNote} from './notes';

const SNAP_M = 50;
/** A walk that ends this much nearer to a piste than to a station still means the station. */
const STATION_PULL_M = 15;

/** Adds the operator's walks. They keep the limits of any link, and a note explains each refusal. */
export function addCheckedWalks(
  mesh: Mesh,
  ground: Ground,
  walks: SourceLink[],
): NetworkNote[] {
  const snap = (at: Vertex): MeshNode | undefined =>
    least(
      ground.nodesNear(at, SNAP_M),
      node =>
        gapM(mesh.scale, at, node.at) - (isStation(node) ? STATION_PULL_M : 0),
    );

  return walks.flatMap(walk => {
    const lines = walk.isTwoWay
      ? [walk.geometry, reversed(walk.geometry)]
      : [walk.geometry];
    return lines.flatMap(line => {
      const refuse = (reason: string): NetworkNote[] => [
        noteOn(walk, itemAt(line, 0), reason),
      ];
      const [from, to] = ends(line).map(snap);
      if (!from || !to)
        return refuse('checked walk ends far from any piste or station');
      if (from === to) return refuse('checked walk ends where it starts');
      const through = line.slice(1, -1);
      const link = {
        from,
        to,
        lengthM: lineLengthM(mesh.scale, [from.at, ...through, to.at]),
      };
      if (!isWithinLimits(link))
        return refuse('checked walk is too long, or climbs or drops too far');
      return tryLink(mesh, ground, link, through)
        ? []
        : refuse(
            'checked walk would make a way round a piste, or a long climb',
          );
    });
  });
}
