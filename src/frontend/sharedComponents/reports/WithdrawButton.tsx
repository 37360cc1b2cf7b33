import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {space} from '../../lib/theme';
import {reportWords} from '../../wording/reportWords';
import {PillButton} from '../PillButton';

interface Props {
  /** The report's headline. */
  report: string;
  onPress: () => void;
}

export function WithdrawButton({report, onPress}: Props): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <PillButton
      compact
      variant="outlined"
      icon="undo"
      label={formatMessage(reportWords.withdraw)}
      accessibleName={formatMessage(reportWords.withdrawOf, {report})}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start', marginTop: space.xs},
});
