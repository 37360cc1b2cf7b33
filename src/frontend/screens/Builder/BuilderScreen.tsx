// The itinerary builder: choose two ends and a hardest colour, see the route or
// why there is none, then start guidance or save it.
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {bboxContains} from '../../../shared/geo/bbox';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useStartingPoint} from '../../hooks/usePlanning';
import {useResort} from '../../hooks/useResort';
import {useItineraries} from '../../hooks/useSaved';
import type {StackParams, StackProps} from '../../Navigation/params';
import {withEnds, type Draft} from './draft';
import {EndChooser} from '../../sharedComponents/routes/EndChooser';
import type {Choice, End} from '../../sharedComponents/routes/ends';
import {PlanView} from './PlanView';
import {useEndsOf} from '../../hooks/useEndsOf';
import {useLatestEnd} from './useLatestEnd';

const m = defineMessages({
  friendLost: {
    id: 'builder.friendLost',
    defaultMessage: 'Your friend’s position is no longer known.',
  },
});

export function BuilderScreen({route}: StackProps<'Builder'>): ReactElement {
  // A new request, such as a friend's SOS, may arrive while the builder is open.
  return <Builder key={JSON.stringify(route.params)} asked={route.params} />;
}

function Builder({asked}: {asked: StackParams['Builder']}): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {startingPoint} = useRuntime().planning;
  const pkg = useResort();
  const {here, chosen} = useStartingPoint();
  const endsOf = useEndsOf();
  const itineraries = useItineraries();

  const [draft, setDraft] = useState((): Draft => {
    const itinerary = itineraries.find(({id}) => id === asked?.itineraryId);
    if (itinerary) {
      const {id: itineraryId, maxDifficulty} = itinerary;
      return {...endsOf(itinerary), eased: {maxDifficulty}, itineraryId};
    }
    const from = asked?.from ?? chosen ?? 'here';
    return {from, to: asked?.to ?? null, eased: {}};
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
  const present = isStart ? from : to;

  function pick(picked: End): void {
    setWanted(null);
    if (!isStart) return setDraft(withEnds(draft, draft.from, picked));
    setDraft(withEnds(draft, picked, draft.to));
    // With no position in the resort, the next route most likely starts there too.
    const isLost = !here || !bboxContains(pkg.resort.bbox, here);
    if (picked === 'here' || isLost) startingPoint.choose(picked);
  }

  return (
    <EndChooser
      key={choice.end}
      {...choice}
      present={(present === 'here' ? here : present) ?? undefined}
      offersHere={(isStart ? to : from) !== 'here'}
      note={!wanted && draft.to ? formatMessage(m.friendLost) : undefined}
      onSaved={
        !draft.to && itineraries.length > 0
          ? () => navigation.navigate('SavedItineraries')
          : undefined
      }
      onPick={pick}
      onCancel={wanted ? () => setWanted(null) : navigation.goBack}
    />
  );
}
