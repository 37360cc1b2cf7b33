import type {ReactElement} from 'react';

export function ResumeBar(): ReactElement | null {
  return null;
}
