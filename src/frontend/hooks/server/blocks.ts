import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {Person} from '../../../shared/contracts/friends';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useUser} from '../useAccount';

const KEY = ['blocks'];

/** Not kept beyond its screen, so that it holds no name of someone who has deleted their account. */
export function useBlockedPeople(): UseQueryResult<Person[]> {
  const {account, queryClient} = useRuntime();
  useEffect(() => {
    const refetch = (): void =>
      void queryClient.invalidateQueries({queryKey: KEY});
    const endings = [
      account.realtime.onConnect(refetch),
      account.outbox.onOutcome('block', refetch),
      account.outbox.onOutcome('unblock', (_, {input}) => {
        queryClient.setQueryData<Person[]>(KEY, people =>
          people?.filter(({userId}) => userId !== input.params.userId),
        );
        refetch();
      }),
    ];
    return () => endings.forEach(end => end());
  }, [account, queryClient]);

  return useQuery({
    queryKey: KEY,
    queryFn: () => account.call('listBlocks', {}),
    enabled: useUser() !== null,
    gcTime: 0,
  });
}
