import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {exportDocument} from '../../../shared/contracts/exportDocument';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useHasAccount} from '../../hooks/useAccount';
import {failureText} from '../../wording/failureText';
import {ApiFailure} from '../../services/api/ApiFailure';
import {Banner} from '../Banner';
import {PillButton} from '../PillButton';

const m = defineMessages({
  noServer: {
    id: 'export.noServer',
    defaultMessage: 'Your data on our server could not be fetched. {reason}',
  },
  phoneOnly: {
    id: 'export.phoneOnly',
    defaultMessage: 'Export this phone’s data only',
  },
  failed: {
    id: 'export.failed',
    defaultMessage: 'The file could not be saved. Nothing was exported.',
  },
});

/** Saves or shares everything as JSON, and never passes off a part as the whole. */
export function ExportButton({label}: {label: string}): ReactElement {
  const intl = useIntl();
  const {account, clock, services} = useRuntime();
  const hasAccount = useHasAccount();
  const {mutate, isPending, error} = useMutation({
    async mutationFn(withServer: boolean) {
      const server = withServer ? await account.call('getMyData', {}) : null;
      const now = clock.now();
      const document = exportDocument(server, account.phoneContents(), now);
      await services.dataExport.offer(JSON.stringify(document, null, 2));
    },
  });

  return (
    <>
      <PillButton
        variant="outlined"
        icon="tray-arrow-down"
        label={label}
        busy={isPending}
        onPress={() => mutate(hasAccount)}
      />
      {error instanceof ApiFailure ? (
        <Banner
          tone="danger"
          text={intl.formatMessage(m.noServer, {
            reason: failureText(intl, error),
          })}>
          <PillButton
            compact
            variant="outlined"
            label={intl.formatMessage(m.phoneOnly)}
            onPress={() => mutate(false)}
          />
        </Banner>
      ) : (
        error && <Banner tone="danger" text={intl.formatMessage(m.failed)} />
      )}
    </>
  );
}
