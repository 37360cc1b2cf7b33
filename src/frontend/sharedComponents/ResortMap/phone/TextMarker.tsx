import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Difficulty} from '../../../../shared/resort/vocabulary';
import {LABEL, labelWidth} from '../../../../shared/scene/labels';
import type {Label} from '../../../../shared/scene/symbolsInView';
import {inks, mapColours, textInk} from '../../../lib/mapTheme';
import {colours} from '../../../lib/theme';
import {Txt} from '../../Txt';
import {MARKER_ORDER, toCoordinate} from './google';
import type {MarkerTap} from './IconMarker';
import {ViewMarker} from './ViewMarker';

const SHAPES: Partial<Record<Label['ink'], string>> = {
  green: '●',
  blue: '■',
  red: '▲',
  black: '◆',
} satisfies Record<Difficulty, string>;

interface Props extends Omit<Label, 'key'> {
  id: string;
  /** How far under its point a caption starts. */
  drop?: number;
  onTap: MarkerTap;
}

/**
 * Words on the map. A change of text or colour needs a new key.
 * Its size is stated outright, since the New Architecture clips markers that it has to measure.
 */
export const TextMarker = memo(function TextMarker({
  id,
  kind,
  text,
  lat,
  lng,
  ink,
  turnDeg,
  drop = LABEL.drop,
  feature,
  onTap,
}: Props): ReactElement {
  const isSign = kind === 'sign';
  const shown = isSign ? `${SHAPES[ink]} ${text}` : text;
  const rows = shown.split('\n').length;
  const gap = {name: LABEL.lift, caption: drop, sign: 0}[kind];
  const size = {
    width: labelWidth(shown) + 6,
    height: rows * LABEL.height + gap,
  };
  return (
    <ViewMarker
      identifier={id}
      coordinate={toCoordinate({lat, lng})}
      anchor={{x: 0.5, y: {name: 1, caption: 0, sign: 0.5}[kind]}}
      rotation={turnDeg}
      zIndex={MARKER_ORDER.label}
      style={size}
      stopPropagation
      onPress={() => onTap({lat, lng}, feature)}>
      <View
        aria-hidden
        collapsable={false}
        style={[size, styles.frame, kind === 'caption' && {paddingTop: gap}]}>
        <Txt
          variant="tinyLabel"
          centred
          maxFontSizeMultiplier={1}
          numberOfLines={rows}
          style={[
            styles.text,
            isSign
              ? {color: colours.onFill, backgroundColor: inks[ink]}
              : {color: textInk(ink)},
          ]}>
          {shown}
        </Txt>
      </View>
    </ViewMarker>
  );
});

const styles = StyleSheet.create({
  frame: {alignItems: 'center'},
  text: {
    lineHeight: LABEL.height,
    paddingHorizontal: 4,
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: mapColours.plate,
  },
});
