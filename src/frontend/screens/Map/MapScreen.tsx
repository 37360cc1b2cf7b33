import type {ReactElement} from 'react';
import {Page} from '../../sharedComponents/Page';

export function MapScreen(): ReactElement {
  return <Page title="Map">{null}</Page>;
}
