import {defineMessages, type IntlShape} from 'react-intl';
import type {About} from '../../shared/contracts/privacy';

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
  hostedIn: {
    id: 'privacy.hostedIn',
    defaultMessage:
      'Our server is {code, select, AT {in Austria} BE {in Belgium} BG {in Bulgaria} CY {in Cyprus} CZ {in Czechia} DE {in Germany} DK {in Denmark} EE {in Estonia} ES {in Spain} FI {in Finland} FR {in France} GR {in Greece} HR {in Croatia} HU {in Hungary} IE {in Ireland} IS {in Iceland} IT {in Italy} LI {in Liechtenstein} LT {in Lithuania} LU {in Luxembourg} LV {in Latvia} MT {in Malta} NL {in the Netherlands} NO {in Norway} PL {in Poland} PT {in Portugal} RO {in Romania} SE {in Sweden} SI {in Slovenia} SK {in Slovakia} other {in Europe}}, under European law.',
  },
});

export function hostingText(intl: IntlShape, about?: About): string {
  if (!about) return intl.formatMessage(m.unknown);
  const code = about.hostingCountry;
  if (code === null) return intl.formatMessage(m.undeclared);
  return intl.formatMessage(m.hostedIn, {code});
}
