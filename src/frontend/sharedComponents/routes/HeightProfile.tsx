import {useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import type {Line} from '../../../shared/geo/types';
import {profileOf, type ProfilePoint} from '../../../shared/scene/profile';
import {formatDistance, formatMetres} from '../../wording/format';
import {space} from '../../lib/theme';
import {Txt} from '../Txt';

const m = defineMessages({
  summary: {
    id: 'heightProfile.summary',
    defaultMessage:
      'Height profile over {length}, between {lowest} and {highest}',
  },
});

const WIDTH = 280;
const INSET = 3;
/** A gentle run must not look like a wall because it fills the chart. */
const LEAST_RANGE_M = 80;

interface Props {
  /** Each starts where the one before it ends. */
  parts: readonly {geometry: Line; colour: string; isDashed?: boolean}[];
  height?: number;
}

export function HeightProfile({parts, height = 64}: Props): ReactElement {
  const intl = useIntl();
  const {paths, lengthM, lowestM, highestM} = useMemo(() => {
    let lengthM = 0;
    const profiles = parts.map(({geometry}) => {
      const profile = profileOf(geometry, lengthM);
      lengthM = profile.at(-1)?.[0] ?? lengthM;
      return profile;
    });
    const heights = profiles.flat().map(([, heightM]) => heightM);
    const lowestM = Math.min(...heights);
    const highestM = Math.max(...heights);
    const rangeM = Math.max(LEAST_RANGE_M, highestM - lowestM);
    const xOf = (alongM: number): string =>
      ((alongM / (lengthM || 1)) * WIDTH).toFixed(1);
    const plot = ([alongM, heightM]: ProfilePoint): string => {
      const share = (heightM - lowestM) / rangeM;
      const y = height - INSET - share * (height - 2 * INSET);
      return `${xOf(alongM)} ${y.toFixed(1)}`;
    };
    const paths = profiles.map(profile => {
      const line = `M${profile.map(plot).join('L')}`;
      return {line, ground: `${line}V${height}H${xOf(profile[0]?.[0] ?? 0)}Z`};
    });
    return {paths, lengthM, lowestM, highestM};
  }, [parts, height]);

  const highest = formatMetres(intl, highestM);
  const lowest = formatMetres(intl, lowestM);
  const length = formatDistance(intl, lengthM);
  return (
    <View
      accessible
      role="img"
      aria-label={intl.formatMessage(m.summary, {length, lowest, highest})}
      style={styles.chart}>
      <View style={styles.axis}>
        {[highest, lowest].map((label, i) => (
          <Txt
            key={i}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.5}>
            {label}
          </Txt>
        ))}
      </View>
      <View style={styles.plot}>
        <Svg
          width="100%"
          height={height}
          viewBox={`0 0 ${WIDTH} ${height}`}
          preserveAspectRatio="none">
          {parts.map(({colour, isDashed}, i) => (
            <G key={i}>
              <Path
                d={paths[i]?.ground}
                fill={colour}
                fillOpacity={isDashed ? 0.06 : 0.16}
              />
              <Path
                d={paths[i]?.line}
                fill="none"
                stroke={colour}
                strokeWidth={isDashed ? 1.5 : 2.5}
                strokeLinejoin="round"
                strokeDasharray={isDashed ? [4, 3] : undefined}
              />
            </G>
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', gap: space.s},
  axis: {justifyContent: 'space-between', alignItems: 'flex-end'},
  plot: {flex: 1},
});
