import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CATEGORIES} from '../../../shared/resort/categories';
import type {Poi} from '../../../shared/resort/model';
import {colours} from '../../lib/theme';
import {Icon} from '../Icon';
import {MapSymbol} from './MapSymbol';

/** A mapped place has its symbol from the map. A likely one is a dashed outline, so that it never passes for one. */
export function PlaceMark({poi, size}: {poi: Poi; size: number}): ReactElement {
  if (!poi.likely)
    return <MapSymbol name={`poi_${poi.category}`} size={size} />;
  return (
    <View
      style={[
        styles.likely,
        {width: size, height: size, borderRadius: size / 2},
      ]}>
      <Icon
        name={CATEGORIES[poi.category].icon}
        size={size * 0.6}
        colour={colours.muted}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  likely: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colours.muted,
  },
});
