import type {ReactElement} from 'react';
import {Page} from '../../sharedComponents/Page';

export function ProfileScreen(): ReactElement {
  return <Page title="Profile">{null}</Page>;
}
