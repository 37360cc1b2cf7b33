import type {ResortInfo} from '../resort/model';

export const EMERGENCY_NUMBER = '112';

/** Text numbers for people who cannot speak or hear. */
const TEXT_NUMBERS = [
  {country: 'FR', number: '114'},
  {country: 'AT', number: '0800 133 133'},
] as const;

export type TextNumber = (typeof TEXT_NUMBERS)[number];

/** For each country that the area lies in. Where the area is not known, all of them. */
export function textNumbersFor(
  resort: Pick<ResortInfo, 'country' | 'secondCountry'> | null,
): TextNumber[] {
  return TEXT_NUMBERS.filter(
    ({country}) =>
      !resort || country === resort.country || country === resort.secondCountry,
  );
}
