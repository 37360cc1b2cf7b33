import {useState, type ReactElement, type ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {common} from '../../wording/commonMessages';
import {space} from '../../lib/theme';
import {ConfirmSheet} from '../ConfirmSheet';
import {NameSheet} from '../forms/NameSheet';
import {PillButton} from '../PillButton';
import {Sheet} from '../Sheet';

const m = defineMessages({
  deleteTitle: {id: 'savedItem.deleteTitle', defaultMessage: 'Delete {name}?'},
  deleteText: {
    id: 'savedItem.deleteText',
    defaultMessage:
      'It goes from this phone, and from your account if you are signed in.',
  },
});

interface Props {
  name: string;
  kind: 'pointName' | 'itineraryName';
  leading?: ReactNode;
  onRename: (name: string) => void;
  onDelete: () => void;
  onClose: () => void;
  /** Shown above Rename and Delete. */
  children?: ReactNode;
}

/** The sheet of a ski room point or a saved itinerary. */
export function SavedItemSheet({
  name,
  kind,
  leading,
  onRename,
  onDelete,
  onClose,
  children,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const [task, setTask] = useState<'rename' | 'delete' | null>(null);

  if (task === 'rename') {
    return (
      <NameSheet
        title={formatMessage(common.rename)}
        kind={kind}
        suggestion={name}
        onSave={newName => {
          onRename(newName);
          onClose();
        }}
        onClose={onClose}
      />
    );
  }
  if (task === 'delete') {
    return (
      <ConfirmSheet
        title={formatMessage(m.deleteTitle, {name})}
        text={formatMessage(m.deleteText)}
        confirmLabel={formatMessage(common.delete)}
        onConfirm={() => {
          onDelete();
          onClose();
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={name} leading={leading} onClose={onClose}>
      {children}
      <View style={styles.actions}>
        <PillButton
          compact
          variant="outlined"
          icon="pencil-outline"
          label={formatMessage(common.rename)}
          onPress={() => setTask('rename')}
          style={styles.action}
        />
        <PillButton
          compact
          variant="outlined"
          icon="trash-can-outline"
          label={formatMessage(common.delete)}
          onPress={() => setTask('delete')}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  action: {flexGrow: 1, maxWidth: '100%'},
});
