import type {ResortPackage} from '../../shared/resort/model';
import type {SourceModel} from '../sourceModel';
import {addAreaJoins} from './areaJoins';
import {cutCableStretches} from './cableStretches';
import {addCheckedWalks} from './checkedWalks';
import {shareCrossings} from './crossings';
import {toEdges} from './edges';
import {Ground} from './Ground';
import {planLift} from './lifts';
import {addLongLinks} from './longLinks';
import {Mesh} from './Mesh';
import type {NetworkNote} from './notes';
import {layPistes, toSlope} from './pistes';
import {Plane} from './Plane';
import {joinRailways} from './railways';
import {addShortLinks} from './shortLinks';

export type {NetworkNote};

export interface Network extends Pick<
  ResortPackage,
  'slopes' | 'lifts' | 'edges'
> {
  notes: NetworkNote[];
}

/** Builds the slopes, lifts and routing graph of one resort. The same model always gives the same network. */
export function buildNetwork(model: SourceModel): Network {
  const {resortId} = model;
  const plane = new Plane(middleLatitude(model));
  const mesh = new Mesh(plane);

  const plans = joinRailways(model.lifts, plane).map(lift =>
    planLift(lift, resortId, plane),
  );
  const cut = cutCableStretches(model.runs, model.lifts, plane);
  const runs = shareCrossings(cut.runs, plane).map(run => ({
    run,
    slope: toSlope(run, resortId, plane),
  }));
  const pistes = runs.filter(({run}) => run.kind !== 'off_piste');
  const areas = pistes
    .filter(({run}) => run.shape === 'area')
    .map(({slope}) => slope);

  const tracks = layPistes(
    mesh,
    pistes.filter(({run}) => run.shape === 'line'),
  );
  for (const {lift, rides} of plans)
    rides.forEach(ride => mesh.addRide(lift.id, ride));

  const ground = new Ground(mesh, areas);
  const walkNotes = addCheckedWalks(mesh, ground, model.links);
  addShortLinks(mesh, ground, tracks);
  addAreaJoins(mesh, ground, tracks);
  addLongLinks(mesh, ground);

  // Slopes take on the junctions, so that their edges are slices of them.
  for (const {slope, nodes} of tracks) {
    slope.geometry = nodes
      .filter(node => node.isDrawn || node.isJunction)
      .map(node => node.at);
  }
  return {
    slopes: runs.map(({slope}) => slope),
    lifts: plans.map(({lift}) => lift),
    edges: toEdges(mesh, resortId),
    notes: [...cut.notes, ...walkNotes],
  };
}

function middleLatitude({runs, lifts}: SourceModel): number {
  const latitudes = [...runs, ...lifts]
    .map(({geometry}) => geometry[0]?.[1] ?? 0)
    .sort((a, b) => a - b);
  return latitudes[latitudes.length >> 1] ?? 0;
}
