import type {ReactElement} from 'react';
import {Page} from '../../sharedComponents/Page';

export function SosScreen(): ReactElement {
  return <Page title="Sos">{null}</Page>;
}
