import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {View} from 'react-native';
import type {Resort} from '../../../shared/contracts/resorts';
import type {SosAlert} from '../../../shared/contracts/sos';
import {bboxContains} from '../../../shared/geo/bbox';
import type {LatLng} from '../../../shared/geo/types';
import {resortAt} from '../../../shared/rules/positionSharing';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useResortList} from '../../hooks/server/resorts';
import {useNow} from '../../hooks/useNow';
import {useSosEnds} from '../../hooks/useSosAlerts';
import {alertLines} from '../../wording/sosWords';
import {Banner} from '../Banner';
import {PillButton} from '../PillButton';
import {Txt} from '../Txt';

const m = defineMessages({
  route: {id: 'sosAlert.route', defaultMessage: 'Route to {name}'},
  elsewhere: {
    id: 'sosAlert.elsewhere',
    defaultMessage: 'This opens the map of {area}.',
  },
  notOpened: {
    id: 'sosAlert.notOpened',
    defaultMessage:
      'The map of {area} could not be opened. Check your connection and try again.',
  },
});

interface Props {
  alert: SosAlert;
  onRoute: () => void;
}

interface RouteProps {
  label: string;
  spot: LatLng;
  resortId: string | null;
  onOpened: () => void;
}

/** Opens the ski area that holds the spot first, downloading it if need be. */
function RouteElsewhere({
  label,
  spot,
  resortId,
  onOpened,
}: RouteProps): ReactElement | null {
  const {formatMessage} = useIntl();
  const {resorts} = useRuntime();
  const list = useResortList();
  const area = resortAt(list.resorts, spot, resortId);
  const {
    mutate,
    isPending,
    data: isOpen,
  } = useMutation({
    mutationFn: (wanted: Resort) =>
      resorts.open(wanted, wanted.package ? undefined : list.refresh),
    onSuccess: hasOpened => hasOpened && onOpened(),
  });
  // Whoever closes the alert meanwhile keeps the map that they have.
  useEffect(
    () => (isPending ? resorts.keepCurrent : undefined),
    [isPending, resorts],
  );
  if (!area) return null;
  const named = {area: area.name};

  return (
    <>
      <PillButton
        icon="directions"
        label={label}
        busy={isPending}
        onPress={() => mutate(area)}
      />
      {isOpen === false ? (
        <Banner tone="danger" text={formatMessage(m.notOpened, named)} />
      ) : (
        <Txt variant="small" tone="muted" centred>
          {formatMessage(m.elsewhere, named)}
        </Txt>
      )}
    </>
  );
}

/** When and where a friend called for help, and the way there. */
export function AlertDetails({alert, onRoute}: Props): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  // The alert's age is among its lines.
  useNow();
  const setting = useRuntime().sos.friendAlerts.setting();
  const spot = useSosEnds().find(({id}) => id === alert.userId);
  const bbox = setting.pkg?.resort.bbox;
  const label = intl.formatMessage(m.route, {name: alert.displayName});

  function route(): void {
    onRoute();
    navigation.navigate('Builder', {to: spot});
  }

  return (
    <>
      <View>
        {alertLines(intl, alert, setting).map(line => (
          <Txt key={line} selectable maxFontSizeMultiplier={1.4}>
            {line}
          </Txt>
        ))}
      </View>
      {spot &&
        (bbox && bboxContains(bbox, spot) ? (
          <PillButton icon="directions" label={label} onPress={route} />
        ) : (
          <RouteElsewhere
            label={label}
            spot={spot}
            resortId={alert.resortId}
            onOpened={route}
          />
        ))}
    </>
  );
}
