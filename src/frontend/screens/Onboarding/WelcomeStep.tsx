import {StatusBar} from 'expo-status-bar';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Contours, Logo} from '../../images/WelcomeArt';
import {colours, space} from '../../lib/theme';
import {Card} from '../../sharedComponents/Card';
import {IconLine} from '../../sharedComponents/IconLine';
import {PillButton} from '../../sharedComponents/PillButton';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  tagline: {
    id: 'welcome.tagline',
    defaultMessage: 'Find your way on the mountain',
  },
  map: {
    id: 'welcome.map',
    defaultMessage: 'Piste maps that work with no signal',
  },
  routes: {
    id: 'welcome.routes',
    defaultMessage: 'Routes on slopes that you can ski',
  },
  places: {
    id: 'welcome.places',
    defaultMessage: 'The nearest toilet, lunch or first aid',
  },
  friends: {
    id: 'welcome.friends',
    defaultMessage: 'Friends, live reports and SOS',
  },
  start: {id: 'welcome.start', defaultMessage: 'Start'},
});

export function WelcomeStep({onNext}: {onNext: () => void}): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.ground}>
      <StatusBar style="light" />
      <Contours />
      <SafeAreaView style={styles.fill}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <Logo size={120} />
            <Txt role="heading" variant="display" tone="onFill">
              Ski Guide
            </Txt>
            <Txt variant="heading" tone="onFill" centred>
              {formatMessage(m.tagline)}
            </Txt>
          </View>
          <Card style={styles.card}>
            <IconLine onDark icon="map-outline" text={formatMessage(m.map)} />
            <IconLine onDark icon="ski" text={formatMessage(m.routes)} />
            <IconLine
              onDark
              icon="silverware-fork-knife"
              text={formatMessage(m.places)}
            />
            <IconLine
              onDark
              icon="account-group-outline"
              text={formatMessage(m.friends)}
            />
          </Card>
        </ScrollView>
        <PillButton
          label={formatMessage(m.start)}
          onPress={onNext}
          style={styles.start}
        />
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {flex: 1, backgroundColor: colours.brand},
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xl,
    padding: space.gutter,
  },
  brand: {alignItems: 'center', gap: space.xs},
  card: {
    gap: space.l,
    borderColor: colours.brandLine,
    backgroundColor: colours.brandCard,
  },
  start: {margin: space.gutter, marginTop: 0},
});
