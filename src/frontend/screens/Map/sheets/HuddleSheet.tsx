import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../lib/theme';
import {MapSymbol} from '../../../sharedComponents/marks/MapSymbol';
import type {MapPin} from '../../../sharedComponents/ResortMap/types';
import {Row} from '../../../sharedComponents/Row';
import {Sheet} from '../../../sharedComponents/Sheet';

export const huddleWords = defineMessages({
  title: {
    id: 'huddle.title',
    defaultMessage:
      '{count, plural, one {# friend here} other {# friends here}}',
  },
});

interface Props {
  members: readonly MapPin[];
  onChoose: (pin: MapPin) => void;
  onClose: () => void;
}

/** Who is under one pin. */
export function HuddleSheet({members, onChoose, onClose}: Props): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <Sheet
      passThrough
      title={formatMessage(huddleWords.title, {count: members.length})}
      onClose={onClose}>
      <View style={styles.rows}>
        {members.map(pin => {
          const [title = pin.name, detail] = pin.label?.split('\n') ?? [];
          return (
            <Row
              key={pin.id}
              title={title}
              detail={detail}
              leading={<MapSymbol name={`pin_${pin.look}`} size={32} />}
              onPress={() => onChoose(pin)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({rows: {marginHorizontal: -space.gutter}});
