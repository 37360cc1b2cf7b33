import type {ReactElement} from 'react';
import {Page} from '../../sharedComponents/Page';

export function SkiRoomScreen(): ReactElement {
  return <Page title="SkiRoom">{null}</Page>;
}
