import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {NearbyOrder} from '../../../shared/nearby/types';
import {common} from '../../wording/commonMessages';
import {colours, size, space} from '../../lib/theme';
import {GlyphButton} from '../../sharedComponents/GlyphButton';
import {SearchField} from '../../sharedComponents/SearchField';
import {Tappable} from '../../sharedComponents/Tappable';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  order: {id: 'nearby.order', defaultMessage: 'Order'},
  nearest: {id: 'nearby.nearest', defaultMessage: 'Nearest'},
  quickest: {id: 'nearby.quickest', defaultMessage: 'Quickest'},
  on_the_way: {id: 'nearby.onTheWay', defaultMessage: 'On the way'},
  search: {id: 'nearby.search', defaultMessage: 'Search by name'},
  map: {id: 'nearby.map', defaultMessage: 'Show these on the map'},
});

interface Props {
  orders: NearbyOrder[];
  order: NearbyOrder;
  onOrder: (order: NearbyOrder) => void;
  /** Null while the search is closed. */
  query: string | null;
  onQuery: (query: string | null) => void;
  onMap: () => void;
}

/** The order, with search and the map beside it. The search field takes its place when opened. */
export function ListBar({
  orders,
  order,
  onOrder,
  query,
  onQuery,
  onMap,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  if (query !== null) {
    return (
      <View style={styles.bar}>
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={formatMessage(m.search)}
            value={query}
            onChange={onQuery}
          />
        </View>
        <Tappable onPress={() => onQuery(null)} style={styles.cancel}>
          <Txt variant="label" tone="actionText" maxFontSizeMultiplier={1.3}>
            {formatMessage(common.cancel)}
          </Txt>
        </Tappable>
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <View
        role="radiogroup"
        aria-label={formatMessage(m.order)}
        style={styles.orders}>
        {orders.map(each => (
          <Tappable
            key={each}
            role="radio"
            aria-checked={each === order}
            onPress={() => onOrder(each)}
            style={[styles.order, each === order && styles.chosen]}>
            <Txt
              variant={orders.length > 2 ? 'smallLabel' : 'label'}
              tone={each === order ? 'actionText' : 'muted'}
              maxFontSizeMultiplier={1.3}
              centred>
              {formatMessage(m[each])}
            </Txt>
          </Tappable>
        ))}
      </View>
      <GlyphButton
        icon="magnify"
        label={formatMessage(m.search)}
        onPress={() => onQuery('')}
      />
      <GlyphButton
        icon="map-outline"
        label={formatMessage(m.map)}
        onPress={onMap}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.gloveTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
  search: {flex: 1},
  cancel: {justifyContent: 'center', paddingHorizontal: space.s},
  orders: {flex: 1, alignSelf: 'stretch', flexDirection: 'row'},
  order: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingTop: 3,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  chosen: {borderBottomColor: colours.action},
});
