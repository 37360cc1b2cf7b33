import {useContext, type ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {colours, radius, size, space} from '../../lib/theme';
import {InsideSheet} from '../Sheet';
import {SheetInput} from './SheetInput';
import {fontStyle, Txt} from '../Txt';

interface Props<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'style'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
  label: string;
  /** What the field accepts, shown when the schema refuses it. */
  rule: string;
  hint?: string;
  /** Shows a counter up to this length. */
  countTo?: number;
}

/** `setError(name, {type: 'server', message})` shows that message in place of the rule. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  rule,
  hint,
  countTo,
  ...input
}: Props<Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const Input = useContext(InsideSheet) ? SheetInput : TextInput;
  const text: string = field.value ?? '';
  const {error} = fieldState;
  const problem = error && (error.type === 'server' ? error.message : rule);

  return (
    <View style={styles.field}>
      <Txt variant="label">{label}</Txt>
      <Input
        {...input}
        ref={field.ref}
        aria-label={label}
        value={text}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        placeholderTextColor={colours.muted}
        style={[
          fontStyle('body'),
          styles.input,
          input.multiline && styles.multiline,
          error && styles.invalid,
        ]}
      />
      <View style={styles.under}>
        <Txt
          role={problem ? 'alert' : undefined}
          variant="small"
          tone={problem ? 'danger' : 'muted'}
          style={styles.note}>
          {problem ?? hint}
        </Txt>
        {countTo !== undefined && (
          <Txt
            variant="small"
            tone={text.length > countTo ? 'danger' : 'muted'}>
            {`${text.length}/${countTo}`}
          </Txt>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: space.xs},
  input: {
    minHeight: size.gloveTarget,
    padding: space.m,
    borderWidth: 2,
    borderColor: colours.fieldBorder,
    borderRadius: radius.field,
    color: colours.text,
  },
  multiline: {minHeight: 120, textAlignVertical: 'top'},
  invalid: {borderColor: colours.danger},
  under: {flexDirection: 'row', gap: space.s},
  note: {flex: 1},
});
