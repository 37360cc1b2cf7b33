// Places by category, the nearest or quickest first, each with a route to it.
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {bboxContains} from '../../../shared/geo/bbox';
import {placesOf} from '../../../shared/nearby/likelyPlaces';
import type {NearbyOrder, NearbyRow} from '../../../shared/nearby/types';
import type {Poi} from '../../../shared/resort/model';
import {nameMatcher} from '../../../shared/text/NameIndex';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useGuidedDraft} from '../../hooks/useGuidedDraft';
import {useStartingPoint} from '../../hooks/usePlanning';
import {useResort} from '../../hooks/useResort';
import {endTitle, placeTitle, poiEnd} from '../../wording/placeWords';
import {refusalWords} from '../../wording/refusalWords';
import {colours, space} from '../../lib/theme';
import type {StackProps} from '../../Navigation/params';
import {hasRoomForStop, withEnds, withStop} from '../../runtime/planning/draft';
import {EmptyState} from '../../sharedComponents/EmptyState';
import {Page} from '../../sharedComponents/Page';
import {PillButton} from '../../sharedComponents/PillButton';
import {PositionNote} from '../../sharedComponents/gps/PositionNote';
import {Tappable} from '../../sharedComponents/Tappable';
import {Txt} from '../../sharedComponents/Txt';
import {EndChooser} from '../../sharedComponents/routes/EndChooser';
import {endWords, useNoPositionWords} from '../../sharedComponents/routes/ends';
import {CategoryChips} from './CategoryChips';
import {ListBar} from './ListBar';
import {nearestView} from './nearestView';
import {NoPlaces} from './NoPlaces';
import {PlaceList} from './PlaceList';
import {PlaceSheet} from '../../sharedComponents/places/PlaceSheet';
import {useOpeningHours} from '../../hooks/useOpeningHours';
import {resortName} from '../../wording/resortWords';

const m = defineMessages({
  title: {id: 'nearby.title', defaultMessage: 'Nearby'},
  from: {id: 'nearby.from', defaultMessage: 'From: {name}'},
  change: {id: 'nearby.change', defaultMessage: 'Change'},
});

export function NearbyScreen({
  navigation,
  route,
}: StackProps<'Nearby'>): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {map, planning} = useRuntime();
  const pkg = useResort();
  const {here, chosen} = useStartingPoint();
  const noPosition = useNoPositionWords();
  const {category} = useStore(map.focus);
  const readHours = useOpeningHours(pkg.pois.some(poi => poi.openingHours));
  const [wanted, setOrder] = useState<NearbyOrder>(
    route.params?.along ? 'on_the_way' : 'nearest',
  );
  const guided = useGuidedDraft();
  const openRoute = route.params?.along ?? guided;
  const orders: NearbyOrder[] = ['nearest', 'quickest'];
  if (openRoute && hasRoomForStop(openRoute)) orders.push('on_the_way');
  const order = orders.includes(wanted) ? wanted : 'nearest';
  const along = order === 'on_the_way' ? openRoute : null;
  const [query, setQuery] = useState<string | null>(null);
  const [opened, setOpened] = useState<Poi | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);

  const asked = route.params?.category;
  useEffect(() => asked && map.showOnly(asked), [map, asked]);

  const isMatch = useMemo(() => {
    const isName = query ? nameMatcher(query) : null;
    return (poi: Poi): boolean =>
      !isName || [placeTitle(intl, pkg, poi), ...poi.otherNames].some(isName);
  }, [intl, pkg, query]);
  const places = useMemo(() => pkg.pois.filter(isMatch), [pkg, isMatch]);
  const listed = useMemo(
    () => placesOf(pkg, category ?? undefined).filter(isMatch),
    [pkg, category, isMatch],
  );
  const matches = useMemo(() => new Set(listed), [listed]);

  const open = useCallback((poi: Poi) => {
    Keyboard.dismiss();
    setOpened(poi);
  }, []);
  const routeTo = useCallback(
    ({poi, trip}: NearbyRow) => {
      const to = poiEnd(intl, pkg, poi);
      if (!along) return navigation.navigate('Builder', {to});
      const draft = withStop(along, to, trip?.detour?.stopIndex);
      navigation.navigate('Builder', {draft}, {pop: true});
    },
    [navigation, intl, pkg, along],
  );
  const chooseStart = (): void => setIsChoosing(true);

  const start = along ? (along.from === 'here' ? null : along.from) : chosen;

  if (isChoosing) {
    return (
      <EndChooser
        end="start"
        present={start ?? here ?? undefined}
        onPick={picked => {
          if (along)
            navigation.setParams({along: withEnds(along, picked, along.to)});
          else planning.startingPoint.choose(picked);
          setIsChoosing(false);
        }}
        onCancel={() => setIsChoosing(false)}
      />
    );
  }

  const isInside = here && bboxContains(pkg.resort.bbox, here);
  const from = start ?? (isInside ? here : null);
  const drawn = listed.filter(({likely}) => !likely);
  const isEmpty = listed.length === 0;
  const outside = {reason: 'outside_area', end: 'start'} as const;

  return (
    <>
      <Page title={formatMessage(m.title)} layout="fixed">
        <CategoryChips
          places={places}
          value={category}
          onChange={map.showOnly}
        />
        <ListBar
          orders={orders}
          order={order}
          onOrder={setOrder}
          query={query}
          onQuery={setQuery}
          onMap={() =>
            navigation.popTo('Home', {
              screen: 'Map',
              params: isEmpty
                ? undefined
                : {frame: nearestView(drawn.length > 0 ? drawn : listed, from)},
            })
          }
        />
        {from && !isEmpty ? (
          readHours && (
            <PlaceList
              // Each new question gets a list of its own, from the top.
              key={[category, order, query].join()}
              from={from}
              category={category}
              matches={matches}
              order={order}
              along={along}
              readHours={readHours}
              isCovered={opened !== null}
              onOpen={open}
              onRoute={routeTo}
              onChooseStart={chooseStart}
            />
          )
        ) : (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
            {isEmpty ? (
              <NoPlaces category={category} />
            ) : (
              <EmptyState
                icon="crosshairs-question"
                {...(here
                  ? refusalWords(intl, outside, resortName(intl, pkg.resort))
                  : noPosition)}>
                <PillButton
                  label={formatMessage(endWords.chooseStart)}
                  onPress={chooseStart}
                />
              </EmptyState>
            )}
          </ScrollView>
        )}
        {chosen && !along ? (
          <Tappable onPress={chooseStart} style={styles.start}>
            <View style={styles.fill}>
              <Txt numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {formatMessage(m.from, {name: endTitle(intl, pkg, chosen)})}
              </Txt>
            </View>
            <Txt variant="label" tone="actionText" maxFontSizeMultiplier={1.3}>
              {formatMessage(m.change)}
            </Txt>
          </Tappable>
        ) : (
          from && !start && <PositionNote />
        )}
      </Page>
      {opened && (
        <PlaceSheet
          poi={opened}
          onClose={() => setOpened(null)}
          onShowOnMap={() =>
            navigation.popTo('Home', {
              screen: 'Map',
              params: {show: poiEnd(intl, pkg, opened)},
            })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  start: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.gutter,
    backgroundColor: colours.panel,
  },
});
