import {useQuery} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {useStore} from 'zustand';
import type {Resort} from '../../../shared/contracts/resorts';
import {CATALOGUE} from '../../../shared/resort/catalogue';
import {useRuntime} from '../../contexts/RuntimeContext';

interface ResortList {
  resorts: Resort[];
  /** `known` once the server has said which areas it has packages for. */
  state: 'loading' | 'offline' | 'known';
  refresh: () => Promise<Resort[] | undefined>;
}

/** The fixed list, completed by what is on the phone and what the server offers. */
export function useResortList(refreshEveryMs?: number): ResortList {
  const {services, resorts: library} = useRuntime();
  const downloaded = useStore(library.library, state => state.downloaded);
  const {data, isError, refetch} = useQuery({
    queryKey: ['resorts'],
    queryFn: () => services.api.call('listResorts', {}),
    refetchInterval: refreshEveryMs,
  });
  const refresh = useCallback(async () => (await refetch()).data, [refetch]);

  const resorts = useMemo(() => {
    const listed = CATALOGUE.map(info => ({
      ...info,
      packageVersion: 0,
      package: null,
    }));
    const all = [...listed, ...Object.values(downloaded), ...(data ?? [])];
    return [...new Map(all.map(resort => [resort.id, resort])).values()];
  }, [data, downloaded]);

  return {
    resorts,
    state: isError ? 'offline' : data ? 'known' : 'loading',
    refresh,
  };
}
