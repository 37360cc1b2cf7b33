import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'zustand';
import type {ResortPackage} from '../../../shared/resort/model';
import {buildScene, type SceneChoices} from '../../../shared/scene/buildScene';
import type {Scene} from '../../../shared/scene/types';
import {shallow} from 'zustand/shallow';
import {usualMaximum} from '../../contexts/core/preferences';
import {useRuntime} from '../../contexts/RuntimeContext';
import {formatMetres} from '../../lib/format';

/** The builder and guidance show the scene that the Map tab has already built. */
const latest = new WeakMap<ResortPackage, {inputs: unknown[]; scene: Scene}>();

/** The open resort under the present status and layers. */
export function useScene(pkg: ResortPackage, isAwake: boolean): Scene {
  const intl = useIntl();
  const {map, preferences} = useRuntime();
  const statusById = useStore(map.statuses, state => state.statusById);
  const onlyCategory = useStore(map.focus, state => state.category);
  const {fadesHarderSlopes, showsOffPiste, categories} = useStore(map.layers);
  const maximum = useStore(preferences.store, usualMaximum);
  const fadeAbove = fadesHarderSlopes ? maximum : null;

  return useMemo(() => {
    const choices = {
      statusById,
      onlyCategory,
      fadeAbove,
      showsOffPiste,
      categories,
    };
    const inputs = [intl, ...Object.values(choices)];
    const known = latest.get(pkg);
    if (known && (!isAwake || shallow(known.inputs, inputs)))
      return known.scene;
    const formatHeight: SceneChoices['formatHeight'] = metres =>
      formatMetres(intl, metres);
    const scene = buildScene(pkg, {...choices, formatHeight});
    latest.set(pkg, {inputs, scene});
    return scene;
  }, [
    pkg,
    intl,
    isAwake,
    statusById,
    onlyCategory,
    fadeAbove,
    showsOffPiste,
    categories,
  ]);
}
