import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {
  AccessibilityInfo,
  Keyboard,
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRuntime} from '../../contexts/RuntimeContext';
import {common} from '../../wording/commonMessages';
import {colours, shadows, size, space} from '../../lib/theme';
import {Card} from '../../sharedComponents/Card';
import {PillButton} from '../../sharedComponents/PillButton';
import {Tappable} from '../../sharedComponents/Tappable';
import {Txt} from '../../sharedComponents/Txt';
import {FriendAlertCard} from './FriendAlertCard';
import {HoldProgress} from './HoldProgress';

const m = defineMessages({
  sos: {id: 'sosButton.name', defaultMessage: 'SOS'},
  explain: {
    id: 'sosButton.explain',
    defaultMessage: 'Hold SOS for 2 seconds to call 112.',
  },
  holding: {
    id: 'sosButton.holding',
    defaultMessage: 'Keep holding to call 112',
  },
  instead: {
    id: 'sosButton.instead',
    defaultMessage: 'Can’t hold? Call 112',
  },
});

const HOLD_MS = 2000;
/** A cold or gloved finger slides. */
const SLIDE = 60;

const pointOf = (event?: GestureResponderEvent) => ({
  x: event?.nativeEvent.pageX ?? 0,
  y: event?.nativeEvent.pageY ?? 0,
});

/** A hold calls for help. A tap explains that, and offers a second tap to those who cannot hold. */
export function SosButton(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {sos, services} = useRuntime();
  const top = useSafeAreaInsets().top;
  const [isHeld, setHeld] = useState(false);
  const [isExplaining, setExplaining] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasFired = useRef(false);
  const touchedAt = useRef({x: 0, y: 0});
  const isArmed = isHeld || isExplaining;
  const close = (): void => setExplaining(false);

  useEffect(() => () => clearTimeout(timer.current), []);
  useEffect(() => (isArmed ? sos.prepare() : undefined), [isArmed, sos]);
  useEffect(() => {
    if (!isExplaining) return;
    AccessibilityInfo.announceForAccessibility(formatMessage(m.explain));
    return services.lifecycle.takeBackButton(() => setExplaining(false));
  }, [isExplaining, formatMessage, services]);

  function release(): void {
    clearTimeout(timer.current);
    setHeld(false);
  }

  function raise(): void {
    release();
    close();
    sos.raise();
    Keyboard.dismiss();
    navigation.navigate('Sos');
  }

  function hold(event?: GestureResponderEvent): void {
    release();
    touchedAt.current = pointOf(event);
    hasFired.current = false;
    setHeld(true);
    timer.current = setTimeout(() => {
      hasFired.current = true;
      raise();
    }, HOLD_MS);
  }

  /** A browser keeps a press alive however far the finger goes. */
  function slide(event: GestureResponderEvent): void {
    const {x, y} = pointOf(event);
    const from = touchedAt.current;
    if (Math.hypot(x - from.x, y - from.y) > SLIDE) release();
  }

  /** The release of a hold may come as a tap too. */
  function tap(): void {
    if (!hasFired.current) setExplaining(true);
    hasFired.current = false;
  }

  return (
    <View style={styles.layer}>
      <FriendAlertCard top={top + size.header + space.xs} />
      {isExplaining && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={close}
          style={styles.scrim}
        />
      )}
      <Tappable
        aria-label={formatMessage(m.sos)}
        accessibilityHint={formatMessage(m.explain)}
        accessibilityActions={[
          {name: 'longpress', label: formatMessage(m.instead)},
        ]}
        onAccessibilityAction={raise}
        pressRetentionOffset={SLIDE}
        onPressIn={hold}
        onPressMove={slide}
        onPressOut={release}
        onPress={tap}
        // Without a handler, a touch browser ends the press to open its own menu.
        onLongPress={() => (hasFired.current = false)}
        delayLongPress={HOLD_MS + 100}
        style={[
          styles.disc,
          {top: top + (size.header - size.gloveTarget) / 2},
        ]}>
        <Txt variant="subheading" tone="onFill" maxFontSizeMultiplier={1}>
          {formatMessage(m.sos)}
        </Txt>
      </Tappable>
      {isArmed && (
        <Card style={[styles.bubble, {top: top + size.header + space.xs}]}>
          <Txt variant="subheading" aria-live="polite">
            {formatMessage(isHeld ? m.holding : m.explain)}
          </Txt>
          {isHeld ? (
            <HoldProgress
              label={formatMessage(m.holding)}
              durationMs={HOLD_MS}
            />
          ) : (
            <>
              <PillButton
                variant="outlined"
                label={formatMessage(common.cancel)}
                onPress={close}
              />
              <PillButton
                variant="danger"
                icon="phone"
                label={formatMessage(m.instead)}
                onPress={raise}
              />
            </>
          )}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
  scrim: {...StyleSheet.absoluteFill, backgroundColor: colours.scrim},
  disc: {
    position: 'absolute',
    right: (size.sosCorner - size.gloveTarget) / 2,
    width: size.gloveTarget,
    height: size.gloveTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.gloveTarget / 2,
    borderWidth: 2,
    borderColor: colours.onFill,
    backgroundColor: colours.danger,
    boxShadow: shadows.floating,
    userSelect: 'none',
  },
  bubble: {
    position: 'absolute',
    left: space.m,
    right: space.m,
    gap: space.m,
    boxShadow: shadows.floating,
  },
});
