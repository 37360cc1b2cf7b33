import {Component, type ReactElement, type ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {ScrollView, StyleSheet} from 'react-native';
import {common} from '../wording/commonMessages';
import {EmptyState} from './EmptyState';
import {PillButton} from './PillButton';

const m = defineMessages({
  title: {id: 'crash.title', defaultMessage: 'This screen stopped working'},
  text: {
    id: 'crash.text',
    defaultMessage: 'Your saved data is safe. In an emergency, call 112.',
  },
});

function Failure({onRetry}: {onRetry: () => void}): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <ScrollView contentContainerStyle={styles.centre}>
      <EmptyState
        icon="alert-circle-outline"
        title={formatMessage(m.title)}
        text={formatMessage(m.text)}>
        <PillButton label={formatMessage(common.retry)} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

export class ErrorBoundary extends Component<{children: ReactNode}> {
  override state = {hasFailed: false};

  static getDerivedStateFromError(): {hasFailed: boolean} {
    return {hasFailed: true};
  }

  override render(): ReactNode {
    return this.state.hasFailed ? (
      <Failure onRetry={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  centre: {flexGrow: 1, justifyContent: 'center'},
});
