import {memo, useMemo, type ReactElement} from 'react';
import {Polygon, Polyline} from 'react-native-maps';
import type {Line} from '../../../../shared/geo/types';
import type {Ink, Pen} from '../../../../shared/scene/types';
import {metresPerPoint} from '../../../../shared/scene/zooms';
import {
  AREA_OPACITY,
  inks,
  LINE_PENS,
  PENS,
  WIDTH_ZOOMS,
  type Pass,
} from '../../../lib/mapTheme';
import {dashUnit} from './dialect';

const AREA_ALPHA = Math.round(AREA_OPACITY * 255).toString(16);

function widthAt({widths}: Pass, zoom: number): number {
  const i = zoom < WIDTH_ZOOMS[1] ? 0 : 1;
  const share =
    (zoom - WIDTH_ZOOMS[i]) / (WIDTH_ZOOMS[i + 1]! - WIDTH_ZOOMS[i]);
  return (
    widths[i] + (widths[i + 1]! - widths[i]) * Math.max(0, Math.min(1, share))
  );
}

interface Props {
  id: string;
  line: Line;
  pen: Pen;
  ink: Ink;
  isTrimmed: boolean;
  /** In steps, so that a small zoom changes no line. */
  zoom: number;
}

/** One stroke as native lines. Taps go through them to the map. */
export const StrokeLines = memo(function StrokeLines({
  id,
  line,
  pen,
  ink,
  isTrimmed,
  zoom,
}: Props): ReactElement {
  const coordinates = useMemo(
    () => line.map(([longitude, latitude]) => ({latitude, longitude})),
    [line],
  );
  if (pen === 'area') {
    return (
      <Polygon
        testID={id}
        coordinates={coordinates}
        fillColor={inks[ink] + AREA_ALPHA}
        strokeColor="transparent"
        strokeWidth={0}
        tappable={false}
        zIndex={0}
      />
    );
  }

  const draw = (pass: Pass, level: number, testID?: string): ReactElement => {
    const width = widthAt(pass, zoom);
    const unit = width * dashUnit(metresPerPoint(zoom, line[0]![1]));
    return (
      <Polyline
        testID={testID}
        coordinates={coordinates}
        strokeColor={pass.colour ?? inks[ink]}
        strokeWidth={width}
        // With round caps Android draws dots in place of dashes.
        lineCap={pass.dash ? 'butt' : 'round'}
        lineDashPattern={pass.dash?.map(length => length * unit)}
        tappable={false}
        zIndex={2 * LINE_PENS.indexOf(pen) + level}
      />
    );
  };
  const {trim, body} = PENS[pen];
  return (
    <>
      {isTrimmed && trim && draw(trim, 1)}
      {draw(body, 2, id)}
    </>
  );
});
