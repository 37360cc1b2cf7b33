import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {SlopeOrLift} from '../../../../shared/resort/model';
import {useStartingPoint} from '../../../hooks/usePlanning';
import {useResort} from '../../../hooks/useResort';
import {common} from '../../../wording/commonMessages';
import {featureEnd} from '../../../wording/featureWords';
import {space} from '../../../lib/theme';
import {PillButton} from '../../../sharedComponents/PillButton';
import {
  ReportedOn,
  useReportedOn,
} from '../../../sharedComponents/reports/ReportedOn';
import {Tappable} from '../../../sharedComponents/Tappable';
import {TripLine} from '../../../sharedComponents/routes/TripLine';
import {Txt} from '../../../sharedComponents/Txt';
import {LeadsTo} from './LeadsTo';
import {OwnNotes} from './OwnNotes';

const m = defineMessages({
  report: {id: 'mapSheet.report', defaultMessage: 'Report'},
  way: {
    id: 'mapSheet.way',
    defaultMessage:
      '{kind, select, lift {Your way to its foot} other {Your way to its top}}',
  },
});

/** The way to a piste's top or a lift's foot, and a report on it. */
export function LineActions({feature}: {feature: SlopeOrLift}): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const pkg = useResort();
  const {here, chosen} = useStartingPoint();
  const to = useMemo(
    () => featureEnd(intl, pkg, feature),
    [intl, pkg, feature],
  );
  const {id: targetId} = feature.kind === 'lift' ? feature.lift : feature.slope;
  const isReported = useReportedOn([targetId]).length > 0;
  return (
    <>
      {isReported && (
        <Tappable
          onPress={() =>
            navigation.navigate('Home', {screen: 'Reports', params: {targetId}})
          }
          style={styles.reports}>
          <ReportedOn wayIds={[targetId]} />
        </Tappable>
      )}
      {(chosen ?? here) && (
        <View>
          <Txt variant="smallLabel" tone="muted">
            {intl.formatMessage(m.way, {kind: feature.kind})}
          </Txt>
          <TripLine to={to} />
        </View>
      )}
      <View style={styles.buttons}>
        <PillButton
          icon="directions"
          label={intl.formatMessage(common.route)}
          onPress={() => navigation.navigate('Builder', {to})}
          style={styles.main}
        />
        <PillButton
          compact
          variant="outlined"
          icon="bullhorn-outline"
          label={intl.formatMessage(m.report)}
          onPress={() =>
            navigation.navigate('NewReport', {
              targetType: feature.kind,
              targetId,
            })
          }
          style={styles.minor}
        />
      </View>
      <LeadsTo feature={feature} />
      <OwnNotes way={feature} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  reports: {justifyContent: 'center', marginVertical: -space.m},
  main: {flexGrow: 4},
  minor: {flexGrow: 1},
});
