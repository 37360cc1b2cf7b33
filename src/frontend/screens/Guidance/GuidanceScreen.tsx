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
import {Page} from '../../sharedComponents/Page';
import {AlwaysSheet} from './AlwaysSheet';
import {GuidanceDock} from './GuidanceDock';
import {GuidanceMap} from './GuidanceMap';
import {headlineOf} from '../../sharedComponents/guidance/headline';
import {InstructionCard} from './InstructionCard';

const m = defineMessages({
  title: {id: 'guidance.title', defaultMessage: 'To: {destination}'},
});

export function GuidanceScreen({
  navigation,
}: StackProps<'Guidance'>): ReactElement | null {
  const intl = useIntl();
  const pkg = useResort();
  const {guidance} = useRuntime();
  const {to, progress} = useStoreOnScreen(guidance.store, state => state);
  // Guidance goes on, and the map has a bar that leads back to it.
  const toMap = useCallback(
    () => navigation.popTo('Home', {screen: 'Map'}),
    [navigation],
  );
  const isOver = progress === null;
  useFocusEffect(
    useCallback(() => {
      if (isOver) toMap();
    }, [isOver, toMap]),
  );
  if (!to || !progress) return null;

  return (
    <>
      <Page
        title={intl.formatMessage(m.title, {
          destination: endTitle(intl, pkg, to),
        })}
        layout="fixed"
        onBack={progress.hasArrived ? guidance.stop : toMap}
        dock={<GuidanceDock progress={progress} />}>
        <InstructionCard {...headlineOf(intl, progress, pkg.resort.name)} />
        <GuidanceMap progress={progress} />
      </Page>
      <AlwaysSheet />
    </>
  );
}
