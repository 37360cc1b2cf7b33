const EVERY_DAY =
  /^(?:Mo-Su(?:, ?PH)? )?(\d?\d):([0-5]\d) ?- ?(\d?\d):([0-5]\d)$/;

/** Reads hours that are the same every day. Anything else stays unknown, since a wrong hour closes a lift. */
export function plainHours(openingHours = ''): {
  opensAt: string | null;
  closesAt: string | null;
} {
  const [, openHour = '', openMinute, closeHour = '', closeMinute] =
    EVERY_DAY.exec(openingHours) ?? [];
  const opensAt = `${openHour.padStart(2, '0')}:${openMinute}`;
  const closesAt = `${closeHour.padStart(2, '0')}:${closeMinute}`;
  return opensAt < closesAt && closesAt < '24:00'
    ? {opensAt, closesAt}
    : {opensAt: null, closesAt: null};
}
