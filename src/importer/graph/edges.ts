import {dropOf, lineLengthM} from '../../shared/geo/lines';
import type {GraphEdge} from '../../shared/resort/model';
import type {Mesh, MeshNode, Step} from './Mesh';

const toDecimetre = (metres: number): number =>
  Math.round(metres * 10) / 10 || 0;

/** Joins the mesh's steps into edges from one junction to the next. */
export function toEdges(mesh: Mesh, resortId: string): GraphEdge[] {
  const nodeIds = new Map<MeshNode, string>();
  const idOf = (node: MeshNode): string => {
    const id = nodeIds.get(node) ?? String(nodeIds.size);
    nodeIds.set(node, id);
    return id;
  };

  return mesh.steps
    .filter(step => step.from.isJunction)
    .map((first, index) => {
      const geometry = [first.from.at, ...first.through];
      let last = first;
      for (let next = onward(last); next; next = onward(last)) {
        if (last.to.isDrawn) geometry.push(last.to.at);
        last = next;
      }
      geometry.push(last.to.at);
      return {
        id: `e${index}`,
        resortId,
        fromNode: idOf(first.from),
        toNode: idOf(last.to),
        kind: first.kind,
        refId: first.refId,
        lengthM: toDecimetre(lineLengthM(mesh.scale, geometry)),
        dropM: toDecimetre(dropOf(geometry)),
        difficulty: first.difficulty,
        geometry,
      };
    });
}

function onward({from, to, refId}: Step): Step | undefined {
  return to.isJunction
    ? undefined
    : to.leaving.find(step => step.refId === refId && step.to !== from);
}
