import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import type {DeparturePoint} from '../../../shared/contracts/saved';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useSkiRoom} from '../../hooks/useSaved';
import {pointEnd} from '../../lib/routeEnd';
import {common} from '../../wording/commonMessages';
import {Icon} from '../Icon';
import {PillButton} from '../PillButton';
import {SavedItemSheet} from './SavedItemSheet';
import {TripLine} from '../routes/TripLine';

const m = defineMessages({
  makeDefault: {id: 'pointSheet.makeDefault', defaultMessage: 'Make default'},
});

interface Props {
  point: DeparturePoint;
  onClose: () => void;
}

export function PointSheet({point, onClose}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {skiRoom} = useRuntime().planning;
  const {id, name, isDefault} = point;
  const isWaiting = useSkiRoom().waiting.some(each => each.id === id);
  const to = useMemo(() => pointEnd(point), [point]);

  return (
    <SavedItemSheet
      name={name}
      kind="pointName"
      leading={<Icon name={isDefault ? 'home' : 'map-marker'} size={28} />}
      onRename={newName => skiRoom.rename(id, newName)}
      onDelete={() => skiRoom.remove(id)}
      onClose={onClose}>
      <TripLine to={to} />
      <PillButton
        icon="directions"
        label={formatMessage(common.route)}
        onPress={() => {
          onClose();
          navigation.navigate('Builder', {to});
        }}
      />
      {!isDefault && !isWaiting && (
        <PillButton
          compact
          variant="outlined"
          icon="home-outline"
          label={formatMessage(m.makeDefault)}
          onPress={() => {
            skiRoom.makeDefault(id);
            onClose();
          }}
        />
      )}
    </SavedItemSheet>
  );
}
