import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, radius, space} from '../lib/theme';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  /** Stands in place of the icon. */
  leading?: ReactNode;
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'radio',
  icon,
  leading,
}: ChipProps): ReactElement {
  const tone = selected ? 'actionText' : 'text';
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}>
      {leading ??
        (icon && <Icon name={icon} size={22} colour={colours[tone]} />)}
      <Txt variant="label" tone={tone} style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: (Pick<ChipProps, 'label' | 'icon' | 'leading'> & {value: Value})[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few chips, which wrap onto further lines. */
export function ChipChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({value: option, ...chip}) => (
        <Chip
          key={option}
          {...chip}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colours.panel,
    backgroundColor: colours.panel,
  },
  selected: {borderColor: colours.action, backgroundColor: colours.actionTint},
  label: {flexShrink: 1},
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
});
