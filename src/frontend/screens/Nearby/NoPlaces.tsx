import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {placesOf} from '../../../shared/nearby/likelyPlaces';
import {CATEGORIES} from '../../../shared/resort/categories';
import type {PoiCategory} from '../../../shared/resort/vocabulary';
import {useResort} from '../../hooks/useResort';
import {EmptyState} from '../../sharedComponents/EmptyState';
import {categoryAbsences} from '../../wording/categoryWords';
import {resortName} from '../../wording/resortWords';

const m = defineMessages({
  none: {id: 'nearby.noPlaces', defaultMessage: 'No places recorded'},
  noneText: {
    id: 'nearby.noneText',
    defaultMessage:
      'The map of {resort} has none, which does not mean that there are none. Ask at any lift.',
  },
  noFirstAidText: {
    id: 'nearby.noFirstAidText',
    defaultMessage:
      'In an emergency, hold the red SOS button at the top for 2 seconds. Staff at any lift can call the ski patrol.',
  },
  noMatch: {id: 'nearby.noMatch', defaultMessage: 'No place matches'},
  noMatchText: {
    id: 'nearby.noMatchText',
    defaultMessage: 'Try fewer letters, or another category.',
  },
});

interface Props {
  category: PoiCategory | null;
}

export function NoPlaces({category}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const pkg = useResort();
  if (placesOf(pkg, category ?? undefined).length > 0) {
    return (
      <EmptyState
        icon="magnify"
        title={formatMessage(m.noMatch)}
        text={formatMessage(m.noMatchText)}
      />
    );
  }
  return (
    <EmptyState
      icon={category ? CATEGORIES[category].icon : 'map-marker-off-outline'}
      title={formatMessage(category ? categoryAbsences[category] : m.none)}
      text={formatMessage(
        category === 'first_aid' ? m.noFirstAidText : m.noneText,
        {resort: resortName(intl, pkg.resort)},
      )}
    />
  );
}
