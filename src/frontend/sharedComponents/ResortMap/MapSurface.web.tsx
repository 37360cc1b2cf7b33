import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {canDraw} from './browser/canDraw';
import {SkierMarkers} from './browser/PageMarkers';
import {ReliefMap} from './browser/ReliefMap';
import {startWorkers} from './browser/startWorkers';
import {NoGraphics} from './NoGraphics';
import type {SurfaceProps} from './types';
import {useScene} from './useScene';
import {useSkier} from './useSkier';

export {SURFACE_TRAITS} from './browser/traits';

startWorkers('/map-worker.js');

function Skier(): ReactElement {
  return <SkierMarkers skier={useSkier()} />;
}

/** The browser app's host of the relief renderer. */
export function MapSurface({choices, ...props}: SurfaceProps): ReactElement {
  const scene = useScene(props.pkg, useIntl(), choices);
  if (!canDraw()) return <NoGraphics />;
  return (
    <ReliefMap {...props} scene={scene}>
      <Skier />
    </ReliefMap>
  );
}
