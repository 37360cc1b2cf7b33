import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {FlatList, StyleSheet, View} from 'react-native';
import {bboxContains} from '../../../shared/geo/bbox';
import {distanceM} from '../../../shared/geo/measure';
import type {Spot} from '../../../shared/geo/types';
import {NameIndex} from '../../../shared/text/NameIndex';
import {useStartingPoint} from '../../hooks/usePlanning';
import {useResort} from '../../hooks/useResort';
import {formatDistance, formatMetres} from '../../wording/format';
import type {End} from '../../lib/routeEnd';
import {space} from '../../lib/theme';
import {Banner} from '../Banner';
import {EmptyState} from '../EmptyState';
import {Page} from '../Page';
import {MapPointPicker} from '../ResortMap/MapPointPicker';
import {Row} from '../Row';
import {SearchField} from '../SearchField';
import {SectionTitle} from '../SectionTitle';
import {endWords, type Choice} from './ends';
import {namedEnds, type NamedEnd} from './namedEnds';
import {OwnEnds, useOwnEnds} from './OwnEnds';

const m = defineMessages({
  search: {
    id: 'endChooser.search',
    defaultMessage: 'Search villages, places and lifts',
  },
  onMap: {id: 'endChooser.onMap', defaultMessage: 'Choose on the map'},
  confirm: {
    id: 'endChooser.confirm',
    defaultMessage:
      '{end, select, start {Start here} stop {Stop here} other {Route here}}',
  },
  places: {
    id: 'endChooser.places',
    defaultMessage: 'Villages, places and lifts',
  },
  away: {id: 'endChooser.away', defaultMessage: '{kind} · {distance} away'},
  height: {id: 'endChooser.height', defaultMessage: '{kind} · at {height}'},
  noMatch: {id: 'endChooser.noMatch', defaultMessage: 'Nothing matches'},
  noMatchText: {
    id: 'endChooser.noMatchText',
    defaultMessage: 'Try the name of a lift, or choose on the map.',
  },
});

interface Props extends Choice {
  /** Where that end is now, for the map to open on. */
  present?: Spot;
  offersHere?: boolean;
  /** Further rows, above the ski room. */
  children?: ReactNode;
  /** Says why the choice is needed. */
  note?: string;
  onPick: (end: End) => void;
  onCancel: () => void;
}

/** A whole page, in place of the screen that asks. */
export function EndChooser({
  end,
  isOnMap: startsOnMap = false,
  present,
  offersHere = true,
  children,
  note,
  onPick,
  onCancel,
}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const pkg = useResort();
  const {here} = useStartingPoint();
  const [isOnMap, setIsOnMap] = useState(startsOnMap);
  const [query, setQuery] = useState('');
  const {homes, friends} = useOwnEnds(query);
  // A friend moves, and a stop does not.
  const own = {homes, friends: end === 'stop' ? [] : friends};
  const {bbox, centre} = pkg.resort;
  // Kept from the opening, so that the rows stay in their order.
  const [near] = useState(here && bboxContains(bbox, here) ? here : null);
  const all = useMemo(
    () => namedEnds(intl, pkg, near ?? centre),
    [intl, pkg, near, centre],
  );
  const index = useMemo(() => new NameIndex(all, ({known}) => known), [all]);
  const {
    chooseStart: start,
    chooseStop: stop,
    chooseDestination: destination,
  } = endWords;
  const title = formatMessage({start, stop, destination}[end]);

  if (isOnMap) {
    return (
      <MapPointPicker
        title={title}
        confirmLabel={formatMessage(m.confirm, {end})}
        initial={present && bboxContains(bbox, present) ? present : undefined}
        onPick={onPick}
        onCancel={startsOnMap ? onCancel : () => setIsOnMap(false)}
      />
    );
  }

  const found = query.trim()
    ? index.bestFirst(query)
    : all.filter(({isOnlyForSearch}) => !isOnlyForSearch);
  const detailOf = ({kind, end: spot}: NamedEnd): string =>
    near
      ? formatMessage(m.away, {
          kind,
          distance: formatDistance(intl, distanceM(near, spot)),
        })
      : formatMessage(m.height, {
          kind,
          height: formatMetres(intl, spot.altitudeM ?? 0),
        });

  return (
    <Page title={title} layout="fixed" onBack={onCancel}>
      <View style={styles.search}>
        {note && <Banner tone="warning" text={note} />}
        <SearchField
          label={formatMessage(m.search)}
          value={query}
          onChange={setQuery}
        />
      </View>
      <FlatList
        tabIndex={0}
        data={found}
        keyExtractor={item => String(all.indexOf(item))}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={7}
        renderItem={({item}) => (
          <Row
            icon={item.icon}
            title={item.end.name ?? item.kind}
            detail={detailOf(item)}
            onPress={() => onPick(item.end)}
          />
        )}
        ListHeaderComponent={
          <>
            {!query && offersHere && here && (
              <Row
                icon="crosshairs-gps"
                title={formatMessage(endWords.here)}
                onPress={() => onPick('here')}
              />
            )}
            {(!query || found.length === 0) && (
              <Row
                icon="map-marker-outline"
                title={formatMessage(m.onMap)}
                onPress={() => setIsOnMap(true)}
              />
            )}
            {!query && children}
            <OwnEnds {...own} onPick={onPick} />
            {found.length > 0 && (
              <SectionTitle>{formatMessage(m.places)}</SectionTitle>
            )}
          </>
        }
        ListEmptyComponent={
          own.homes.length + own.friends.length > 0 ? null : (
            <EmptyState
              icon="magnify"
              title={formatMessage(m.noMatch)}
              text={formatMessage(m.noMatchText)}
            />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  search: {
    gap: space.s,
    paddingHorizontal: space.gutter,
    paddingVertical: space.s,
  },
});
