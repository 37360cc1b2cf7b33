// The itinerary builder: choose two ends, any stops and a hardest colour, see the
// route or why there is none, then start guidance or save it.
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {bboxContains} from '../../../shared/geo/bbox';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useStartingPoint} from '../../hooks/usePlanning';
import {useResort} from '../../hooks/useResort';
import {useItineraries} from '../../hooks/useSaved';
import {useSavedDraft} from '../../hooks/useSavedDraft';
import type {End} from '../../lib/routeEnd';
import type {StackParams, StackProps} from '../../Navigation/params';
import {
  newDraft,
  withEnds,
  withStop,
  type Draft,
} from '../../runtime/planning/draft';
import {EndChooser} from '../../sharedComponents/routes/EndChooser';
import type {Choice} from '../../sharedComponents/routes/ends';
import {Row} from '../../sharedComponents/Row';
import {PlanView} from './PlanView';
import {StopShortcuts} from './StopShortcuts';
import {useLatestEnd} from './useLatestEnd';

const m = defineMessages({
  friendLost: {
    id: 'builder.friendLost',
    defaultMessage: 'Your friend’s position is no longer known.',
  },
  saved: {id: 'endChooser.saved', defaultMessage: 'Saved itineraries'},
});

export function BuilderScreen({route}: StackProps<'Builder'>): ReactElement {
  // A new request, such as a friend's SOS, may arrive while the builder is open.
  const [shown, setShown] = useState({asked: route.params, count: 0});
  if (shown.asked !== route.params) {
    setShown({asked: route.params, count: shown.count + 1});
  }
  return <Builder key={shown.count} asked={shown.asked} />;
}

function Builder({asked}: {asked: StackParams['Builder']}): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {startingPoint} = useRuntime().planning;
  const pkg = useResort();
  const {here, chosen} = useStartingPoint();
  const savedDraft = useSavedDraft();
  const itineraries = useItineraries();

  const [draft, setDraft] = useState((): Draft => {
    const itinerary = itineraries.find(({id}) => id === asked?.itineraryId);
    if (itinerary) return savedDraft(itinerary);
    const from = asked?.from ?? chosen ?? 'here';
    return asked?.draft ?? newDraft(from, asked?.to ?? null);
  });
  const [wanted, setWanted] = useState<Choice | null>(null);
  const from = useLatestEnd(draft.from);
  const to = useLatestEnd(draft.to);

  if (from && to && !wanted) {
    return (
      <PlanView
        draft={draft}
        ends={{from, to}}
        onChange={setDraft}
        onChoose={setWanted}
      />
    );
  }

  const choice = wanted ?? {end: from ? 'destination' : 'start'};
  const isStart = choice.end === 'start';
  const isStop = choice.end === 'stop';
  const present = isStart ? from : (!isStop && to) || from;

  function change(next: Draft): void {
    setWanted(null);
    setDraft(next);
  }

  function pick(picked: End): void {
    if (isStop && picked !== 'here') return change(withStop(draft, picked));
    if (!isStart) return change(withEnds(draft, draft.from, picked));
    change(withEnds(draft, picked, draft.to));
    // With no position in the resort, the next route most likely starts there too.
    const isLost = !here || !bboxContains(pkg.resort.bbox, here);
    if (picked === 'here' || isLost) startingPoint.choose(picked);
  }

  return (
    <EndChooser
      key={choice.end}
      {...choice}
      present={(present === 'here' ? here : present) ?? undefined}
      offersHere={!isStop && (isStart ? to : from) !== 'here'}
      note={!wanted && draft.to ? formatMessage(m.friendLost) : undefined}
      onPick={pick}
      onCancel={wanted ? () => setWanted(null) : navigation.goBack}>
      {!draft.to && itineraries.length > 0 && (
        <Row
          icon="bookmark-outline"
          title={formatMessage(m.saved)}
          onPress={() => navigation.navigate('SavedItineraries')}
        />
      )}
      {isStop && from && to && (
        <StopShortcuts draft={draft} ends={{from, to}} onChange={change} />
      )}
    </EndChooser>
  );
}
