import type {ReactElement} from 'react';

export function SosButton(): ReactElement | null {
  return null;
}
