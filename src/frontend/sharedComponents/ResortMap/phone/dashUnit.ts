/** Google's map on iOS measures dashes in metres. This is one point in that unit. */
export function dashUnit(metresPerPoint: number): number {
  return metresPerPoint;
}
