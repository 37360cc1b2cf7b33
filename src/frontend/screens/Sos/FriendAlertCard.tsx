import {useEffect, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {AccessibilityInfo, ScrollView, StyleSheet, View} from 'react-native';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useSosAlerts} from '../../hooks/useSosAlerts';
import {alertTitle} from '../../wording/sosWords';
import {colours, shadows, space} from '../../lib/theme';
import {Card} from '../../sharedComponents/Card';
import {Icon} from '../../sharedComponents/Icon';
import {GlyphButton} from '../../sharedComponents/GlyphButton';
import {Txt} from '../../sharedComponents/Txt';
import {AlertDetails} from '../../sharedComponents/sos/AlertDetails';

const m = defineMessages({
  close: {id: 'sosAlert.close', defaultMessage: 'Close this alert'},
});

/** A friend's SOS stays over every screen until it is acted on, since notifications may be off. */
export function FriendAlertCard({top}: {top: number}): ReactElement | null {
  const intl = useIntl();
  const {friendAlerts} = useRuntime().sos;
  const alert = useSosAlerts().find(({isSeen}) => !isSeen);
  const title = alert && alertTitle(intl, alert);
  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  if (!alert) return null;
  const markSeen = (): void => friendAlerts.markSeen(alert);
  const tone = alert.safeAt ? 'success' : 'danger';

  return (
    <Card role="alert" style={[styles.card, {top, borderColor: colours[tone]}]}>
      <View style={styles.heading}>
        <Icon
          name={alert.safeAt ? 'check-circle' : 'alarm-light'}
          size={28}
          colour={colours[tone]}
        />
        <Txt
          variant="heading"
          tone={tone}
          maxFontSizeMultiplier={1.5}
          style={styles.title}>
          {title}
        </Txt>
        <GlyphButton
          icon="close"
          label={intl.formatMessage(m.close)}
          onPress={markSeen}
        />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.details}>
        <AlertDetails key={alert.id} alert={alert} onRoute={markSeen} />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: space.m,
    right: space.m,
    maxHeight: '75%',
    gap: 0,
    paddingTop: space.xs,
    borderWidth: 2,
    boxShadow: shadows.floating,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginRight: -space.m,
  },
  title: {flex: 1},
  details: {gap: space.m},
});
