import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts/RuntimeContext';
import {PillButton} from '../PillButton';

const m = defineMessages({
  allow: {id: 'locationRemedy.allow', defaultMessage: 'Allow location'},
  settings: {
    id: 'locationRemedy.settings',
    defaultMessage: 'Turn on precise location',
  },
});

/** The button that gets a precise position allowed, or nothing when it is or no button can help. */
export function LocationRemedy(): ReactElement | null {
  const {formatMessage} = useIntl();
  const {position, services} = useRuntime();
  const permission = useStore(position.store, state => state.permission);
  const servicesOn = useStore(position.store, state => state.servicesOn);
  const canAsk = servicesOn && ['unasked', 'denied'].includes(permission);
  const remedy = canAsk
    ? () => void position.requestPermission()
    : services.links.openSettings;
  if (!remedy || (servicesOn && permission === 'precise')) return null;
  return (
    <PillButton
      compact
      variant="outlined"
      label={formatMessage(canAsk ? m.allow : m.settings)}
      onPress={remedy}
    />
  );
}
