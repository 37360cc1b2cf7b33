import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useRuntime} from '../../contexts/RuntimeContext';
import {Card} from '../../sharedComponents/Card';
import {PillButton} from '../../sharedComponents/PillButton';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  title: {id: 'inviteCard.title', defaultMessage: 'Your invite code'},
  share: {id: 'inviteCard.share', defaultMessage: 'Share my code'},
  message: {
    id: 'inviteCard.message',
    defaultMessage: 'Add me as a friend in Ski Guide. My invite code is {code}',
  },
  copied: {id: 'inviteCard.copied', defaultMessage: 'Copied.'},
  failed: {
    id: 'inviteCard.failed',
    defaultMessage: 'It could not be shared. Read the code out instead.',
  },
  text: {
    id: 'inviteCard.text',
    defaultMessage:
      'Anyone who has it can ask to be your friend. They see you only once you accept.',
  },
});

/** In two halves, for reading aloud. The space does not break, and does not count when typed. */
export const spacedCode = (code: string): string =>
  `${code.slice(0, 4)}\u00a0${code.slice(4)}`;

export function InviteCard({code}: {code: string}): ReactElement {
  const {formatMessage} = useIntl();
  const {services, notices} = useRuntime();

  async function share(): Promise<void> {
    const outcome = await services.messaging.share(
      formatMessage(m.message, {code}),
    );
    if (outcome !== 'opened')
      notices.show(
        formatMessage(m[outcome]),
        outcome === 'copied' ? 'success' : 'warning',
      );
  }

  return (
    <Card>
      <Txt variant="label" centred>
        {formatMessage(m.title)}
      </Txt>
      <Txt
        variant="display"
        tone="brand"
        centred
        selectable
        maxFontSizeMultiplier={1.25}>
        {spacedCode(code)}
      </Txt>
      <Txt variant="small" tone="muted" centred>
        {formatMessage(m.text)}
      </Txt>
      <PillButton
        compact
        variant="outlined"
        icon="share-variant"
        label={formatMessage(m.share)}
        onPress={() => void share()}
      />
    </Card>
  );
}
