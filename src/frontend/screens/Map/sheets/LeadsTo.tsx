import {useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {onwardFrom} from '../../../../shared/nearby/onward';
import type {SlopeOrLift} from '../../../../shared/resort/model';
import {useResort} from '../../../hooks/useResort';
import {LIFT_ICONS} from '../../../lib/mapIcons';
import {space} from '../../../lib/theme';
import {Remark} from '../../../sharedComponents/Remark';
import {targetTitle} from '../../../wording/routeWords';
import {liftKind} from '../../../wording/skiWords';

const m = defineMessages({
  leads: {
    id: 'mapSheet.leads',
    defaultMessage: '{kind, select, lift {Goes up to} other {Leads to}}',
  },
});

const MOST_WAYS = 3;

/** Where a piste leads or a lift goes: the village or summit, and what starts there. */
export function LeadsTo({
  feature,
}: {
  feature: SlopeOrLift;
}): ReactElement | null {
  const intl = useIntl();
  const pkg = useResort();
  const {landmark, ways} = useMemo(
    () => onwardFrom(pkg, feature),
    [pkg, feature],
  );
  if (!landmark && ways.length === 0) return null;
  return (
    <View accessible style={styles.line}>
      <Remark
        tone="muted"
        text={intl.formatMessage(m.leads, {kind: feature.kind})}
      />
      {landmark && (
        <Remark
          icon={landmark.kind === 'village' ? 'home-group' : 'image-filter-hdr'}
          text={landmark.name}
        />
      )}
      {ways.slice(0, MOST_WAYS).map((way, index) => (
        <Remark
          key={index}
          text={targetTitle(intl, way)}
          {...(way.kind === 'lift'
            ? {icon: LIFT_ICONS[liftKind(way.lift)]}
            : {difficulty: way.slope.difficulty})}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m, rowGap: 2},
});
