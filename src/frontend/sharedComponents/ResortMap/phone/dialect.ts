// Where react-native-maps differs between the phones. This is iOS; Android has a twin.

/** One point in the unit of dashes, which here is metres. */
export function dashUnit(metresPerPoint: number): number {
  return metresPerPoint;
}

/** A map that another screen covers stays as it is. */
export const IS_LOST_WHEN_COVERED = false;
