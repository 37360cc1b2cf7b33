import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import type {StyleProp, ViewStyle} from 'react-native';
import {hasFewGreens} from '../../../shared/resort/greens';
import type {Difficulty} from '../../../shared/resort/vocabulary';
import {useResort} from '../../hooks/useResort';
import {Banner} from '../Banner';

const m = defineMessages({
  fewGreens: {
    id: 'builder.fewGreens',
    defaultMessage:
      'This area has almost no green pistes. Its easiest runs are blue.',
  },
});

interface Props {
  maximum: Difficulty;
  style?: StyleProp<ViewStyle>;
}

export function GreensNote({maximum, style}: Props): ReactElement | null {
  const {formatMessage} = useIntl();
  const pkg = useResort();
  if (maximum !== 'green' || !hasFewGreens(pkg)) return null;
  return <Banner text={formatMessage(m.fewGreens)} style={style} />;
}
