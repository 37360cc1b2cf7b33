import type {GestureResponderEvent} from 'react-native';

const WITHIN_MS = 350;
const WITHIN_POINTS = 24;

let last = {pageX: Infinity, pageY: Infinity, timestamp: -Infinity};

/** Whether this press follows another so soon, and so near, that both were one double tap. */
export function isSecondTap({nativeEvent}: GestureResponderEvent): boolean {
  const {pageX, pageY, timestamp} = nativeEvent;
  // A screen reader's press has no place.
  if (!pageX && !pageY) return false;
  const before = last;
  last = {pageX, pageY, timestamp};
  return (
    timestamp - before.timestamp < WITHIN_MS &&
    Math.hypot(pageX - before.pageX, pageY - before.pageY) < WITHIN_POINTS
  );
}
