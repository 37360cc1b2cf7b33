import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {SlopeOrLift} from '../../../shared/resort/model';
import {useConditions, useStartingPoint} from '../../hooks/usePlanning';
import {useResort} from '../../hooks/useResort';
import {useItineraries} from '../../hooks/useSaved';
import {useTrip} from '../../hooks/useTrip';
import type {End} from '../../lib/routeEnd';
import {colours, space} from '../../lib/theme';
import {
  choosing,
  optionsOf,
  reversed,
  type Draft,
} from '../../runtime/planning/draft';
import type {Plan} from '../../runtime/planning/itineraries';
import {PositionNote} from '../../sharedComponents/gps/PositionNote';
import {endWords, type Choice} from '../../sharedComponents/routes/ends';
import {endTitle} from '../../wording/placeWords';
import {Cautions} from './Cautions';
import {DepartureSheet} from './DepartureSheet';
import {EndsHeader} from './EndsHeader';
import {isThere} from './isThere';
import {MaximumChoice} from './MaximumChoice';
import {NoRoute} from './NoRoute';
import {PlanDock} from './PlanDock';
import {RouteChoices} from './RouteChoices';
import {RouteMap} from './RouteMap';
import {RoutePanel} from './RoutePanel';
import {RouteSteps} from './RouteSteps';
import {RouteSummary} from './RouteSummary';
import {SaveSheet} from './SaveSheet';
import {SeenNote} from './SeenNote';
import {StepSheet} from './StepSheet';
import {StopSheet} from './StopSheet';
import type {Planned} from './types';

type Opened =
  | {sheet: 'departure'}
  | {sheet: 'step'; way: SlopeOrLift}
  | {sheet: 'stop'; index: number}
  // The plan is kept as it was, since the skier may move on while naming it.
  | {sheet: 'save'; plan: Plan};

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
  const navigation = useNavigation();
  const {top, bottom} = useSafeAreaInsets();
  const pkg = useResort();
  const {here} = useStartingPoint();
  const conditions = useConditions(optionsOf(draft));
  const saved = useItineraries().find(({id}) => id === draft.itineraryId);
  const [opened, open] = useState<Opened | null>(null);
  const onClose = (): void => open(null);

  const from = ends.from === 'here' ? here : ends.from;
  const to = ends.to === 'here' ? here : ends.to;
  const found = useTrip(from, to, conditions, draft.stops);
  const isNeedless =
    !!from &&
    !!to &&
    draft.stops.length === 0 &&
    isThere(from, to, found?.route);
  const trip = isNeedless ? null : found;
  const route = trip?.route;
  const titleOf = (end: End): string =>
    end === 'here'
      ? intl.formatMessage(endWords.here)
      : endTitle(intl, pkg, end);
  const plan: Planned = {
    draft,
    ends,
    conditions,
    trip,
    saved,
    isForLater: conditions.departAt === draft.chosen.departAt,
    titleOf,
    onChange,
  };
  const openStep = (way: SlopeOrLift): void => open({sheet: 'step', way});
  const openStop = (index: number): void => open({sheet: 'stop', index});

  return (
    <>
      <View style={[styles.screen, {paddingTop: top, paddingBottom: bottom}]}>
        <View style={styles.question}>
          <EndsHeader
            start={titleOf(ends.from)}
            destination={titleOf(ends.to)}
            onChoose={end => onChoose({end})}
            onSwap={() => onChange(reversed(draft, ends.from, ends.to))}
            onBack={navigation.goBack}
          />
          <MaximumChoice
            value={conditions.maxDifficulty}
            onChange={maxDifficulty =>
              onChange(choosing(draft, {maxDifficulty}))
            }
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
                <RouteSummary {...{plan, route, panel}} onLift={openStep} />
              ) : (
                <NoRoute {...{plan, isNeedless, panel}} />
              )}
              <SeenNote end={ends.from} />
              <SeenNote end={ends.to} />
              {trip?.route && <Cautions plan={plan} trip={trip} />}
              {(route || isNeedless) && ends.from === 'here' && (
                <PositionNote />
              )}
            </>
          )}>
          <RouteChoices
            plan={plan}
            onAddStop={() => onChoose({end: 'stop'})}
            onDeparture={() => open({sheet: 'departure'})}
            onStop={openStop}
          />
          {route && (
            <RouteSteps
              {...{plan, route}}
              onStep={openStep}
              onStop={openStop}
            />
          )}
        </RoutePanel>
        <PlanDock
          plan={plan}
          hasStart={from !== null}
          onChoose={onChoose}
          onSave={toSave => open({sheet: 'save', plan: toSave})}
        />
      </View>
      {opened?.sheet === 'departure' && <DepartureSheet {...{plan, onClose}} />}
      {opened?.sheet === 'step' && (
        <StepSheet {...{plan, onClose}} way={opened.way} />
      )}
      {opened?.sheet === 'stop' && (
        <StopSheet {...{plan, onClose}} index={opened.index} />
      )}
      {opened?.sheet === 'save' && (
        <SaveSheet
          plan={opened.plan}
          saved={saved}
          onSaved={itineraryId => onChange({...draft, itineraryId})}
          onClose={onClose}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colours.ground},
  question: {paddingBottom: space.s},
});
