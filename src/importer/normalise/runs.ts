import {isHarder} from '../../shared/resort/levels';
import type {Difficulty} from '../../shared/resort/vocabulary';
import {valuesOf, type SourceFeature, type Tags} from '../read/mapData';
import {namesInTags, titleAndOthers} from '../read/nameTags';
import {isRing} from '../read/vertices';
import type {RawVertex, SourceRun} from '../sourceModel';
import {
  isPrivate,
  isYes,
  whyKeyIsPrefixed,
  whyOutOfUse,
} from '../select/availability';
import {findRoutes} from './circuits';
import type {LeaveOut} from '../select/draft';
import {isLift} from './lifts';
import type {MergedMap} from './mergeMaps';
import {digestLabeller, namesASkiRoute, wayLabels} from './names';

const USES = ['downhill', 'connection', 'snow_park'] as const;

const OTHER_USES = new Map([
  ['nordic', 'nordic trail'],
  ['skitour', 'touring trail'],
  ['sled', 'sledge trail'],
  ['hike', 'walking trail'],
]);

const GRADES = new Map<string, Difficulty>([
  ['novice', 'green'],
  ['easy', 'blue'],
  ['intermediate', 'red'],
  ['advanced', 'black'],
  ['expert', 'black'],
]);

const OFF_PISTE_GRADES = ['freeride', 'extreme'];

export interface DraftRun extends SourceRun<RawVertex> {
  isFromOpenSkiMap: boolean;
}

export function readRuns(map: MergedMap, leaveOut: LeaveOut): DraftRun[] {
  const routes = findRoutes(map.features);
  const isCircuit = (id: string) => routes.get(id)?.isCircuit ?? false;
  const digestNames = digestLabeller(routes, 'name');
  const digestRefs = digestLabeller(routes, 'ref');

  return map.features.flatMap(feature => {
    const {id, tags, digest, relationIds} = feature;
    const parentsAmong = (ids: string[]): Tags[] =>
      digest ? [] : ids.map(parent => map.routes.get(parent) ?? {});
    // A lift in a circuit is still a lift.
    const parents = isLift(feature) ? [] : parentsAmong(relationIds);
    const use = [tags, ...parents].map(useOf).find(Boolean);
    if (!use) {
      const reason = [tags, ...parents].map(whyNoPiste).find(Boolean);
      return reason ? leaveOut('run', feature, reason) : [];
    }

    // A circuit says nothing of the name or grade of each piste along it.
    const inherited = parentsAmong(
      relationIds.filter(parent => !isCircuit(parent)),
    ).filter(useOf);
    const reason = [tags, ...inherited].map(whyClosed).find(Boolean);
    if (reason) return leaveOut('run', feature, reason);
    if (feature.shape === 'point') {
      return leaveOut('run', feature, 'not drawn as a line');
    }

    const names = digest
      ? digestNames(feature)
      : wayLabels(tags, inherited, 'name');
    const refs = digest
      ? digestRefs(feature)
      : wayLabels(tags, inherited, 'ref');
    const pisteTag = pisteTagReader(tags, inherited);
    return feature.parts.map(geometry => ({
      id,
      ...titleAndOthers([
        ...names.filter(namesASkiRoute),
        ...names,
        ...[tags, ...inherited].flatMap(translationsIn),
      ]),
      ref: refs[0] ?? null,
      ...classify(pisteTag, names),
      use,
      shape: isArea(feature, geometry) ? 'area' : 'line',
      geometry,
      holes: feature.holes,
      isTaggedTwoWay: isTwoWay(tags, pisteTag),
      level: levelOf(feature),
      isOffGround: isYes(tags.tunnel) || isYes(tags.bridge),
      relationIds: [...new Set(relationIds)].sort(),
      isInCircuit: relationIds.some(isCircuit),
      isFromOpenSkiMap: digest !== undefined,
    }));
  });
}

/** `name` is read with more care, as it may be a circuit's. */
function translationsIn(tags: Tags): string[] {
  return namesInTags({...tags, name: undefined});
}

function useOf(tags: Tags): SourceRun['use'] | undefined {
  const types = valuesOf(tags['piste:type']);
  return USES.find(use => types.includes(use));
}

/** Null for something that never claimed to be a piste. */
function whyNoPiste(tags: Tags): string | null {
  const [type] = valuesOf(tags['piste:type']);
  if (!type) return whyKeyIsPrefixed(tags, 'piste:type');
  return OTHER_USES.get(type) ?? 'not for downhill skiing';
}

function whyClosed(tags: Tags): string | null {
  // A road that is closed to traffic is often a piste in winter.
  const isClosedRoad = tags.highway && tags.access === 'no';
  const access =
    tags['piste:access'] ?? tags.ski ?? (isClosedRoad ? 'yes' : tags.access);
  return isPrivate(access) ? 'private' : whyOutOfUse(tags, 'piste:status');
}

/** All the values of a tag: the way's own, or else those of its relations. */
type PisteTag = (key: string) => string[];

function pisteTagReader(tags: Tags, inherited: readonly Tags[]): PisteTag {
  // The grade of a nordic trail says nothing of the piste that shares its way.
  const isOwn = useOf(tags) !== undefined || !tags['piste:type'];
  return key =>
    isOwn && tags[key]
      ? valuesOf(tags[key])
      : inherited.flatMap(relation => valuesOf(relation[key]));
}

function classify(
  pisteTag: PisteTag,
  names: readonly string[],
): Pick<SourceRun, 'kind' | 'grade'> {
  const difficulties = pisteTag('piste:difficulty');
  if (
    difficulties.some(value => OFF_PISTE_GRADES.includes(value)) ||
    pisteTag('piste:grooming').includes('backcountry')
  ) {
    return {kind: 'off_piste', grade: 'black'};
  }
  if (names.some(namesASkiRoute)) return {kind: 'ski_route', grade: 'black'};
  const grade = difficulties
    .flatMap(value => GRADES.get(value) ?? [])
    .reduce<Difficulty | null>(
      (hardest, next) => (hardest && isHarder(hardest, next) ? hardest : next),
      null,
    );
  return {kind: 'piste', grade};
}

/** Nobody skis round a loop, so a closed way is an outline even without `area=yes`. */
function isArea(
  {shape, tags, digest}: SourceFeature,
  geometry: RawVertex[],
): boolean {
  if (digest) return shape === 'area';
  return tags.area !== 'no' && isRing(geometry);
}

function isTwoWay(tags: Tags, pisteTag: PisteTag): boolean {
  const plain = tags.highway ? undefined : tags.oneway;
  return (pisteTag('piste:oneway')[0] ?? plain) === 'no';
}

function levelOf({tags, digest}: SourceFeature): SourceRun['level'] {
  const layer = Number(tags.layer ?? 0);
  if (isYes(tags.tunnel) || layer < 0) return 'tunnel';
  if (isYes(tags.bridge) || layer > 0) return 'bridge';
  // A way known only through its relation came without its tags.
  return digest || Object.keys(tags).length === 0 ? 'unknown' : 'ground';
}
