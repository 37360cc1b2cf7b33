import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, TextInput, View} from 'react-native';
import {colours, radius, size, space} from '../lib/theme';
import {Icon} from './Icon';
import {GlyphButton} from './GlyphButton';
import {fontStyle} from './Txt';

const m = defineMessages({
  clear: {id: 'searchField.clear', defaultMessage: 'Clear search'},
});

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.box}>
      <Icon name="magnify" colour={colours.muted} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.muted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={100}
        style={[fontStyle('body'), styles.input]}
      />
      {value !== '' && (
        <GlyphButton
          icon="close-circle"
          colour={colours.muted}
          label={formatMessage(m.clear)}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.l,
    borderRadius: radius.pill,
    backgroundColor: colours.panel,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    color: colours.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
