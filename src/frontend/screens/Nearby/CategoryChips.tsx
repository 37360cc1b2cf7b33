import {useRef, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {placesOf} from '../../../shared/nearby/likelyPlaces';
import {CATEGORIES} from '../../../shared/resort/categories';
import type {Poi} from '../../../shared/resort/model';
import {
  POI_CATEGORIES,
  type PoiCategory,
} from '../../../shared/resort/vocabulary';
import {useResort} from '../../hooks/useResort';
import {space} from '../../lib/theme';
import {Chip} from '../../sharedComponents/Chip';
import {categoryCounts} from '../../wording/categoryWords';
import {categoryNames} from '../../wording/skiWords';

const m = defineMessages({
  category: {id: 'nearby.category', defaultMessage: 'Category'},
  all: {id: 'nearby.all', defaultMessage: 'All'},
});

/** How much of the chip before the chosen one stays in sight, to show that there is more. */
const PEEK = 72;

interface Props {
  places: Poi[];
  value: PoiCategory | null;
  onChange: (category: PoiCategory | null) => void;
}

export function CategoryChips({places, value, onChange}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const pkg = useResort();
  const strip = useRef<ScrollView>(null);
  const starts = useRef(new Map<PoiCategory | null, number>());
  const reveal = (category: PoiCategory | null, animated: boolean): void =>
    strip.current?.scrollTo({
      x: Math.max(0, (starts.current.get(category) ?? 0) - PEEK),
      animated,
    });

  function labelOf(category: PoiCategory | null): string {
    if (!category) return formatMessage(m.all);
    const count = places.filter(poi => poi.category === category).length;
    // Only mapped places are counted, and a nought would hide the likely ones.
    return count === 0 && placesOf(pkg, category).some(({likely}) => likely)
      ? formatMessage(categoryNames[category])
      : formatMessage(categoryCounts[category], {count});
  }

  return (
    <ScrollView
      ref={strip}
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}>
      <View
        role="radiogroup"
        aria-label={formatMessage(m.category)}
        style={styles.chips}>
        {[null, ...POI_CATEGORIES].map(category => (
          <View
            key={category}
            onLayout={({nativeEvent}) => {
              starts.current.set(category, nativeEvent.layout.x);
              if (category === value) reveal(category, false);
            }}>
            <Chip
              icon={category ? CATEGORIES[category].icon : undefined}
              label={labelOf(category)}
              selected={category === value}
              onPress={() => {
                onChange(category);
                reveal(category, true);
              }}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0},
  chips: {
    flexDirection: 'row',
    gap: space.s,
    paddingTop: space.s,
    paddingBottom: space.xs,
    paddingHorizontal: space.m,
  },
});
