import {useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {
  costOfWayRound,
  reportedAhead,
  targetId,
} from '../../../shared/guidance/closures';
import type {Following} from '../../../shared/guidance/types';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useConditions} from '../../hooks/usePlanning';
import {useResort} from '../../hooks/useResort';
import {space} from '../../lib/theme';
import type {TripPlan} from '../../runtime/guidance/savedTrip';
import {Banner} from '../../sharedComponents/Banner';
import {PillButton} from '../../sharedComponents/PillButton';
import {formatMinutes} from '../../wording/format';
import {reportedText} from '../../wording/guidanceNews';

const m = defineMessages({
  goRound: {id: 'guidance.goRound', defaultMessage: 'Go round'},
  keep: {id: 'guidance.keepRoute', defaultMessage: 'Keep route'},
});

/** A way round is worked out again each time that the skier has gone this far. */
const RECHECK_M = 100;

/** The first "closed" report on the way that the skier has not dismissed, with a way round. */
export function ReportAhead({
  trip,
  plan: {options, keptIds},
  otherwise,
}: {
  trip: Following;
  plan: TripPlan;
  /** Two banners would hide the skier. */
  otherwise: ReactElement;
}): ReactElement {
  const intl = useIntl();
  const pkg = useResort();
  const {guidance} = useRuntime();
  const conditions = useConditions(options);
  const target = reportedAhead(
    pkg,
    trip.progress,
    conditions.reportedClosedIds,
  ).find(each => !keptIds.includes(targetId(each)));
  const id = target && targetId(target);
  const {course, alongM} = trip.progress;
  const stage = Math.floor(alongM / RECHECK_M);
  const addedMin = useMemo(
    () => (target ? costOfWayRound(trip, {pkg, conditions}, target) : null),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the trip changes with every fix
    [id, course, stage, conditions],
  );
  if (!target || !id) return otherwise;

  const [warning, remedy] = reportedText(intl, {target, addedMin});
  const cost = addedMin ? ` (+${formatMinutes(intl, addedMin)})` : '';
  return (
    <Banner
      tone="warning"
      maxGrowth={1.25}
      text={addedMin === null ? `${warning} ${remedy}` : warning}>
      <View style={styles.choices}>
        {addedMin !== null && (
          <PillButton
            compact
            label={intl.formatMessage(m.goRound) + cost}
            onPress={() => guidance.avoid(id)}
          />
        )}
        <PillButton
          compact
          variant="outlined"
          label={intl.formatMessage(m.keep)}
          onPress={() => guidance.keep(id)}
        />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
});
