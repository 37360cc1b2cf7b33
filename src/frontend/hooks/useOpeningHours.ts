import {useEffect, useState} from 'react';
import {
  loadOpeningHours,
  type ReadOpenState,
} from '../../shared/nearby/openingHours';

/** A list waits this long for the hours, so that its rows do not grow under a finger. */
const PATIENCE_MS = 600;

const NOT_KNOWN: ReadOpenState = () => null;

let loaded: ReadOpenState | null = null;

/** Null while the library loads. Should that be slow or fail, all hours read as not known. */
export function useOpeningHours(isNeeded: boolean): ReadOpenState | null {
  const [read, setRead] = useState(() => loaded);
  useEffect(() => {
    if (!isNeeded) return;
    const giveUp = (): void => setRead(() => loaded ?? NOT_KNOWN);
    const timer = setTimeout(giveUp, PATIENCE_MS);
    loadOpeningHours().then(fresh => setRead(() => (loaded ??= fresh)), giveUp);
    return () => clearTimeout(timer);
  }, [isNeeded]);
  return isNeeded ? read : NOT_KNOWN;
}
