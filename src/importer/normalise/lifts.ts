import {densified} from '../../shared/geo/rounding';
import {SpatialIndex} from '../../shared/geo/SpatialIndex';
import type {LiftType} from '../../shared/resort/vocabulary';
import type {SourceFeature, Tags} from '../read/mapData';
import {inOneLanguage, namesInTags} from '../read/nameTags';
import type {RawVertex, SourceLift, SourceStation} from '../sourceModel';
import {
  isPrivate,
  isYes,
  whyKeyIsPrefixed,
  whyOutOfUse,
} from '../select/availability';
import type {LeaveOut} from '../select/draft';
import {timesOfTag} from './liftHours';
import {splitJoined} from './names';

const TYPES = new Map<string, LiftType>([
  ['chair_lift', 'chair'],
  ['gondola', 'gondola'],
  ['mixed_lift', 'gondola'],
  ['cable_car', 'cable'],
  ['drag_lift', 'drag'],
  ['t-bar', 'drag'],
  ['j-bar', 'drag'],
  ['platter', 'drag'],
  ['rope_tow', 'drag'],
  ['magic_carpet', 'carpet'],
]);

const NOT_FOR_SKIERS = new Map([
  ['goods', 'goods lift'],
  ['zip_line', 'zip line'],
]);

const RACK_RAILWAYS = ['narrow_gauge', 'rail', 'light_rail'];
const RAILWAY_STOPS = ['station', 'halt', 'stop'];

/** A cable's station is a point of its line. A railway's often stands beside the track. */
const STATION_REACH_M = {cable: 0.5, railway: 25};

/** A ride outside these was written in another unit. */
const RIDE_S = {least: 10, most: 3600};

type StationIndex = SpatialIndex<SourceFeature>;

export function isLift({tags}: Pick<SourceFeature, 'tags'>): boolean {
  return (
    isOnRails(tags) ||
    (tags.aerialway !== undefined &&
      !['station', 'pylon', 'no'].includes(tags.aerialway))
  );
}

/** Rack railways count, except the valley lines that carry ordinary trains. */
function isOnRails({railway = '', aerialway, rack, usage}: Tags): boolean {
  if (railway === 'funicular' || aerialway === 'funicular') return true;
  return (
    RACK_RAILWAYS.includes(railway) &&
    isYes(rack) &&
    (usage === undefined || usage === 'tourism')
  );
}

export function readLifts(
  features: readonly SourceFeature[],
  leaveOut: LeaveOut,
): SourceLift<RawVertex>[] {
  const stops = (isStop: (tags: Tags) => boolean): StationIndex =>
    new SpatialIndex(
      features.filter(({shape, tags}) => shape === 'point' && isStop(tags)),
      ({parts}) => parts[0]!,
    );
  const stations = {
    cable: stops(tags => tags.aerialway === 'station'),
    railway: stops(tags => RAILWAY_STOPS.includes(tags.railway ?? '')),
  };

  return features.flatMap(feature => {
    const {id, tags, shape, parts, digest} = feature;
    if (!isLift(feature)) {
      const reason = shape === 'line' && whyKeyIsPrefixed(tags, 'aerialway');
      return reason ? leaveOut('lift', feature, reason) : [];
    }
    const isFunicular = isOnRails(tags);
    const type = isFunicular ? 'cable' : TYPES.get(tags.aerialway ?? '');
    const reason = whyNotRidden(tags);
    if (reason || !type) {
      return leaveOut('lift', feature, reason ?? 'unknown kind of lift');
    }
    if (shape !== 'line')
      return leaveOut('lift', feature, 'not drawn as a line');

    const kind = isFunicular ? 'railway' : 'cable';
    return parts.map(geometry => ({
      id,
      ...inOneLanguage(
        namesInTags(tags).flatMap(name => (digest ? splitJoined(name) : name)),
      ),
      ref: tags.ref ?? null,
      type,
      isFunicular,
      geometry,
      taggedDirection: directionOf(tags),
      stations:
        digest?.stations ??
        stationsAlong(
          isFunicular ? densified(geometry, STATION_REACH_M.railway) : geometry,
          stations[kind],
          STATION_REACH_M[kind],
        ),
      ...timesOfTag(tags.opening_hours),
      rideSeconds: secondsOf(tags['aerialway:duration'] ?? tags.duration),
    }));
  });
}

function whyNotRidden(tags: Tags): string | null {
  if (isPrivate(tags.access)) return 'private';
  if (isOnRails(tags) && /^(yard|spur)$/.test(tags.service ?? '')) {
    return 'depot track';
  }
  return (
    whyOutOfUse(tags, 'aerialway') ??
    NOT_FOR_SKIERS.get(tags.aerialway ?? '') ??
    null
  );
}

/** Minutes as `4`, `4.5` or `4 min`; `4:30` is minutes and seconds, unless it has hours or starts `00:`. */
function secondsOf(duration = ''): number | null {
  const parts = duration
    .replace(',', '.')
    .replace(/ ?min$/, '')
    .split(':')
    .map(Number);
  const isInMinutes =
    parts.length === 1 || (parts.length === 2 && duration.startsWith('00:'));
  const seconds =
    parts.reduce((sum, part) => sum * 60 + part) * (isInMinutes ? 60 : 1);
  return seconds >= RIDE_S.least && seconds <= RIDE_S.most
    ? Math.round(seconds)
    : null;
}

function directionOf({oneway}: Tags): SourceLift['taggedDirection'] {
  if (oneway === undefined) return null;
  return isYes(oneway) ? 'one_way' : 'two_way';
}

function stationsAlong(
  line: readonly RawVertex[],
  index: StationIndex,
  reachM: number,
): SourceStation<RawVertex>[] {
  const found = line.flatMap(at =>
    index.nearest(at, reachM).map(({item}) => item),
  );
  return [...new Set(found)].map(({tags, parts}) => {
    const access = whyOutOfUse(tags)
      ? 'no'
      : (tags['aerialway:winter:access'] ?? tags['aerialway:access']);
    const allows = (move: string) =>
      access === undefined ? null : [move, 'both', 'yes'].includes(access);
    return {
      name: tags.name ?? '',
      at: parts[0]![0]!,
      allowsEntry: allows('entry'),
      allowsExit: allows('exit'),
    };
  });
}
