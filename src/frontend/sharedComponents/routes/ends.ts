import {defineMessages, useIntl} from 'react-intl';
import {usePosition} from '../../hooks/usePosition';

/** Which end the skier is choosing. */
export interface Choice {
  end: 'start' | 'stop' | 'destination';
  /** Goes straight to the map. */
  isOnMap?: boolean;
}

export const endWords = defineMessages({
  here: {id: 'ends.here', defaultMessage: 'My position'},
  chooseStart: {id: 'ends.chooseStart', defaultMessage: 'Choose a start'},
  chooseStop: {id: 'builder.addStop', defaultMessage: 'Add a stop'},
  chooseDestination: {
    id: 'ends.chooseDestination',
    defaultMessage: 'Choose a destination',
  },
});

const m = defineMessages({
  searching: {id: 'ends.searching', defaultMessage: 'Finding your position…'},
  searchingText: {
    id: 'ends.searchingText',
    defaultMessage: 'Wait a moment under open sky, or choose a start.',
  },
  off: {id: 'ends.off', defaultMessage: 'Your position is not known'},
  offText: {
    id: 'ends.offText',
    defaultMessage:
      'Location is off for this app. Choose a start, and routes are planned from there.',
  },
});

/** Why there is no position to start from. */
export function useNoPositionWords(): {title: string; text: string} {
  const {formatMessage} = useIntl();
  const isSearching = usePosition(
    ({permission, servicesOn}) =>
      servicesOn && (permission === 'precise' || permission === 'approximate'),
  );
  return {
    title: formatMessage(isSearching ? m.searching : m.off),
    text: formatMessage(isSearching ? m.searchingText : m.offText),
  };
}
