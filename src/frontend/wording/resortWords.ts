import {defineMessages, type IntlShape} from 'react-intl';
import type {ResortInfo} from '../../shared/resort/model';

const m = defineMessages({
  practice: {id: 'resort.practice', defaultMessage: 'Practice area (invented)'},
});

/** A real area's name is the same in every language. */
export function resortName(
  intl: IntlShape,
  {name, isPractice}: Pick<ResortInfo, 'name' | 'isPractice'>,
): string {
  return isPractice ? intl.formatMessage(m.practice) : name;
}
