import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {common} from '../../wording/commonMessages';
import {colours, space} from '../../lib/theme';
import {EmptyState} from '../EmptyState';
import {PillButton} from '../PillButton';

const m = defineMessages({
  loading: {id: 'notLoaded.loading', defaultMessage: 'Loading'},
  title: {id: 'notLoaded.title', defaultMessage: 'No connection'},
  text: {
    id: 'notLoaded.text',
    defaultMessage: 'This list will load when you have a signal.',
  },
});

interface Props {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Stands in for a list that has not come from the server yet. */
export function NotLoaded({hasFailed, onRetry}: Props): ReactElement {
  const {formatMessage} = useIntl();
  if (!hasFailed)
    return (
      <ActivityIndicator
        aria-label={formatMessage(m.loading)}
        size="large"
        color={colours.action}
        style={styles.spinner}
      />
    );
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={formatMessage(m.title)}
      text={formatMessage(m.text)}>
      <PillButton
        variant="outlined"
        label={formatMessage(common.retry)}
        onPress={onRetry}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({spinner: {padding: space.xl}});
