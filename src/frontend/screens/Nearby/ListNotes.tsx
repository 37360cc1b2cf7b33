import {useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {listNotes} from '../../../shared/nearby/listNotes';
import type {NearbyRow} from '../../../shared/nearby/types';
import type {PoiCategory} from '../../../shared/resort/vocabulary';
import type {SkierSpot} from '../../../shared/routing/types';
import type {FullConditions} from '../../runtime/planning/conditions';
import {useResort} from '../../hooks/useResort';
import {wayBackNote, type WayBack} from '../../wording/lastLiftWords';
import {refusalWords} from '../../wording/refusalWords';
import {space} from '../../lib/theme';
import {Banner} from '../../sharedComponents/Banner';
import {PillButton} from '../../sharedComponents/PillButton';
import {Remark} from '../../sharedComponents/Remark';
import {endWords} from '../../sharedComponents/routes/ends';
import {GreensNote} from '../../sharedComponents/routes/GreensNote';

const m = defineMessages({
  emergency: {
    id: 'nearby.emergency',
    defaultMessage: 'In an emergency, hold SOS.',
  },
  thin: {
    id: 'nearby.thin',
    defaultMessage:
      'The map knows few of these here, so there may be a nearer one.',
  },
  likely: {
    id: 'nearby.likely',
    defaultMessage:
      '{category, select, first_aid {Lift staff can call the ski patrol.} other {“Likely” toilets are not mapped, but restaurants and cabin stations usually have them.}}',
  },
  oneWay: {
    id: 'nearby.oneWay',
    defaultMessage: 'No lift leads back to this start.',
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
  /** The way back from the nearest place, when it is late even from there. */
  lateAlready: WayBack | null;
  onChooseStart: () => void;
}

/** What is true of every row, said once. */
export function ListNotes({
  rows,
  category,
  request,
  lateAlready,
  onChooseStart,
}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const pkg = useResort();
  const {name} = pkg.resort;
  const {isThin, isQuickestFar, isStartOneWay} = useMemo(
    () => listNotes(pkg, rows, category),
    [pkg, rows, category],
  );
  const late =
    lateAlready &&
    wayBackNote(intl, lateAlready, pkg.resort.timezone, request.departAt);
  const hasLikely = rows.some(({poi}) => poi.likely);
  const notes = [
    category === 'first_aid' && m.emergency,
    hasLikely ? m.likely : (isThin || isQuickestFar) && m.thin,
    isStartOneWay && m.oneWay,
  ].flatMap(note => (note ? formatMessage(note, {category}) : []));
  const refusal = rows.find(isStartAtFault)?.refusal;
  const skierAt = 'accuracyM' in request.from ? 'start' : null;
  return (
    <>
      {late && <Banner tone="warning" text={late.text} style={styles.note} />}
      {notes.length > 0 && (
        <View style={styles.remarks}>
          <Remark
            tone="muted"
            icon={
              category === 'first_aid' ? 'phone-alert' : 'information-outline'
            }
            text={notes.join(' ')}
          />
        </View>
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

const styles = StyleSheet.create({
  note: {margin: space.s},
  remarks: {paddingVertical: space.s, paddingHorizontal: space.l},
});
