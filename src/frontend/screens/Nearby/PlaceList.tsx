import {useIsFocused} from '@react-navigation/native';
import {useMemo, useRef, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {FlatList, StyleSheet, View} from 'react-native';
import {
  listNearby,
  orderRows,
  quickestRow,
} from '../../../shared/nearby/listNearby';
import {openOnArrival, staleAt} from '../../../shared/nearby/arrivalHours';
import type {ReadOpenState} from '../../../shared/nearby/openingHours';
import type {NearbyOrder, NearbyRow} from '../../../shared/nearby/types';
import type {Poi} from '../../../shared/resort/model';
import type {PoiCategory} from '../../../shared/resort/vocabulary';
import type {SkierSpot} from '../../../shared/routing/types';
import {useConditions, useStartingPoint} from '../../hooks/usePlanning';
import {useResort} from '../../hooks/useResort';
import {useHome} from '../../hooks/useSaved';
import {shadows, space} from '../../lib/theme';
import {optionsOf, type Draft} from '../../runtime/planning/draft';
import {PillButton} from '../../sharedComponents/PillButton';
import {SectionTitle} from '../../sharedComponents/SectionTitle';
import type {WayBack} from '../../wording/lastLiftWords';
import {ListNotes} from './ListNotes';
import {PlaceRow} from './PlaceRow';
import {useStillness} from './useStillness';

const m = defineMessages({
  update: {id: 'nearby.update', defaultMessage: 'Update list'},
  quickest: {id: 'nearby.quickestTag', defaultMessage: 'Quickest'},
  quickestNotClosed: {
    id: 'nearby.quickestNotClosed',
    defaultMessage: 'Quickest that is not closed',
  },
  byDistance: {id: 'nearby.byDistance', defaultMessage: 'Nearest first'},
});

interface Props {
  from: SkierSpot;
  category: PoiCategory | null;
  /** The places that match the search. */
  matches: ReadonlySet<Poi>;
  order: NearbyOrder;
  /** The route that places are ranked as stops on. */
  along: Draft | null;
  readHours: ReadOpenState;
  /** Something lies over the list. */
  isCovered: boolean;
  onOpen: (poi: Poi) => void;
  onRoute: (row: NearbyRow) => void;
  onChooseStart: () => void;
}

/** Follows the skier while it lies untouched at its top. Otherwise it holds still and offers to update. */
export function PlaceList({
  from,
  category,
  matches,
  order,
  along,
  readHours,
  isCovered,
  onOpen,
  onRoute,
  onChooseStart,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const pkg = useResort();
  const usualHome = useHome();
  const conditions = useConditions(along ? optionsOf(along) : undefined);
  const {here} = useStartingPoint();
  const to = along?.to === 'here' ? here : along?.to;
  const via = along?.stops;
  const list = useRef<FlatList<NearbyRow>>(null);
  const {isTouched, isScrolled, touchHandlers, onScroll} = useStillness();
  const isHeld = !useIsFocused() || isCovered || isTouched || isScrolled;

  const latest = useMemo(
    () => ({...conditions, from, along: to ? {to, via} : undefined}),
    [conditions, from, to, via],
  );
  const [request, setRequest] = useState(latest);
  if (!isHeld && request !== latest) setRequest(latest);

  const all = useMemo(() => {
    const only = category ?? undefined;
    return listNearby(pkg, {...request, home: usualHome, category: only});
  }, [pkg, request, usualHome, category]);
  const {rows, quickest, tag} = useMemo(() => {
    const found = all.filter(({poi}) => matches.has(poi));
    // The quickest place is no answer if its door is shut on arrival.
    const quickest = orderRows(found, 'quickest').find(
      ({poi, trip}) =>
        trip &&
        openOnArrival(readHours, pkg, poi, request.departAt, trip.arriveAt)
          ?.isOpen !== false,
    );
    const tag =
      quickest === quickestRow(found) ? m.quickest : m.quickestNotClosed;
    return {
      rows: orderRows(found, order),
      quickest: order === 'on_the_way' ? undefined : quickest,
      tag,
    };
  }, [all, matches, order, pkg, readHours, request.departAt]);
  const goodUntil = useMemo(
    () => staleAt(readHours, pkg, rows, request.departAt) ?? Infinity,
    [readHours, pkg, rows, request.departAt],
  );
  const isBehind =
    request.from !== from ||
    request.statusById !== conditions.statusById ||
    request.hoursById !== conditions.hoursById ||
    request.reportedClosedIds !== conditions.reportedClosedIds ||
    conditions.departAt >= goodUntil;
  const isCalledOut = order === 'nearest' && quickest !== rows[0];

  const wayBackOf = ({trip}: NearbyRow): WayBack | null =>
    trip?.wayHome ? {...trip.wayHome, homeName: usualHome?.name} : null;
  const reached = all.filter(({trip}) => trip);
  const isLate = ({trip}: NearbyRow) => trip?.wayHome?.state === 'late';
  const [nearest] = reached;
  const isSaidOnce =
    along !== null || (reached.length > 1 && reached.every(isLate));

  const rowFor = (row: NearbyRow, isQuickest: boolean): ReactElement => (
    <PlaceRow
      row={row}
      tag={isQuickest ? formatMessage(tag) : undefined}
      departAt={request.departAt}
      wayBack={isSaidOnce ? null : wayBackOf(row)}
      isStop={along !== null}
      onOpen={onOpen}
      onRoute={onRoute}
    />
  );

  return (
    <View {...touchHandlers} style={styles.fill}>
      <FlatList
        ref={list}
        testID="nearby.list"
        data={rows}
        keyExtractor={({poi}) => `${poi.category}:${poi.id}`}
        renderItem={({item}) => (
          <View testID="nearby.row">
            {rowFor(item, item === quickest && !isCalledOut)}
          </View>
        )}
        initialNumToRender={8}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        scrollEventThrottle={100}
        onScroll={onScroll}
        ListHeaderComponent={
          <>
            <ListNotes
              rows={all}
              category={category}
              request={request}
              lateAlready={
                nearest && isLate(nearest) ? wayBackOf(nearest) : null
              }
              onChooseStart={onChooseStart}
            />
            {quickest && isCalledOut && (
              <View testID="nearby.quickest">
                {rowFor(quickest, true)}
                <SectionTitle>{formatMessage(m.byDistance)}</SectionTitle>
              </View>
            )}
          </>
        }
        contentContainerStyle={styles.rows}
      />
      {isScrolled && isBehind && (
        <PillButton
          compact
          icon="refresh"
          label={formatMessage(m.update)}
          onPress={() => {
            setRequest(latest);
            list.current?.scrollToOffset({offset: 0, animated: false});
          }}
          style={styles.update}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  rows: {paddingBottom: 72},
  update: {
    position: 'absolute',
    bottom: space.m,
    alignSelf: 'center',
    boxShadow: shadows.floating,
  },
});
