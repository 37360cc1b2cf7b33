// hooks/ is how views read the runtime's stores, a file per subject;
// hooks/server/ has a react-query file per resource. A hook here returns data,
// never a view.
import {useStore} from 'zustand';
import type {ResortPackage} from '../../shared/resort/model';
import {useRuntime} from '../contexts/RuntimeContext';

/** The open resort, for the screens that exist only while there is one. */
export function useResort(): ResortPackage {
  const pkg = useStore(useRuntime().resorts.store, state => state.pkg);
  if (!pkg) throw new Error('No resort is open.');
  return pkg;
}
