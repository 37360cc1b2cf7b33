import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {createSearch} from '../../shared/scene/search';
import type {MapFeature} from '../../shared/scene/types';
import {featureKind} from '../lib/featureWords';
import {useResort} from './useResort';

/** The open resort's pistes, lifts and places that match a query, best first. It needs no network. */
export function useFeatureSearch(query: string): MapFeature[] {
  const intl = useIntl();
  const pkg = useResort();
  const search = useMemo(
    () => createSearch(pkg, feature => featureKind(intl, feature)),
    [pkg, intl],
  );
  return useMemo(() => search(query), [search, query]);
}
