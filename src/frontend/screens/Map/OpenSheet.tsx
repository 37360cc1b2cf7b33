import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {lineBbox, paddedBbox} from '../../../shared/geo/bbox';
import {vertexSpot} from '../../../shared/geo/measure';
import type {LatLng} from '../../../shared/geo/types';
import type {ResortPackage} from '../../../shared/resort/model';
import {featureLine} from '../../../shared/scene/overlayScene';
import type {MapFeature} from '../../../shared/scene/types';
import {landmarkAt, type RouteEnd} from '../../lib/routeEnd';
import type {MapPin} from '../../sharedComponents/ResortMap/types';
import {PlaceSheet} from '../../sharedComponents/places/PlaceSheet';
import {NewPointSheet} from '../../sharedComponents/saved/NewPointSheet';
import {GpsSheet} from './sheets/GpsSheet';
import {HuddleSheet} from './sheets/HuddleSheet';
import {LayersSheet} from './sheets/LayersSheet';
import {LiftSheet} from './sheets/LiftSheet';
import {SlopeSheet} from './sheets/SlopeSheet';
import {SpotSheet} from './sheets/SpotSheet';

/** What the Map tab's one sheet is about. */
export type Topic =
  | MapFeature
  | {kind: 'spot' | 'new_point'; spot: RouteEnd}
  | {kind: 'pin'; id: string}
  | {kind: 'huddle'; ids: readonly string[]}
  | {kind: 'layers' | 'gps'};

export function featureOf(topic: Topic | null): MapFeature | null {
  return topic?.kind === 'slope' ||
    topic?.kind === 'lift' ||
    topic?.kind === 'poi'
    ? topic
    : null;
}

/** What another screen means by asking the map to show something. */
export function topicOf(
  pkg: ResortPackage,
  pins: readonly MapPin[],
  end: RouteEnd,
): Topic {
  const find = <Item extends {id: string}>(
    kind: RouteEnd['kind'],
    items: Item[],
  ): Item | undefined =>
    end.kind === kind ? items.find(({id}) => id === end.id) : undefined;
  const slope = find('slope', pkg.slopes);
  const lift = find('lift', pkg.lifts);
  const poi = find('poi', pkg.pois);
  if (slope) return {kind: 'slope', slope};
  if (lift) return {kind: 'lift', lift};
  if (poi) return {kind: 'poi', poi};
  const id = `${end.kind}:${end.id}`;
  return pins.some(pin => pin.id === id)
    ? {kind: 'pin', id}
    : {kind: 'spot', spot: end};
}

/** A village is seen whole, with the slopes that come down to it. */
const AROUND_LANDMARK_M = 450;

/** What the map must take in to show it. */
export function extentOf(
  pkg: ResortPackage,
  feature: MapFeature | null,
  end: RouteEnd,
): LatLng[] {
  if (feature) return featureLine(pkg, feature).map(vertexSpot);
  const landmark = landmarkAt(pkg, end);
  if (!landmark) return [end];
  const [west, south, east, north] = paddedBbox(
    lineBbox([landmark, end].map(({lng, lat}) => [lng, lat])),
    AROUND_LANDMARK_M,
  );
  return [
    {lat: south, lng: west},
    {lat: north, lng: east},
    {lat: south, lng: east},
    {lat: north, lng: west},
  ];
}

interface Props {
  topic: Topic;
  pins: readonly MapPin[];
  onChange: (topic: Topic | null) => void;
  onPretend: () => void;
  onWholeArea: () => void;
}

export function OpenSheet({
  topic,
  pins,
  onChange,
  onPretend,
  onWholeArea,
}: Props): ReactElement | null {
  const isFocused = useIsFocused();
  const close = (): void => onChange(null);
  // These two may hold typed text. The others would go on working out trips under another screen.
  if (topic.kind === 'new_point')
    return <NewPointSheet spot={topic.spot} onClose={close} />;
  if (topic.kind === 'pin')
    return pins.find(({id}) => id === topic.id)?.renderSheet?.(close) ?? null;
  if (!isFocused) return null;

  switch (topic.kind) {
    case 'slope':
      return <SlopeSheet feature={topic} onClose={close} />;
    case 'lift':
      return <LiftSheet feature={topic} onClose={close} />;
    case 'poi':
      return <PlaceSheet poi={topic.poi} onClose={close} />;
    case 'spot':
      return (
        <SpotSheet
          spot={topic.spot}
          onSave={() => onChange({kind: 'new_point', spot: topic.spot})}
          onClose={close}
        />
      );
    case 'huddle':
      return (
        <HuddleSheet
          members={pins.filter(({id}) => topic.ids.includes(id))}
          onChoose={({id}) => onChange({kind: 'pin', id})}
          onClose={close}
        />
      );
    case 'layers':
      return <LayersSheet onWholeArea={onWholeArea} onClose={close} />;
    case 'gps':
      return <GpsSheet onPretend={onPretend} onClose={close} />;
  }
}
