import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useFocusEffect} from '@react-navigation/native';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {Pressable, StyleSheet, View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../contexts/RuntimeContext';
import {colours, radius, shadows, size, space} from '../lib/theme';
import {useCovering} from './BehindSheets';
import {GlyphButton} from './GlyphButton';
import {Txt} from './Txt';

const m = defineMessages({
  close: {id: 'sheet.close', defaultMessage: 'Close'},
});

/** Text fields in a sheet must tell it about the keyboard. */
export const InsideSheet = createContext(false);

/** Hears how much of the screen's bottom the open sheet covers, which is 0 once it has closed. */
export const SheetCover = createContext<(height: number) => void>(() => {});

/** What a sheet over the map leaves in sight, however large the text. It scrolls instead. */
const LEAST_MAP_HEIGHT = 190;

interface Props {
  title: string;
  /** Stands before the title: an icon or a piste's mark. */
  leading?: ReactNode;
  onClose: () => void;
  /** Leaves what is behind it bright and usable, as over the map. */
  passThrough?: boolean;
  children: ReactNode;
}

/** Open while mounted. Mount it last in a screen, beside its `Page` or `BehindSheets`. */
export function Sheet({
  title,
  leading,
  onClose,
  passThrough,
  children,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {lifecycle} = useServices();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  useCovering(!passThrough);
  const reportCover = useContext(SheetCover);
  const topInset = insets.top + size.header;
  const [room, setRoom] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const maxHeight =
    passThrough && room > 0
      ? Math.max(room - topInset - LEAST_MAP_HEIGHT, room / 2)
      : undefined;
  const cover = Math.min(contentHeight, maxHeight ?? Infinity);
  useEffect(() => reportCover(cover), [reportCover, cover]);
  useEffect(() => () => reportCover(0), [reportCover]);
  useFocusEffect(
    useCallback(() => lifecycle.takeBackButton(onClose), [lifecycle, onClose]),
  );

  return (
    <View
      accessibilityViewIsModal={!passThrough}
      onAccessibilityEscape={onClose}
      onLayout={({nativeEvent}) => setRoom(nativeEvent.layout.height)}
      style={styles.layer}>
      {!passThrough && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.scrim}
        />
      )}
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={topInset}
        maxDynamicContentSize={maxHeight}
        handleComponent={null}
        backgroundComponent={SheetBackground}
        onClose={onClose}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-label={title}
            onLayout={({nativeEvent}) =>
              setContentHeight(nativeEvent.layout.height)
            }
            style={[styles.content, !isTab && {marginBottom: insets.bottom}]}>
            <View style={styles.grip} />
            <View style={styles.heading}>
              {leading}
              <Txt
                role="heading"
                aria-level={2}
                variant="heading"
                maxFontSizeMultiplier={1.5}
                style={styles.title}>
                {title}
              </Txt>
              <GlyphButton
                icon="close"
                label={formatMessage(m.close)}
                onPress={onClose}
              />
            </View>
            <InsideSheet value>{children}</InsideSheet>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

export function SheetBackground({
  style,
}: Pick<ViewProps, 'style'>): ReactElement {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
  scrim: {...StyleSheet.absoluteFill, backgroundColor: colours.scrim},
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.ground,
    boxShadow: shadows.floating,
  },
  content: {gap: space.m, padding: space.gutter, paddingTop: space.s},
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginBottom: -space.s,
    borderRadius: 2,
    backgroundColor: colours.border,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    marginRight: -space.s,
  },
  title: {flex: 1},
});
