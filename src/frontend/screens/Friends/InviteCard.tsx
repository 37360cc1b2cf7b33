import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {Card} from '../../sharedComponents/Card';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  title: {id: 'inviteCard.title', defaultMessage: 'Your invite code'},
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
    </Card>
  );
}
