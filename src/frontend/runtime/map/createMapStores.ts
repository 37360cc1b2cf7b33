// What the map remembers: its layers, its last view, and the official status of
// pistes and lifts.
import * as v from 'valibot';
import {createStore, type StoreApi} from 'zustand';
import {
  POI_CATEGORIES,
  type PoiCategory,
} from '../../../shared/resort/vocabulary';
import type {Account} from '../account/createAccount';
import type {Core} from '../core/createCore';
import {createStatuses, type Statuses} from './statuses';

const LayersSchema = v.object({
  isTilted: v.boolean(),
  fadesHarderSlopes: v.boolean(),
  showsOffPiste: v.boolean(),
  showsReports: v.boolean(),
  categories: v.array(v.picklist(POI_CATEGORIES)),
});
export type Layers = v.InferOutput<typeof LayersSchema>;

const LastViewSchema = v.object({
  view: v.nullable(
    v.object({
      resortId: v.string(),
      camera: v.object({
        lat: v.number(),
        lng: v.number(),
        zoom: v.number(),
        bearingDeg: v.number(),
        pitchDeg: v.number(),
      }),
      isFollowing: v.boolean(),
      at: v.number(),
    }),
  ),
});

export interface MapStores {
  statuses: StoreApi<Statuses>;
  layers: StoreApi<Layers>;
  /** Where the Map tab last looked. */
  lastView: StoreApi<v.InferOutput<typeof LastViewSchema>>;
  /** The one category that the map shows for now, whatever the layers say. */
  focus: StoreApi<{category: PoiCategory | null}>;
  showOnly(category: PoiCategory | null): void;
}

export function createMapStores(needs: Core & {account: Account}): MapStores {
  const {stores, resorts, position, account} = needs;
  const focus = createStore<{category: PoiCategory | null}>(() => ({
    category: null,
  }));
  const showOnly = (category: PoiCategory | null): void =>
    focus.setState({category});
  resorts.store.subscribe(({pkg}, before) => {
    if (!before.pkg || pkg?.resort.id === before.pkg.resort.id) return;
    showOnly(null);
    position.pretend(null);
  });
  account.onSignOut(reason => reason !== 'lapsed' && showOnly(null));

  return {
    statuses: createStatuses(needs, account),
    layers: stores.open<Layers>({
      key: 'mapLayers',
      version: 1,
      schema: LayersSchema,
      initial: {
        isTilted: true,
        fadesHarderSlopes: false,
        showsOffPiste: true,
        showsReports: true,
        categories: [...POI_CATEGORIES],
      },
    }),
    lastView: stores.open({
      key: 'mapView',
      version: 1,
      schema: LastViewSchema,
      initial: {view: null},
    }),
    focus,
    showOnly,
  };
}
