import {useEffect} from 'react';
import {tiePlaces} from '../../shared/nearby/tiedPlaces';
import {useResort} from './useResort';

/** Leaves the map its first moments. */
const START_MS = 1000;
const PAUSE_MS = 20;

/** Does the slow part of the first nearby list while the skier looks at the map. */
export function useTiedPlaces(): void {
  const pkg = useResort();
  useEffect(() => {
    const steps = tiePlaces(pkg);
    let timer = setTimeout(function step() {
      if (!steps.next().done) timer = setTimeout(step, PAUSE_MS);
    }, START_MS);
    return () => clearTimeout(timer);
  }, [pkg]);
}
