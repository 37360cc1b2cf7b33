import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {bboxContains} from '../../../shared/geo/measure';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useStartingPoint} from '../../hooks/usePlanning';
import {useResort} from '../../hooks/useResort';
import {useItineraries} from '../../hooks/useSaved';
import type {StackParams, StackProps} from '../../Navigation/params';
import {withEnds, type Draft} from './draft';
import {EndChooser} from './EndChooser';
import type {End} from './ends';
import {PlanView} from './PlanView';
import type {Choice} from './remedy';
import {useEndsOf} from './useEndsOf';

export function BuilderScreen({route}: StackProps<'Builder'>): ReactElement {
  // A new request, such as a friend's SOS, may arrive while the builder is open.
  return <Builder key={JSON.stringify(route.params)} asked={route.params} />;
}

function Builder({asked}: {asked: StackParams['Builder']}): ReactElement {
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
  const [choice, setChoice] = useState<Choice | null>(null);
  const {from, to} = draft;

  function pick(picked: End): void {
    setChoice(null);
    if (choice?.end !== 'start') return setDraft(withEnds(draft, from, picked));
    setDraft(withEnds(draft, picked, to));
    // With no position in the resort, the next route most likely starts there too.
    if (picked === 'here') startingPoint.choose(null);
    else if (
      picked.seenAt === undefined &&
      !(here && bboxContains(pkg.resort.bbox, here))
    )
      startingPoint.choose(picked);
  }

  if (choice || !to) {
    const present = choice?.end === 'start' ? from : to;
    return (
      <EndChooser
        {...(choice ?? {end: 'destination'})}
        present={(present === 'here' ? here : present) ?? undefined}
        offersHere={choice?.end === 'start' || from !== 'here'}
        onSaved={
          !to && itineraries.length > 0
            ? () => navigation.navigate('SavedItineraries')
            : undefined
        }
        onPick={pick}
        onCancel={to ? () => setChoice(null) : navigation.goBack}
      />
    );
  }
  return (
    <PlanView
      draft={draft}
      ends={{from, to}}
      onChange={setDraft}
      onChoose={setChoice}
    />
  );
}
