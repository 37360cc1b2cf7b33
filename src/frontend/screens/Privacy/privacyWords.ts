import {defineMessages, type IntlShape} from 'react-intl';
import type {About} from '../../../shared/contracts/privacy';

export const privacyWords = defineMessages({
  title: {id: 'privacy.title', defaultMessage: 'Privacy'},
  myData: {id: 'privacy.myData', defaultMessage: 'My data'},
  link: {id: 'privacy.link', defaultMessage: 'What is stored, and why'},
  onServer: {id: 'privacy.onServer', defaultMessage: 'On our server'},
  onPhone: {id: 'privacy.onPhone', defaultMessage: 'On this phone'},
  backups: {
    id: 'privacy.backups',
    defaultMessage:
      'Our backups and database logs age out within {days, plural, one {# day} other {# days}}. Restoring one does not bring a deleted account back.',
  },
});

const m = defineMessages({
  hostedIn: {
    id: 'privacy.hostedIn',
    defaultMessage:
      'Our server is hosted under European law. Country: {country}.',
  },
  undeclared: {
    id: 'privacy.undeclared',
    defaultMessage:
      'This is a development server, which has not declared where it is hosted.',
  },
  unknown: {
    id: 'privacy.hostingUnknown',
    defaultMessage:
      'Our servers must be in the EU or EEA. The country shows here when you are online.',
  },
  // Hermes has no Intl.DisplayNames.
  country: {
    id: 'privacy.country',
    defaultMessage:
      '{code, select, AT {Austria} BE {Belgium} BG {Bulgaria} CY {Cyprus} CZ {Czechia} DE {Germany} DK {Denmark} EE {Estonia} ES {Spain} FI {Finland} FR {France} GR {Greece} HR {Croatia} HU {Hungary} IE {Ireland} IS {Iceland} IT {Italy} LI {Liechtenstein} LT {Lithuania} LU {Luxembourg} LV {Latvia} MT {Malta} NL {Netherlands} NO {Norway} PL {Poland} PT {Portugal} RO {Romania} SE {Sweden} SI {Slovenia} SK {Slovakia} other {{code}}}',
  },
});

export function hostingText(intl: IntlShape, about?: About): string {
  if (!about) return intl.formatMessage(m.unknown);
  const code = about.hostingCountry;
  if (code === null) return intl.formatMessage(m.undeclared);
  const country = intl.formatMessage(m.country, {code});
  return intl.formatMessage(m.hostedIn, {country});
}
