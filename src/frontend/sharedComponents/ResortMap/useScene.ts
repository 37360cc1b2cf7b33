import {useMemo} from 'react';
import type {IntlShape} from 'react-intl';
import {shallow} from 'zustand/shallow';
import type {ResortPackage} from '../../../shared/resort/model';
import {buildScene} from '../../../shared/scene/buildScene';
import type {Scene} from '../../../shared/scene/types';
import {formatMetres} from '../../wording/format';
import type {MapChoices} from './types';

/** The builder and guidance show the scene that the Map tab has already built. */
const latest = new WeakMap<ResortPackage, {inputs: unknown[]; scene: Scene}>();

/** For the renderers. In the relief build it runs in the web view, so it reads nothing of the app's. */
export function useScene(
  pkg: ResortPackage,
  intl: IntlShape,
  choices: MapChoices,
): Scene {
  return useMemo(() => {
    const inputs = [intl, ...Object.values(choices)];
    const built = latest.get(pkg);
    if (built && shallow(built.inputs, inputs)) return built.scene;
    const scene = buildScene(pkg, {
      ...choices,
      formatHeight: metres => formatMetres(intl, metres),
    });
    latest.set(pkg, {inputs, scene});
    return scene;
  }, [pkg, intl, choices]);
}
