// Builds one resort's package in stages: read, normalise, heights, graph.
// The same files always give the same package.

import type {ResortPackage} from '../shared/resort/model';
import {findCover} from './cover/findCover';
import {creditsFor} from './credits';
import {buildNetwork, type NetworkNote} from './graph/buildNetwork';
import {addHeights} from './heights/addHeights';
import {raiseSummits} from './heights/raiseSummits';
import {findLandmarks} from './landmarks/findLandmarks';
import {normalise} from './normalise/normalise';
import {applyLists} from './operator/liftLists';
import type {ResortFacts} from './operator/resortJson';
import {practiceArea} from './practice/practiceArea';
import {readSources} from './readSources';
import {fileInMemory, type SourceFile} from './read/sourceFiles';
import type {LeftOut} from './sourceModel';

/** What did not get into a package. It is kept beside it, for `check`. */
export interface ImportReport {
  /** Because of its tags. */
  leftOut: LeftOut[];
  /** Because of its geometry. */
  notes: NetworkNote[];
  /** Rows and files of the operator's that were not used, a sentence each. */
  warnings: string[];
}

export interface Built {
  pkg: ResortPackage;
  report: ImportReport;
}

/** Runs the stages: read, normalise, heights, graph, landmarks. The same files always give the same package. */
export function buildPackage(
  facts: ResortFacts,
  files: readonly SourceFile[],
): Built {
  const sources = readSources(files);
  const normalised = normalise(facts, sources);
  const {model, pois, terrain, leftOut} = addHeights(normalised, sources.tiles);
  const {slopes, lifts, edges, notes} = buildNetwork(model, terrain);
  const listed = applyLists({lifts, slopes}, sources);
  const {resort, skippedRows} = normalised;
  const {scenery} = normalised;
  const {landmarks, origins} = findLandmarks(scenery, {
    resort,
    slopes,
    lifts,
    terrain,
  });
  return {
    pkg: {
      resort,
      slopes,
      lifts: listed.lifts,
      pois,
      landmarks,
      listedNames: listed.listedNames,
      edges,
      terrain: raiseSummits({terrain, landmarks, slopes, lifts, pois}),
      cover: findCover(scenery, terrain.bbox),
      ...creditsFor(facts, sources, origins),
    },
    report: {
      leftOut: [...normalised.leftOut, ...leftOut],
      notes,
      warnings: [
        ...sources.unreadFiles.map(
          name =>
            `${name} was not read: it is not a map file, a .hgt tile, places.csv, hours.csv, names.csv or links.csv.`,
        ),
        ...skippedRows.map(
          ({origin, cause}) => `${origin} was skipped: ${cause}.`,
        ),
        ...sources.places.flatMap(({dropped}) => dropped),
        ...listed.warnings,
      ],
    },
  };
}

/** The invented area goes through the same stages as a real one, but brings its own mountain. */
export function buildPracticePackage(): Built {
  const {resort, files, statusById, ...own} = practiceArea();
  const {pkg, report} = buildPackage(
    resort,
    files.map(({name, text}) => fileInMemory(name, text)),
  );
  for (const line of [...pkg.slopes, ...pkg.lifts]) {
    line.status = statusById[line.id] ?? line.status;
  }
  return {pkg: {...pkg, ...own, resort}, report};
}
