import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'zustand';
import {shallow} from 'zustand/shallow';
import type {ResortPackage} from '../../../shared/resort/model';
import type {PoiCategory} from '../../../shared/resort/vocabulary';
import {buildScene} from '../../../shared/scene/buildScene';
import type {Scene} from '../../../shared/scene/types';
import {usualMaximum} from '../../runtime/core/preferences';
import {useRuntime} from '../../contexts/RuntimeContext';
import {formatMetres} from '../../wording/format';

interface Built {
  inputs: unknown[];
  scene: Scene;
}

/** The builder and guidance show the scene that the Map tab has already built. */
const latest = new WeakMap<ResortPackage, Built>();

/** The open resort under the present status and layers. A hidden map keeps the scene that it has. */
export function useScene(
  pkg: ResortPackage,
  onlyCategory: PoiCategory | null,
): Scene {
  const intl = useIntl();
  const isFocused = useIsFocused();
  const {map, preferences} = useRuntime();
  const statusById = useStore(map.statuses, state => state.statusById);
  const {fadesHarderSlopes, showsOffPiste, categories} = useStore(map.layers);
  const maximum = useStore(preferences.store, usualMaximum);
  const own = useRef<Built>(undefined);
  if (own.current && !isFocused) return own.current.scene;

  const fadeAbove = fadesHarderSlopes ? maximum : null;
  const choices = {
    statusById,
    onlyCategory,
    fadeAbove,
    showsOffPiste,
    categories,
  };
  const inputs = [pkg, intl, ...Object.values(choices)];
  own.current = [own.current, latest.get(pkg)].find(built =>
    shallow(built?.inputs, inputs),
  ) ?? {
    inputs,
    scene: buildScene(pkg, {
      ...choices,
      formatHeight: metres => formatMetres(intl, metres),
    }),
  };
  latest.set(pkg, own.current);
  return own.current.scene;
}
