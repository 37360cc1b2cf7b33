import type {ReactElement} from 'react';
import {defineMessages, useIntl, type MessageDescriptor} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {DIFFICULTIES, LIFT_TYPES} from '../../../../shared/resort/vocabulary';
import type {Ink, Pen} from '../../../../shared/scene/types';
import type {SymbolName} from '../../../images/symbolName';
import {AREA_OPACITY, inks, PENS} from '../../../lib/mapTheme';
import {
  difficultyNames,
  liftTypeNames,
  statusNames,
} from '../../../wording/skiWords';
import {space} from '../../../lib/theme';
import {MapSymbol} from '../../../sharedComponents/marks/MapSymbol';
import {Txt} from '../../../sharedComponents/Txt';

const m = defineMessages({
  slopes: {id: 'legend.slopes', defaultMessage: 'Pistes'},
  lifts: {id: 'legend.lifts', defaultMessage: 'Lifts'},
  yours: {id: 'legend.yours', defaultMessage: 'You and others'},
  skiRoute: {id: 'legend.skiRoute', defaultMessage: 'Ski route'},
  offPiste: {id: 'legend.offPiste', defaultMessage: 'Off-piste'},
  area: {id: 'legend.area', defaultMessage: 'Wide piste'},
  downhill: {id: 'legend.downhill', defaultMessage: 'Downhill'},
  station: {id: 'legend.station', defaultMessage: 'Station'},
  route: {id: 'legend.route', defaultMessage: 'Your route'},
  ride: {id: 'legend.ride', defaultMessage: 'Your route by lift'},
  walk: {id: 'legend.walk', defaultMessage: 'Your route on foot'},
  faded: {id: 'legend.faded', defaultMessage: 'Above your level'},
  trunk: {id: 'legend.trunk', defaultMessage: 'Main lift'},
  you: {id: 'legend.you', defaultMessage: 'You'},
  friend: {id: 'legend.friend', defaultMessage: 'Friend'},
  home: {id: 'legend.home', defaultMessage: 'Ski room point'},
  report: {id: 'legend.report', defaultMessage: 'Report'},
});

interface Entry {
  name: MessageDescriptor;
  line?: [Pen, Ink];
  /** Drawn over the line. */
  core?: [Pen, Ink];
  symbol?: SymbolName;
}

const GROUPS: [MessageDescriptor, Entry[]][] = [
  [
    m.slopes,
    [
      ...DIFFICULTIES.map((grade): Entry => ({
        name: difficultyNames[grade],
        line: ['piste', grade],
        symbol: `grade_${grade}`,
      })),
      {name: m.skiRoute, line: ['dashed', 'black']},
      {name: m.offPiste, line: ['dashed', 'off_piste']},
      {name: m.area, line: ['area', 'blue']},
      {name: m.faded, line: ['faint', 'faded_black']},
      {name: statusNames.closed, line: ['barred', 'closed'], symbol: 'cross'},
      {name: m.downhill, line: ['piste', 'blue'], symbol: 'arrow_blue'},
    ],
  ],
  [
    m.lifts,
    [
      ...[...LIFT_TYPES, 'funicular' as const].map((kind): Entry => ({
        name: liftTypeNames[kind],
        symbol: `lift_${kind}_unknown`,
      })),
      {name: statusNames.open, symbol: 'lift_chair_open'},
      {name: statusNames.closed, symbol: 'lift_chair_closed'},
      {name: statusNames.unknown, symbol: 'lift_chair_unknown'},
      {name: m.station, line: ['cable', 'lift'], symbol: 'station'},
      {name: m.trunk, line: ['trunk', 'lift']},
    ],
  ],
  [
    m.yours,
    [
      {name: m.you, symbol: 'skier'},
      {name: m.route, line: ['route', 'route'], core: ['route_piste', 'blue']},
      {name: m.ride, line: ['ride', 'route']},
      {name: m.walk, line: ['walk', 'route']},
      {name: m.friend, symbol: 'pin_friend'},
      {name: m.home, symbol: 'pin_home'},
      {name: m.report, symbol: 'pin_report_powder'},
    ],
  ],
];

const SAMPLE = {width: 44, height: 32};

function LineSample({
  line: [pen, ink],
}: Required<Pick<Entry, 'line'>>): ReactElement {
  return (
    <Svg {...SAMPLE} style={StyleSheet.absoluteFill}>
      {pen === 'area' ? (
        <Rect
          y={6}
          width={SAMPLE.width}
          height={20}
          rx={8}
          fill={inks[ink]}
          fillOpacity={AREA_OPACITY * 1.5}
        />
      ) : (
        [PENS[pen].trim, PENS[pen].body].map(
          (pass, i) =>
            pass && (
              <Path
                key={i}
                d={`M0 ${SAMPLE.height / 2}h${SAMPLE.width}`}
                stroke={pass.colour ?? inks[ink]}
                strokeWidth={pass.widths[1]}
                strokeDasharray={pass.dash?.map(
                  length => length * pass.widths[1],
                )}
              />
            ),
        )
      )}
    </Svg>
  );
}

/** Drawn with the map's own pens and symbols, so it cannot fall out of step. */
export function Legend(): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <>
      {GROUPS.map(([title, entries]) => (
        <View key={title.id} style={styles.group}>
          <Txt
            role="heading"
            aria-level={3}
            variant="smallLabel"
            tone="muted"
            style={styles.title}>
            {formatMessage(title)}
          </Txt>
          {entries.map(({name, line, core, symbol}) => (
            <View key={name.id} style={styles.entry}>
              <View style={styles.sample}>
                {line && <LineSample line={line} />}
                {core && <LineSample line={core} />}
                {symbol && (
                  <View style={symbol.startsWith('arrow') && styles.sideways}>
                    <MapSymbol name={symbol} size={line ? 18 : SAMPLE.height} />
                  </View>
                )}
              </View>
              <Txt variant="small" style={styles.name}>
                {formatMessage(name)}
              </Txt>
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs},
  title: {width: '100%'},
  entry: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  sample: {...SAMPLE, alignItems: 'center', justifyContent: 'center'},
  sideways: {transform: [{rotate: '90deg'}]},
  name: {flexShrink: 1},
});
