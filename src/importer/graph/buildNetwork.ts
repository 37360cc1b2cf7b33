// Joins pistes and lifts into the directed graph that routes follow. docs/network.md has the rules.

import {scaleAt} from '../../shared/geo/lines';
import {joinPistes} from '../../shared/resort/joinPistes';
import type {ResortPackage, Terrain} from '../../shared/resort/model';
import type {SourceModel} from '../sourceModel';
import {addAreaJoins} from './areaJoins';
import {cutCableStretches} from './cableStretches';
import {addCheckedWalks} from './checkedWalks';
import {shareCrossings} from './crossings';
import {toEdges} from './edges';
import {Ground, isRouted} from './Ground';
import {addLevelLinks} from './levelLinks';
import {joinLiftPieces} from './liftPieces';
import {planLift} from './lifts';
import {addLongLinks} from './longLinks';
import {Mesh} from './Mesh';
import type {NetworkNote} from './notes';
import {layPistes, ringAsArea, toSlope} from './pistes';
import {addShortLinks} from './shortLinks';
import {addTowWalks} from './towWalks';
import {addTransfers} from './transfers';

export type {NetworkNote};

export interface Network extends Pick<
  ResortPackage,
  'slopes' | 'lifts' | 'edges'
> {
  notes: NetworkNote[];
}

/** Builds the slopes, lifts and routing graph of one resort. The same model always gives the same network. */
export function buildNetwork(model: SourceModel, terrain?: Terrain): Network {
  const {resortId} = model;
  const scale = scaleAt(middleLatitude(model));
  const mesh = new Mesh(scale);

  const plans = joinLiftPieces(model.lifts, scale).map(lift =>
    planLift(lift, resortId, scale),
  );
  const lifts = plans.map(({lift}) => lift);
  const cut = cutCableStretches(model.runs, model.lifts, scale);
  const sourceRuns = shareCrossings(cut.runs.map(ringAsArea), scale);
  const slopes = joinPistes(
    sourceRuns.map(run => toSlope(run, resortId, scale)),
  );
  const runs = sourceRuns.map((run, i) => ({run, slope: slopes[i]!}));

  const tracks = layPistes(
    mesh,
    runs.filter(({run}) => isRouted(run)),
  );
  for (const {lift, rides} of plans)
    rides.forEach(ride => mesh.addRide(lift.id, ride));

  const ground = new Ground(mesh, runs);
  const firstChecked = mesh.steps.length;
  const walkNotes = addCheckedWalks(mesh, ground, model.links);
  const firstUnchecked = mesh.steps.length;
  const checked = mesh.steps.slice(firstChecked);
  addShortLinks(mesh, ground, tracks);
  addTowWalks(mesh, ground, lifts);
  addAreaJoins(mesh, ground, tracks);
  addLongLinks(mesh, ground);
  // A checked walk that is one-way is meant to be.
  addTransfers(mesh, ground, new Set(mesh.steps.slice(firstUnchecked)));
  addLevelLinks(mesh, ground, checked, terrain);

  // Slopes take on the junctions, so that their edges are slices of them.
  for (const {slope, nodes} of tracks) {
    slope.geometry = nodes
      .filter(node => node.isDrawn || node.isJunction)
      .map(node => node.at);
  }
  return {
    slopes,
    lifts,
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
