// The frame of a screen. sharedComponents/ holds what more than one screen
// uses: plain controls at its top, and a folder for each subject.
import {
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../contexts/RuntimeContext';
import {colours, size, space} from '../lib/theme';
import {BehindSheets} from './BehindSheets';
import {GlyphButton} from './GlyphButton';
import {Txt} from './Txt';

const m = defineMessages({
  back: {id: 'page.back', defaultMessage: 'Back'},
});

interface Props {
  title: string;
  /**
   * `padded` scrolls with gutters; `rows` scrolls without, for full-width rows;
   * `fixed` does not scroll, for a list or a map.
   */
  layout?: 'padded' | 'rows' | 'fixed';
  /** Buttons that stay at the bottom, above the keyboard. */
  dock?: ReactNode;
  /** Replaces going back in the stack, for a step inside one screen. */
  onBack?: () => void;
  children: ReactNode;
}

/** A screen's frame: header, content and docked buttons. A sheet goes beside it, not inside. */
export function Page({
  title,
  layout = 'padded',
  dock,
  onBack,
  children,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {key} = useRoute();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [isFirst] = useState(
    () => navigation.getState()?.routes[0]?.key === key,
  );
  const hasBack = onBack !== undefined || (!isTab && !isFirst);
  const {lifecycle} = useServices();
  useFocusEffect(
    useCallback(
      () => onBack && lifecycle.takeBackButton(onBack),
      [lifecycle, onBack],
    ),
  );

  return (
    <BehindSheets>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <View style={[styles.header, {marginTop: insets.top}]}>
          {hasBack && (
            <GlyphButton
              icon="arrow-left"
              label={formatMessage(m.back)}
              onPress={onBack ?? navigation.goBack}
              style={styles.back}
            />
          )}
          <Txt
            role="heading"
            variant={hasBack ? 'heading' : 'title'}
            maxFontSizeMultiplier={1.25}
            numberOfLines={2}
            style={styles.fill}>
            {title}
          </Txt>
        </View>
        <View style={[styles.fill, !isTab && {marginBottom: insets.bottom}]}>
          {layout === 'fixed' ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={layout === 'padded' && styles.padded}>
              {children}
            </ScrollView>
          )}
          {dock ? <View style={styles.dock}>{dock}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </BehindSheets>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colours.ground},
  fill: {flex: 1},
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: size.sosCorner,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
  back: {
    width: size.gloveTarget,
    height: size.gloveTarget,
    marginLeft: -space.l,
  },
  padded: {gap: space.l, padding: space.gutter},
  dock: {
    gap: space.s,
    paddingVertical: space.m,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
  },
});
