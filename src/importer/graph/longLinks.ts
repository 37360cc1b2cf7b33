import type {Ground} from './Ground';
import {isWalkable, LINK_LIMIT, tryLink, type Walk} from './linkRules';
import type {Mesh} from './Mesh';
import {Parts} from './Parts';
import {isStation, walkBetween} from './shortLinks';

/** Adds a longer link only where no route leads from its start to its end, shortest first. */
export function addLongLinks(mesh: Mesh, ground: Ground): void {
  const parts = new Parts(mesh);
  const candidates: Walk[] = [];
  for (const node of mesh.nodes) {
    if (!node.isJunction) continue;
    const canLeave = isStation(node) || node.leaving.length === 0;
    const canArrive = isStation(node) || node.arriving.length === 0;
    if (!canLeave && !canArrive) continue;
    for (const other of ground.nodesNear(node.at, LINK_LIMIT.lengthM)) {
      if (parts.areTogether(node, other)) continue;
      if (canLeave) candidates.push(walkBetween(mesh, node, other));
      if (canArrive) candidates.push(walkBetween(mesh, other, node));
    }
  }
  for (const walk of candidates
    .filter(isWalkable)
    .sort((a, b) => a.lengthM - b.lengthM)) {
    if (!parts.leads(walk.from, walk.to) && tryLink(mesh, ground, walk)) {
      parts.connect(walk.from, walk.to);
    }
  }
}
