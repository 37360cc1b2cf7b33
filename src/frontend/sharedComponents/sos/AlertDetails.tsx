import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {View} from 'react-native';
import type {SosAlert} from '../../../shared/contracts/sos';
import {bboxContains} from '../../../shared/geo/bbox';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useNow} from '../../hooks/useNow';
import {alertLines} from '../../wording/sosWords';
import {PillButton} from '../PillButton';
import {Txt} from '../Txt';

const m = defineMessages({
  route: {id: 'sosAlert.route', defaultMessage: 'Route to {name}'},
});

interface Props {
  alert: SosAlert;
  onRoute: () => void;
}

/** When and where a friend called for help, and the way there if it is in the open resort. */
export function AlertDetails({alert, onRoute}: Props): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const now = useNow();
  const setting = useRuntime().sos.friendAlerts.setting();
  const {userId: id, displayName: name, lat, lng, altitudeM} = alert;
  const spot = lat === null || lng === null ? null : {lat, lng, altitudeM};
  const bbox = setting.pkg?.resort.bbox;
  const seenAt = Date.parse(alert.fixAt ?? alert.at) + now - setting.now;

  return (
    <>
      <View>
        {alertLines(intl, alert, setting).map(line => (
          <Txt key={line} selectable maxFontSizeMultiplier={1.4}>
            {line}
          </Txt>
        ))}
      </View>
      {spot && bbox && bboxContains(bbox, spot) && (
        <PillButton
          icon="directions"
          label={intl.formatMessage(m.route, {name})}
          onPress={() => {
            onRoute();
            const to = {kind: 'sos', id, name, ...spot, seenAt} as const;
            navigation.navigate('Builder', {to});
          }}
        />
      )}
    </>
  );
}
