import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import type {NearbyRow} from '../../../shared/nearby/types';
import type {PoiCategory} from '../../../shared/resort/vocabulary';
import type {SkierSpot} from '../../../shared/routing/types';
import type {FullConditions} from '../../runtime/planning/conditions';
import {useResort} from '../../hooks/useResort';
import {refusalWords} from '../../wording/refusalWords';
import {space} from '../../lib/theme';
import {Banner} from '../../sharedComponents/Banner';
import {PillButton} from '../../sharedComponents/PillButton';
import {endWords} from '../../sharedComponents/routes/ends';
import {GreensNote} from '../../sharedComponents/routes/GreensNote';

const m = defineMessages({
  emergency: {
    id: 'nearby.emergency',
    defaultMessage: 'In an emergency, hold SOS.',
  },
  trouble: {id: 'nearby.trouble', defaultMessage: '{title}. {text}'},
});

/** Whether no trip can start, wherever it leads. */
export function isStartAtFault({refusal}: NearbyRow): boolean {
  return refusal !== null && 'end' in refusal && refusal.end === 'start';
}

interface Props {
  rows: NearbyRow[];
  category: PoiCategory | null;
  request: FullConditions & {from: SkierSpot};
  onChooseStart: () => void;
}

/** What is true of every row, said once. */
export function ListNotes({
  rows,
  category,
  request,
  onChooseStart,
}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {name} = useResort().resort;
  const refusal = rows.find(isStartAtFault)?.refusal;
  const skierAt = 'accuracyM' in request.from ? 'start' : null;
  return (
    <>
      {category === 'first_aid' && (
        <Banner
          icon="phone-alert"
          text={formatMessage(m.emergency)}
          style={styles.note}
        />
      )}
      {refusal ? (
        <Banner
          tone="warning"
          text={formatMessage(
            m.trouble,
            refusalWords(intl, refusal, name, skierAt),
          )}
          style={styles.note}>
          <PillButton
            compact
            variant="outlined"
            label={formatMessage(endWords.chooseStart)}
            onPress={onChooseStart}
          />
        </Banner>
      ) : (
        <GreensNote maximum={request.maxDifficulty} style={styles.note} />
      )}
    </>
  );
}

const styles = StyleSheet.create({note: {margin: space.s}});
