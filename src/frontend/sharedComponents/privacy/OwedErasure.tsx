import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import type {StyleProp, ViewStyle} from 'react-native';
import {useRuntime} from '../../contexts/RuntimeContext';
import {common} from '../../wording/commonMessages';
import {Banner} from '../Banner';
import {PillButton} from '../PillButton';

const m = defineMessages({
  text: {
    id: 'owedErasure.text',
    defaultMessage:
      'Our server has not confirmed the deletion, so it may still hold your data. The app finishes by itself when it is open and has a connection. Keep it installed until then.',
  },
});

export function OwedErasure({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const {formatMessage} = useIntl();
  const {erasure} = useRuntime().account;
  const {mutate, isPending} = useMutation({mutationFn: erasure.settle});
  return (
    <Banner tone="warning" text={formatMessage(m.text)} style={style}>
      <PillButton
        compact
        variant="outlined"
        label={formatMessage(common.retry)}
        busy={isPending}
        onPress={mutate}
      />
    </Banner>
  );
}
