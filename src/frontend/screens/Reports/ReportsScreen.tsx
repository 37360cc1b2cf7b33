import type {ReactElement} from 'react';
import {Page} from '../../sharedComponents/Page';

export function ReportsScreen(): ReactElement {
  return <Page title="Reports">{null}</Page>;
}
