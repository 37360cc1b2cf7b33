import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {
  About,
  DataCounts,
  MyData,
} from '../../../shared/contracts/privacy';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useUser} from '../useAccount';

export function useAbout(): About | undefined {
  const {services} = useRuntime();
  return useQuery({
    queryKey: ['about'],
    queryFn: () => services.api.call('about', {}),
  }).data;
}

// Neither of these outlives its screen: an old answer would misstate what is stored.

export function useServerData(): UseQueryResult<MyData> {
  const {account} = useRuntime();
  return useQuery({
    queryKey: ['myData'],
    queryFn: () => account.call('getMyData', {}),
    enabled: useUser() !== null,
    gcTime: 0,
  });
}

export function useDataCounts(): UseQueryResult<DataCounts> {
  const {account} = useRuntime();
  return useQuery({
    queryKey: ['dataCounts'],
    queryFn: () => account.call('countMyData', {}),
    enabled: useUser() !== null,
    gcTime: 0,
  });
}
