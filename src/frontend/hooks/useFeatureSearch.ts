import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {bboxContains} from '../../shared/geo/bbox';
import {ResortSearch, type Found} from '../../shared/search/ResortSearch';
import {useRuntime} from '../contexts/RuntimeContext';
import {featureKind} from '../wording/featureWords';
import {useResort} from './useResort';

/** The open resort's landmarks, pistes, lifts and places that match a query, best first. It needs no network. */
export function useFeatureSearch(query: string): Found[] {
  const intl = useIntl();
  const pkg = useResort();
  const search = useMemo(
    () => new ResortSearch(pkg, found => featureKind(intl, found)),
    [pkg, intl],
  );
  const {position} = useRuntime();
  // The position is read once for each query, so that rows do not move under a finger.
  return useMemo(() => {
    const {fix} = position.store.getState();
    return search.find(
      query,
      fix && bboxContains(pkg.resort.bbox, fix) ? fix : null,
    );
  }, [pkg, search, query, position]);
}
