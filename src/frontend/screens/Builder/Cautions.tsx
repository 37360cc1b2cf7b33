import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Itinerary} from '../../../shared/contracts/saved';
import type {Route} from '../../../shared/routing/types';
import {useResort} from '../../hooks/useResort';
import type {NoWayBack} from '../../hooks/useTrip';
import {formatDistance} from '../../wording/format';
import {colours, radius, space} from '../../lib/theme';
import {noWayBackText, warningText} from '../../wording/warningWords';
import {Remark} from '../../sharedComponents/Remark';

const m = defineMessages({
  replanned: {
    id: 'builder.replanned',
    defaultMessage:
      'Planned again for today. The way that you saved was {distance} long.',
  },
});

/** A saved start is a bare point, so it may meet the piste a little apart from the position that it came from. */
const SAME_WAY_M = 60;

interface Props {
  route: Route;
  noWayBack: NoWayBack | null;
  /** As it was saved, when both ends are fixed. */
  saved: Itinerary | undefined;
}

/** What to know before setting off, the gravest first. */
export function Cautions({
  route,
  noWayBack,
  saved,
}: Props): ReactElement | null {
  const intl = useIntl();
  const {timezone} = useResort().resort;
  const texts = route.warnings.map(each => warningText(intl, each, timezone));
  if (noWayBack) texts.push(noWayBackText(intl, noWayBack));
  if (
    saved?.maxDifficulty === route.maxDifficulty &&
    Math.abs(saved.distanceM - route.distanceM) > SAME_WAY_M
  ) {
    const distance = formatDistance(intl, saved.distanceM);
    texts.push(intl.formatMessage(m.replanned, {distance}));
  }
  if (texts.length === 0) return null;
  return (
    <View aria-live="polite" style={styles.box}>
      {[...new Set(texts)].map(text => (
        <Remark key={text} tone="warning" icon="alert" text={text} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: space.xs,
    padding: space.s,
    borderRadius: radius.card,
    backgroundColor: colours.warningTint,
  },
});
