// Shows the trip that the runtime is guiding: the next instruction over a map
// that follows the skier. Leaving it does not stop guidance.
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useResort} from '../../hooks/useResort';
import {useStoreOnScreen} from '../../hooks/useStoreOnScreen';
import {endTitle} from '../../wording/placeWords';
import type {StackProps} from '../../Navigation/params';
import {EmptyState} from '../../sharedComponents/EmptyState';
import {Page} from '../../sharedComponents/Page';
import {PillButton} from '../../sharedComponents/PillButton';
import {AlwaysSheet} from './AlwaysSheet';
import {GuidanceDock} from './GuidanceDock';
import {GuidanceMap} from './GuidanceMap';
import {headlineOf} from '../../sharedComponents/guidance/headline';
import {InstructionCard} from './InstructionCard';
import {resortName} from '../../wording/resortWords';

const m = defineMessages({
  title: {id: 'guidance.title', defaultMessage: 'To: {destination}'},
  stopped: {id: 'guidance.stopped', defaultMessage: 'Guidance has stopped'},
  done: {id: 'guidance.done', defaultMessage: 'Done'},
});

export function GuidanceScreen({
  navigation,
}: StackProps<'Guidance'>): ReactElement | null {
  const intl = useIntl();
  const pkg = useResort();
  const {guidance} = useRuntime();
  const {plan, trip, ending} = useStoreOnScreen(guidance.store, state => state);
  // Guidance goes on, and the map has a bar that leads back to it.
  const toMap = useCallback(
    () => navigation.popTo('Home', {screen: 'Map'}),
    [navigation],
  );
  const isOver = trip === null && ending === null;
  useFocusEffect(
    useCallback(() => {
      if (isOver) toMap();
    }, [isOver, toMap]),
  );
  const done = (
    <PillButton label={intl.formatMessage(m.done)} onPress={guidance.stop} />
  );
  if (ending) {
    return (
      <Page
        title={intl.formatMessage(m.stopped)}
        onBack={guidance.stop}
        dock={done}>
        <EmptyState icon="alert-outline" title={ending} />
      </Page>
    );
  }
  if (!plan || !trip) return null;
  const hasArrived = trip.status === 'arrived';

  return (
    <>
      <Page
        title={intl.formatMessage(m.title, {
          destination: endTitle(intl, pkg, plan.via[0] ?? plan.to),
        })}
        layout="fixed"
        onBack={hasArrived ? guidance.stop : toMap}
        dock={hasArrived ? done : <GuidanceDock trip={trip} />}>
        <InstructionCard
          {...headlineOf(intl, trip, resortName(intl, pkg.resort))}
        />
        <GuidanceMap trip={trip} plan={plan} />
      </Page>
      <AlwaysSheet />
    </>
  );
}
