import {gapM} from '../../shared/geo/lines';
import {isHarder} from '../../shared/resort/levels';
import type {Slope} from '../../shared/resort/model';
import {ends} from '../lists';
import {
  HEADINGS,
  opposite,
  type Heading,
  type Mesh,
  type MeshNode,
  type Track,
} from './Mesh';

/** A straight connection that might be added. */
export interface Gap {
  from: MeshNode;
  to: MeshNode;
  lengthM: number;
}

/** The end of a piste from which its skiers have no way on (`leaving`), or to which they have none (`arriving`). */
export interface LooseEnd {
  node: MeshNode;
  heading: Heading;
  slope: Slope;
}

/** The gap that leaves the node for the other, or arrives at it from the other. */
export function gapAt(
  mesh: Mesh,
  node: MeshNode,
  heading: Heading,
  other: MeshNode,
): Gap {
  const lengthM = gapM(mesh.scale, node.at, other.at);
  return heading === 'leaving'
    ? {from: node, to: other, lengthM}
    : {from: other, to: node, lengthM};
}

export function dropAcross({from, to}: Gap): number {
  return from.at[2] - to.at[2];
}

export function shortestFirst<T extends Gap>(gaps: T[]): T[] {
  return gaps.sort((a, b) => a.lengthM - b.lengthM);
}

/** An end that joins only harder pistes is loose too. */
export function looseEnds({slope, nodes}: Track): LooseEnd[] {
  const continues = (node: MeshNode, heading: Heading): boolean =>
    node[heading].some(
      ({kind, refId, difficulty}) =>
        kind === 'slope' &&
        refId !== slope.id &&
        !isHarder(difficulty ?? slope.difficulty, slope.difficulty),
    );
  return ends(nodes).flatMap(node =>
    HEADINGS.filter(
      heading =>
        isSkied(slope, node, opposite(heading)) && !continues(node, heading),
    ).map(heading => ({node, heading, slope})),
  );
}

/** Whether the piste leaves the node, or arrives at it. */
export function isSkied(
  slope: Slope,
  node: MeshNode,
  heading: Heading,
): boolean {
  return node[heading].some(
    step => step.kind === 'slope' && step.refId === slope.id,
  );
}
