import type {ReactElement} from 'react';
import {Page} from '../../sharedComponents/Page';

export function GuidanceScreen(): ReactElement {
  return <Page title="Guidance">{null}</Page>;
}
