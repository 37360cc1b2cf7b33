import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {createSearch} from '../../shared/scene/search';
import type {MapFeature} from '../../shared/scene/types';
import {useRuntime} from '../contexts/RuntimeContext';
import {featureKind} from '../wording/featureWords';
import {useResort} from './useResort';

/** The open resort's pistes, lifts and places that match a query, best first. It needs no network. */
export function useFeatureSearch(query: string): MapFeature[] {
  const intl = useIntl();
  const pkg = useResort();
  const search = useMemo(
    () => createSearch(pkg, feature => featureKind(intl, feature)),
    [pkg, intl],
  );
  const {position} = useRuntime();
  // The position is read once for each query, so that rows do not move under a finger.
  return useMemo(
    () => search(query, position.store.getState().fix),
    [search, query, position],
  );
}
