import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Difficulty} from '../../../../shared/resort/vocabulary';
import {LABEL, labelWidth, lineHeightOf} from '../../../../shared/scene/labels';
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
  closed: '✕',
} satisfies Record<Difficulty | 'closed', string>;

interface Props extends Omit<Label, 'key'> {
  id: string;
  onTap: MarkerTap;
}

/**
 * Words on the map. A change of text, colour or drop needs a new key.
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
  drop = kind === 'name' ? -LABEL.lift : kind === 'caption' ? LABEL.drop : 0,
  feature,
  onTap,
}: Props): ReactElement {
  const isSign = kind === 'sign';
  const shown = isSign ? `${SHAPES[ink]} ${text}` : text;
  const rows = shown.split('\n').length;
  const isMain = kind === 'main_village';
  const lineHeight = lineHeightOf(kind);
  const size = {
    width: labelWidth(shown, kind) + 6,
    height: rows * lineHeight + Math.abs(drop),
  };
  return (
    <ViewMarker
      identifier={id}
      coordinate={toCoordinate({lat, lng})}
      anchor={{x: 0.5, y: (1 - Math.sign(drop)) / 2}}
      rotation={turnDeg}
      zIndex={MARKER_ORDER.label}
      style={size}
      stopPropagation
      onPress={() => onTap({lat, lng}, feature)}>
      <View
        aria-hidden
        collapsable={false}
        style={[size, styles.frame, {paddingTop: Math.max(0, drop)}]}>
        <Txt
          variant={isMain ? 'label' : 'tinyLabel'}
          centred
          maxFontSizeMultiplier={1}
          numberOfLines={rows}
          style={[
            styles.text,
            {lineHeight},
            isSign
              ? {
                  color: colours.onFill,
                  backgroundColor:
                    ink === 'closed' ? mapColours.stale : inks[ink],
                }
              : {color: isMain ? mapColours.village : textInk(ink)},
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
    paddingHorizontal: 4,
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: mapColours.plate,
  },
});
