import type {ReactElement} from 'react';
import {Page} from '../../sharedComponents/Page';

export function FriendsScreen(): ReactElement {
  return <Page title="Friends">{null}</Page>;
}
