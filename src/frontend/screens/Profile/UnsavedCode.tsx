import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import type {StyleProp, ViewStyle} from 'react-native';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts/RuntimeContext';
import {Banner} from '../../sharedComponents/Banner';
import {PillButton} from '../../sharedComponents/PillButton';

const m = defineMessages({
  text: {
    id: 'unsavedCode.text',
    defaultMessage:
      'You have not saved your recovery code, and signing out erases it. Without it, a forgotten password loses the account.',
  },
  show: {id: 'unsavedCode.show', defaultMessage: 'Show the code'},
});

interface Props {
  onShow?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function UnsavedCode({onShow, style}: Props): ReactElement | null {
  const {formatMessage} = useIntl();
  const {navigate} = useNavigation();
  const isUnsaved = useStore(
    useRuntime().account.recovery,
    ({code}) => code !== null,
  );
  if (!isUnsaved) return null;
  return (
    <Banner tone="warning" text={formatMessage(m.text)} style={style}>
      <PillButton
        compact
        variant="outlined"
        label={formatMessage(m.show)}
        onPress={() => {
          onShow?.();
          navigate('RecoveryCode');
        }}
      />
    </Banner>
  );
}
