import {Picker} from '@react-native-picker/picker';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {
  LANGUAGE_NAMES,
  LANGUAGES,
  type LanguageCode,
} from '../../wording/languages';
import {useRuntime} from '../../contexts/RuntimeContext';
import {colours, radius, size} from '../../lib/theme';
import {Sheet} from '../../sharedComponents/Sheet';
import {fontStyle} from '../../sharedComponents/Txt';

export const languageWords = defineMessages({
  title: {id: 'language.title', defaultMessage: 'Language'},
  automatic: {id: 'language.automatic', defaultMessage: 'Same as the phone'},
});

export function LanguageSheet({onClose}: {onClose: () => void}): ReactElement {
  const {formatMessage} = useIntl();
  const {language} = useRuntime();
  const chosen = useStore(language.choice, state => state.chosen);
  const title = formatMessage(languageWords.title);
  return (
    <Sheet title={title} onClose={onClose}>
      <Picker<LanguageCode | ''>
        accessibilityLabel={title}
        selectedValue={chosen ?? ''}
        onValueChange={value => language.choose(value || null)}
        style={[fontStyle('body'), styles.picker]}
        itemStyle={styles.item}>
        <Picker.Item label={formatMessage(languageWords.automatic)} value="" />
        {LANGUAGES.map(code => (
          <Picker.Item key={code} label={LANGUAGE_NAMES[code]} value={code} />
        ))}
      </Picker>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: size.gloveTarget,
    borderRadius: radius.field,
    color: colours.text,
    backgroundColor: colours.panel,
  },
  item: {color: colours.text},
});
