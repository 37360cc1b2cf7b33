// Gives every vertex and place a height, and the resort its terrain, from tiles or 3D coordinates.

import {paddedBbox} from '../../shared/geo/bbox';
import {densified} from '../../shared/geo/rounding';
import type {Vertex} from '../../shared/geo/types';
import type {Poi, Terrain} from '../../shared/resort/model';
import type {PoiCategory} from '../../shared/resort/vocabulary';
import {isLift} from '../normalise/lifts';
import type {Normalised} from '../normalise/normalise';
import type {SourceFeature} from '../read/mapData';
import {SourceError} from '../read/sourceError';
import {tileNameAt, type TileSampler} from '../read/srtm';
import type {
  Drawn,
  LeftOut,
  RawVertex,
  SourceModel,
  SourcePlace,
} from '../sourceModel';
import {modelGround, type Ground} from './ground';
import {withEvenTunnels} from './tunnels';

/** The map is tilted, so it looks well past the last piste. */
const TERRAIN_MARGIN_M = 1500;

/** Close enough to show a rise or a steep pitch between two far vertices. */
const PISTE_STEP_M = 30;

/** An `ele` tag further than this from the ground is a slip, or in feet. */
const MAX_TAG_ERROR_M = 150;

/** Many of these together stand on a valley's floor, which the slopes around would otherwise carry on through. */
const IN_VILLAGES: readonly PoiCategory[] = ['hotel', 'restaurant', 'parking'];

export interface WithHeights {
  model: SourceModel;
  pois: Poi[];
  terrain: Terrain;
  leftOut: LeftOut[];
}

/** Gives every vertex and place a height: its own where it has one, else the ground's. */
export function addHeights(
  {resort, model, places, features}: Normalised,
  tiles: ReadonlyMap<string, TileSampler>,
): WithHeights {
  const ground = modelGround(
    paddedBbox(resort.bbox, TERRAIN_MARGIN_M),
    features.flatMap(knownHeights),
    tiles,
    places.filter(place => IN_VILLAGES.includes(place.category)),
  );
  const raise = (at: RawVertex): Vertex =>
    hasHeight(at)
      ? at
      : [at[0], at[1], Math.round(10 * ground.heightAt(at)) / 10];

  const leftOut: LeftOut[] = [];
  const isMeasured =
    (what: LeftOut['what']) =>
    ({id, name, geometry}: Drawn) => {
      const gap = geometry.find(at => !hasHeight(at) && !ground.isMeasured(at));
      if (!gap) return true;
      const tile = tileNameAt(gap[0], gap[1]);
      if (tiles.size > 0 && !tiles.has(tile)) {
        throw new SourceError(
          `the terrain tile ${tile}.hgt is missing. Add it, or run "download".`,
        );
      }
      leftOut.push({
        what,
        id,
        name,
        reason: 'no heights of its own or from a tile',
      });
      return false;
    };

  const runs = model.runs.filter(isMeasured('run')).map(run => {
    const isSampled = run.shape === 'line' && !run.geometry.every(hasHeight);
    const line = isSampled
      ? densified(run.geometry, PISTE_STEP_M)
      : run.geometry;
    return {...run, geometry: line.map(raise)};
  });
  const lifts = model.lifts.filter(isMeasured('lift')).map(lift => ({
    ...lift,
    geometry: lift.geometry.map(raise),
    stations: lift.stations.map(stop => ({...stop, at: raise(stop.at)})),
  }));
  if (runs.length === 0 || lifts.length === 0) {
    throw new SourceError(
      `the ${runs.length === 0 ? 'pistes' : 'lifts'} have no heights. Add the terrain tile ${tileNameAt(resort.centre.lng, resort.centre.lat)}.hgt, or run "download".`,
    );
  }
  const links = model.links.map(link => ({
    ...link,
    geometry: link.geometry.map(raise),
  }));
  return {
    model: {resortId: resort.id, runs: withEvenTunnels(runs), lifts, links},
    pois: places.map(place => toPoi(place, resort.id, ground)),
    terrain: ground.terrain,
    leftOut,
  };
}

function hasHeight(at: RawVertex): at is Vertex {
  return at[2] !== undefined;
}

/** A piste lies on the ground between its vertices too. A cable does not. */
function knownHeights(feature: SourceFeature): Vertex[] {
  return feature.parts
    .filter(line => line.some(hasHeight))
    .flatMap(line => (isLift(feature) ? line : densified(line, PISTE_STEP_M)))
    .filter(hasHeight);
}

function toPoi(place: SourcePlace, resortId: string, ground: Ground): Poi {
  const at: RawVertex = [place.lng, place.lat];
  const onGround = ground.heightAt(at);
  const given = place.altitudeM ?? onGround;
  const isSlip =
    Math.abs(given - onGround) > MAX_TAG_ERROR_M && ground.isMeasured(at);
  return {
    ...place,
    resortId,
    altitudeM: Math.round(isSlip ? onGround : given),
  };
}
