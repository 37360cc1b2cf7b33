import {useEffect, useMemo, useRef, useState} from 'react';
import type {ScrollViewProps, ViewProps} from 'react-native';

/** Long enough to lift a finger from a scroll and put it down on a row. */
const SETTLE_MS = 4000;
const AT_TOP_PX = 8;

interface Stillness {
  /** A finger is on the list, or was a moment ago. */
  isTouched: boolean;
  isScrolled: boolean;
  touchHandlers: ViewProps;
  onScroll: NonNullable<ScrollViewProps['onScroll']>;
}

/** Tells when the skier is busy with a list, whose rows must then stay where they are. */
export function useStillness(): Stillness {
  const [isTouched, setIsTouched] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const touchHandlers = useMemo(() => {
    const hold = (): void => {
      clearTimeout(timer.current);
      setIsTouched(true);
    };
    const release = (): void => {
      hold();
      timer.current = setTimeout(() => setIsTouched(false), SETTLE_MS);
    };
    return {onTouchStart: hold, onTouchEnd: release, onTouchCancel: release};
  }, []);

  return {
    isTouched,
    isScrolled,
    touchHandlers,
    onScroll: ({nativeEvent}) =>
      setIsScrolled(nativeEvent.contentOffset.y > AT_TOP_PX),
  };
}
