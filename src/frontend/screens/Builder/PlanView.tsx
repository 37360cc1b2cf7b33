import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Route} from '../../../shared/routing/types';
import type {Plan} from '../../runtime/planning/itineraries';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useConditions, useStartingPoint} from '../../hooks/usePlanning';
import {useResort} from '../../hooks/useResort';
import {useItineraries} from '../../hooks/useSaved';
import {useTrip} from '../../hooks/useTrip';
import {endTitle} from '../../wording/placeWords';
import {colours, space} from '../../lib/theme';
import {PositionNote} from '../../sharedComponents/gps/PositionNote';
import {Toggle} from '../../sharedComponents/Toggle';
import {BuilderDock} from './BuilderDock';
import {Cautions} from './Cautions';
import {easedBy, optionsOf, withEnds, withMaximum, type Draft} from './draft';
import {
  type Choice,
  endWords,
  type End,
} from '../../sharedComponents/routes/ends';
import {EndsHeader} from './EndsHeader';
import {isThere} from './isThere';
import {MaximumChoice} from './MaximumChoice';
import {NoRoute} from './NoRoute';
import {remedyFor, type Remedy} from './remedy';
import {RouteMap} from './RouteMap';
import {RoutePanel} from './RoutePanel';
import {RouteSteps} from './RouteSteps';
import {RouteSummary} from './RouteSummary';
import {SaveSheet} from './SaveSheet';
import {SeenNote} from './SeenNote';

const m = defineMessages({
  guide: {id: 'builder.guide', defaultMessage: 'Start guidance'},
  saveForLater: {id: 'builder.saveForLater', defaultMessage: 'Save for later'},
  avoidDrags: {id: 'builder.avoidDrags', defaultMessage: 'Avoid drag lifts'},
});

interface Props {
  draft: Draft;
  /** The draft's ends, with people at their latest positions. */
  ends: {from: End; to: End};
  onChange: (draft: Draft) => void;
  onChoose: (choice: Choice) => void;
}

/** The builder once it has a destination: the route or its refusal, over the map. */
export function PlanView({
  draft,
  ends,
  onChange,
  onChoose,
}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const navigation = useNavigation();
  const {top, bottom} = useSafeAreaInsets();
  const {guidance, preferences} = useRuntime();
  const pkg = useResort();
  const {here} = useStartingPoint();
  const options = optionsOf(draft);
  const conditions = useConditions(options);
  const saved = useItineraries().find(({id}) => id === draft.itineraryId);
  // Kept as it was, since the skier may move on while naming it.
  const [toSave, setToSave] = useState<Plan | null>(null);

  const from = ends.from === 'here' ? here : ends.from;
  const to = ends.to === 'here' ? here : ends.to;
  const planned = useTrip(from, to, conditions);
  const isNeedless = !!from && !!to && isThere(from, to, planned?.route);
  const trip = isNeedless ? null : planned;
  const route = trip?.route;
  const titleOf = (end: End): string =>
    end === 'here' ? formatMessage(endWords.here) : endTitle(intl, pkg, end);
  const destination = titleOf(ends.to);

  function guideAlong(route: Route): void {
    const end =
      ends.to === 'here' ? {kind: 'point' as const, ...route.end} : ends.to;
    guidance.start({
      route,
      to: end,
      options: {...options, isPlanningOnly: false},
    });
    navigation.navigate('Guidance');
  }

  function dock(): ReactElement | null {
    const onSave = (): void =>
      setToSave(from && to && route ? {from, to, route} : null);
    // Where someone was is theirs, and is not to be kept in another's account.
    const isOfPerson = [ends.from, ends.to].some(
      end => end !== 'here' && end.seenAt !== undefined,
    );
    if (route?.warnings.some(({type}) => type === 'outside_hours')) {
      if (isOfPerson) return null;
      const label = formatMessage(m.saveForLater);
      return (
        <BuilderDock
          main={{label, icon: 'bookmark-outline', onPress: onSave}}
        />
      );
    }
    if (route) {
      const label = formatMessage(m.guide);
      const isSaved = saved?.maxDifficulty === route.maxDifficulty;
      return (
        <BuilderDock
          main={{
            label,
            icon: 'navigation-variant',
            onPress: () => guideAlong(route),
          }}
          save={isOfPerson ? undefined : {isSaved, onPress: onSave}}
        />
      );
    }
    const {chooseStart, chooseDestination} = endWords;
    const remedy: Remedy = trip?.refusal
      ? remedyFor(intl, trip.refusal)
      : {
          label: formatMessage(from ? chooseDestination : chooseStart),
          choose: {end: from ? 'destination' : 'start'},
        };
    const onPress = (): void =>
      'ease' in remedy
        ? onChange(easedBy(draft, remedy.ease))
        : onChoose(remedy.choose);
    return <BuilderDock main={{label: remedy.label, onPress}} />;
  }

  return (
    <>
      <View style={[styles.screen, {paddingTop: top, paddingBottom: bottom}]}>
        <View style={styles.question}>
          <EndsHeader
            start={titleOf(ends.from)}
            destination={destination}
            onChoose={end => onChoose({end})}
            onSwap={() => onChange(withEnds(draft, ends.to, ends.from))}
            onBack={navigation.goBack}
          />
          <MaximumChoice
            value={conditions.maxDifficulty}
            onChange={maximum => onChange(withMaximum(draft, maximum))}
          />
        </View>
        <RoutePanel
          hasDetail={route !== undefined}
          under={coveredHeight => (
            <RouteMap {...{draft, from, to, trip, coveredHeight}} />
          )}
          head={panel => (
            <>
              {route ? (
                <RouteSummary route={route} panel={panel} />
              ) : (
                <NoRoute
                  refusal={trip?.refusal}
                  isNeedless={isNeedless}
                  ends={ends}
                  panel={panel}
                  maximum={conditions.maxDifficulty}
                />
              )}
              <SeenNote end={ends.from} />
              <SeenNote end={ends.to} />
              {route && (
                <Cautions
                  route={route}
                  noWayBack={trip.noWayBack}
                  saved={
                    ends.from === 'here' || ends.to === 'here'
                      ? undefined
                      : saved
                  }
                />
              )}
              {(route || isNeedless) && ends.from === 'here' && (
                <PositionNote />
              )}
            </>
          )}>
          <View style={styles.option}>
            <Toggle
              label={formatMessage(m.avoidDrags)}
              value={conditions.avoidDragLifts}
              onChange={avoidDragLifts => {
                preferences.change({avoidDragLifts});
                onChange(easedBy(draft, {avoidDragLifts: undefined}));
              }}
            />
          </View>
          {route && <RouteSteps route={route} destination={destination} />}
        </RoutePanel>
        {dock()}
      </View>
      {toSave && (
        <SaveSheet
          plan={toSave}
          saved={saved}
          destination={destination}
          onSaved={itineraryId => onChange({...draft, itineraryId})}
          onClose={() => setToSave(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colours.ground},
  question: {paddingBottom: space.s},
  option: {
    marginBottom: space.m,
    paddingHorizontal: space.l,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colours.divider,
  },
});
