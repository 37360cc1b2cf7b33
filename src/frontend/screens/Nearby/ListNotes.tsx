import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import type {NearbyRow} from '../../../shared/nearby/types';
import type {Position} from '../../../shared/routing/types';
import type {FullConditions} from '../../contexts/planning/conditions';
import {useResort} from '../../hooks/useResort';
import {refusalWords} from '../../lib/refusalWords';
import {space} from '../../lib/theme';
import {Banner} from '../../sharedComponents/Banner';
import {PillButton} from '../../sharedComponents/PillButton';
import {GreensNote} from '../Builder/GreensNote';
import {endWords} from '../Builder/ends';

interface Props {
  rows: NearbyRow[];
  request: FullConditions & {from: Position};
  onChooseStart: () => void;
}

/** What is true of every row, said once. */
export function ListNotes({rows, request, onChooseStart}: Props): ReactElement {
  const intl = useIntl();
  const {name} = useResort().resort;
  const refusal = rows.find(
    ({refusal}) => refusal && 'end' in refusal && refusal.end === 'start',
  )?.refusal;
  if (!refusal) {
    return <GreensNote maximum={request.maxDifficulty} style={styles.note} />;
  }
  const skierAt = 'accuracyM' in request.from ? 'start' : null;
  const {title, text} = refusalWords(intl, refusal, name, skierAt);
  return (
    <Banner tone="warning" text={`${title}. ${text}`} style={styles.note}>
      <PillButton
        compact
        variant="outlined"
        label={intl.formatMessage(endWords.chooseStart)}
        onPress={onChooseStart}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({note: {margin: space.m}});
