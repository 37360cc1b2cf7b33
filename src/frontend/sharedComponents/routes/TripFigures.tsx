import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {RouteRefusal, Route} from '../../../shared/routing/types';
import {formatMinutes} from '../../wording/format';
import {briefRefusal} from '../../wording/refusalWords';
import {liftCountText} from '../../wording/routeWords';
import {difficultyNames} from '../../wording/skiWords';
import {space} from '../../lib/theme';
import {Remark} from '../Remark';
import {Txt} from '../Txt';

const m = defineMessages({
  here: {id: 'trip.here', defaultMessage: 'Right here'},
  onFoot: {id: 'trip.onFoot', defaultMessage: 'On foot'},
});

interface Props {
  trip: Pick<Route, 'etaMin' | 'liftCount' | 'hardest'> & {isHere?: boolean};
}

/** The time first, then the lifts and the hardest colour on the way. */
export function TripFigures({trip}: Props): ReactElement {
  const intl = useIntl();
  const {etaMin, liftCount, hardest} = trip;
  if (trip.isHere) {
    return (
      <Txt variant="subheading" tone="brand">
        {intl.formatMessage(m.here)}
      </Txt>
    );
  }
  return (
    <View style={styles.line}>
      <Txt variant="subheading" tone="brand">
        {formatMinutes(intl, etaMin)}
      </Txt>
      <Txt variant="smallLabel">
        {liftCount === 0 && !hardest
          ? intl.formatMessage(m.onFoot)
          : liftCountText(intl, liftCount)}
      </Txt>
      {hardest && (
        <Remark
          difficulty={hardest}
          text={intl.formatMessage(difficultyNames[hardest])}
        />
      )}
    </View>
  );
}

/** In place of the figures, why there are none. */
export function OutOfReach({refusal}: {refusal: RouteRefusal}): ReactElement {
  const intl = useIntl();
  return (
    <Remark
      tone="warning"
      icon="cancel"
      difficulty={refusal.reason === 'too_hard' ? refusal.needed : undefined}
      text={briefRefusal(intl, refusal)}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
  },
});
