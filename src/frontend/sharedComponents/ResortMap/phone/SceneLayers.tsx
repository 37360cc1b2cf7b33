import {Fragment, memo, useMemo, type ReactElement} from 'react';
import type {Camera} from '../../../../shared/scene/camera';
import {sceneInView} from '../../../../shared/scene/sceneInView';
import {shortened} from '../../../../shared/scene/labels';
import type {Scene} from '../../../../shared/scene/types';
import type {SurfaceProps} from '../types';
import {MARKER_ORDER} from './google';
import {IconMarker, type MarkerTap} from './IconMarker';
import {StrokeLines} from './StrokeLines';
import {TextMarker} from './TextMarker';

interface Props extends Pick<
  SurfaceProps,
  'overlay' | 'pins' | 'viewport' | 'onPinPress'
> {
  scene: Scene;
  camera: Camera;
  onTap: MarkerTap;
}

/** Everything but the skier. A new fix never reaches it. */
export const SceneLayers = memo(function SceneLayers({
  scene,
  overlay,
  pins,
  camera,
  viewport,
  onTap,
  onPinPress,
}: Props): ReactElement {
  const shown = useMemo(
    () => sceneInView([overlay, scene], pins, camera, viewport),
    [overlay, scene, pins, camera, viewport],
  );
  const zoom = Math.round(camera.zoom * 2) / 2;
  return (
    <>
      {shown.strokes.map(({stroke: {key, pen, ink}, line, isTrimmed}) => (
        <StrokeLines
          key={key}
          id={key}
          {...{line, pen, ink, isTrimmed, zoom}}
        />
      ))}
      {shown.icons.map(({key, ...icon}) => (
        <IconMarker
          key={key}
          id={key}
          {...icon}
          zIndex={icon.feature ? MARKER_ORDER.icon : MARKER_ORDER.arrow}
          onTap={onTap}
        />
      ))}
      {shown.labels.map(({key, ...label}) => (
        <TextMarker
          key={[key, label.text, label.ink, label.drop].join()}
          id={key}
          {...label}
          onTap={onTap}
        />
      ))}
      {shown.pins.map(({pin, isLabelled}) => {
        const {id, lat, lng, look, name, label} = pin;
        const place = {lat, lng, onTap: () => onPinPress(pin)};
        return (
          <Fragment key={id}>
            <IconMarker
              {...place}
              id={id}
              symbol={`pin_${look}`}
              name={name}
              zIndex={look === 'sos' ? MARKER_ORDER.sos : MARKER_ORDER.pin}
            />
            {isLabelled && label && (
              <TextMarker
                {...place}
                key={label}
                id={`label:${id}`}
                kind="caption"
                text={shortened(label)}
                ink="black"
                turnDeg={0}
                drop={2}
              />
            )}
          </Fragment>
        );
      })}
    </>
  );
});
