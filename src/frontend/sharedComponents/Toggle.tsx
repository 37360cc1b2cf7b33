import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, size, space} from '../lib/theme';
import {Icon} from './Icon';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  role?: 'switch' | 'checkbox';
}

/** The whole line is the target, since a bare switch is too small for gloves. */
export function Toggle({
  label,
  detail,
  value,
  onChange,
  role = 'switch',
}: Props): ReactElement {
  const colour = value ? colours.action : colours.fieldBorder;
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
      style={styles.line}>
      {role === 'checkbox' && (
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={32}
          colour={colour}
        />
      )}
      <View style={styles.words}>
        <Txt variant={role === 'switch' ? 'label' : 'body'}>{label}</Txt>
        {detail ? (
          <Txt variant="small" tone="muted">
            {detail}
          </Txt>
        ) : null}
      </View>
      {role === 'switch' && (
        <View
          style={[styles.track, {backgroundColor: colour}, value && styles.on]}>
          <View style={styles.knob} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.gloveTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  words: {flex: 1},
  track: {width: 52, height: 32, padding: 3, borderRadius: 16},
  on: {alignItems: 'flex-end'},
  knob: {
    width: 26,
    height: 26,
    borderRadius: 13,
    backgroundColor: colours.ground,
  },
});
