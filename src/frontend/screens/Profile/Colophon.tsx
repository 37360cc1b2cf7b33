import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts/RuntimeContext';
import {useResort} from '../../hooks/useResort';
import {space} from '../../lib/theme';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  version: {id: 'colophon.version', defaultMessage: 'Ski Guide {version}'},
  dataDate: {id: 'colophon.dataDate', defaultMessage: 'Map data from {date}'},
});

/** The app's version, and whom the open resort's data is from. */
export function Colophon(): ReactElement {
  const {formatMessage, formatDate} = useIntl();
  const version = useServices().config.appVersion;
  const {credits, notice, dataDate} = useResort();
  const date =
    dataDate &&
    formatDate(Date.parse(dataDate), {dateStyle: 'long', timeZone: 'UTC'});
  const lines = [
    date && formatMessage(m.dataDate, {date}),
    credits.join(' · '),
    notice,
  ];
  return (
    <View style={styles.block}>
      <Txt variant="smallLabel" tone="muted">
        {formatMessage(m.version, {version})}
      </Txt>
      <Txt variant="caption" tone="muted" selectable>
        {lines.filter(Boolean).join('\n')}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {gap: space.xs, padding: space.gutter},
});
