import {gapAt, shortestFirst, type Gap} from './gaps';
import type {Ground} from './Ground';
import {isWalkable, LINK_LIMIT, tryLink, WALK_GRADIENT} from './linkRules';
import {HEADINGS, isStation, type Mesh, type MeshNode} from './Mesh';
import {Parts} from './Parts';

/** Adds a longer link only where it joins parts that are otherwise separate, shortest first. */
export function addLongLinks(mesh: Mesh, ground: Ground): void {
  const parts = new Parts(mesh);
  const gapsAt = (node: MeshNode): Gap[] =>
    HEADINGS.filter(
      heading =>
        isStation(node) ||
        parts.isDeadEnd(node, heading === 'leaving' ? 'next' : 'previous'),
    ).flatMap(heading =>
      ground
        .nodesNear(node.at, LINK_LIMIT.lengthM)
        .filter(other => !parts.areTogether(node, other))
        .map(other => gapAt(mesh, node, heading, other))
        .filter(gap => isWalkable(gap, WALK_GRADIENT.lastResort)),
    );

  const gaps = mesh.nodes.filter(node => node.isJunction).flatMap(gapsAt);
  for (const gap of shortestFirst(gaps)) {
    if (parts.wouldJoin(gap.from, gap.to) && tryLink(mesh, ground, gap)) {
      parts.connect(gap.from, gap.to);
    }
  }
}
