import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {colours, radius, shadows, space} from '../../lib/theme';

/** The map keeps the rest, however much there is to say. */
const MOST_OF_AREA = 0.62;
/** On a tall phone, what the map does not need goes to the profile and the first steps. */
const ENOUGH_MAP = 340;

export interface PanelState {
  isOpen: boolean;
  toggle: () => void;
}

interface Props {
  /** The map, given the height that the panel covers. */
  under: (coveredHeight: number) => ReactNode;
  /** Always in sight. */
  head: (panel: PanelState) => ReactNode;
  /** In sight once the panel is pulled up. */
  children: ReactNode;
  /** The children are worth a glimpse while it is lowered. */
  hasDetail: boolean;
}

/** A sheet over the map that cannot be closed, only lowered to its head. */
export function RoutePanel({
  under,
  head,
  children,
  hasDetail,
}: Props): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const [areaHeight, setAreaHeight] = useState(400);
  const [headHeight, setHeadHeight] = useState(96);
  const [isOpen, setIsOpen] = useState(false);
  const wanted = Math.max(headHeight, hasDetail ? areaHeight - ENOUGH_MAP : 0);
  const lowered = Math.floor(Math.min(wanted, areaHeight * MOST_OF_AREA));
  const toggle = (): void => sheet.current?.snapToIndex(isOpen ? 0 : 1);

  // The sheet's own `onChange` stays silent when it is dragged the whole way.
  const position = useSharedValue(0);
  useAnimatedReaction(
    () => position.get() > 0.5,
    (isUp, wasUp) => {
      if (isUp !== wasUp) scheduleOnRN(setIsOpen, isUp);
    },
    [position],
  );
  useEffect(() => {
    // A refusal shows its obstacle on the map.
    if (!hasDetail) sheet.current?.collapse();
  }, [hasDetail]);

  return (
    <View
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && setAreaHeight(layout.height)
      }
      style={styles.area}>
      {under(lowered)}
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animateOnMount={false}
        enableDynamicSizing={false}
        snapPoints={[lowered, '100%']}
        handleComponent={null}
        backgroundComponent={null}
        style={styles.sheet}
        animatedIndex={position}>
        <BottomSheetScrollView>
          <View
            onLayout={({nativeEvent: {layout}}) =>
              layout.height > 0 && setHeadHeight(layout.height)
            }
            style={styles.head}>
            <View style={styles.grip} />
            {head({isOpen, toggle})}
          </View>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1, overflow: 'hidden'},
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.ground,
    boxShadow: shadows.floating,
  },
  head: {
    gap: space.s,
    paddingTop: space.s,
    paddingBottom: space.m,
    paddingHorizontal: space.l,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginBottom: -space.xs,
    borderRadius: 2,
    backgroundColor: colours.border,
  },
});
