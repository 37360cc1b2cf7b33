import {parse, TYPE} from '@formatjs/icu-messageformat-parser';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import {createIntl} from 'react-intl';
import de from '../../../../messages/de.json';
import en from '../../../../messages/en.json';
import es from '../../../../messages/es.json';
import fr from '../../../../messages/fr.json';
import it from '../../../../messages/it.json';
import {deliverInBackground} from '../../../../testing/phone/backgroundLocation';
import {device} from '../../../../testing/phone/device';
import {
  launchApp,
  openResort,
  press,
  serverForTests,
  startRuntime,
} from '../../../../testing/phone/launchApp';
import {openTab, setClock} from '../../../../testing/phone/planning';
import {pocket} from '../../../../testing/phone/pocket';
import {aboveFork, LANDMARKS} from '../../../importer/practice/landmarks';
import {planRoute} from '../../../shared/routing/planRoute';

serverForTests();
afterEach(() => jest.restoreAllMocks());

describe('the choice of language', () => {
  test.each([
    [['de-CH'], 'de'],
    [['fr-CA'], 'fr'],
    [['it'], 'it'],
    [['es-419'], 'es'],
    [['en-US', 'de-DE'], 'en-GB'],
    [['ca-ES', 'es-ES'], 'es'],
    [['nl-NL'], 'en-GB'],
  ])('a device set to %j gets %s', async (locales, expected) => {
    jest
      .spyOn(jest.requireMock('expo-localization'), 'getLocales')
      .mockReturnValue(locales.map(languageTag => ({languageTag})));
    const {language} = await startRuntime();
    expect(language.store.getState().intl.locale).toBe(expected);
  });

  test('changes at once in Profile, survives a restart, and can follow the device again', async () => {
    async function choose(title, code) {
      await press(new RegExp(`^${title}`));
      const picker = (await screen.findAllByLabelText(title)).at(-1);
      await fireEvent(picker, 'valueChange', code);
    }
    device.locale = 'de-AT';
    await openResort();
    await openTab('Profil');
    await choose('Sprache', 'it');
    await press('Chiudi');
    expect(screen.getByText('Impostazioni')).toBeTruthy();
    expect(screen.queryByText('Einstellungen')).toBeNull();

    await launchApp();
    await openTab('Profilo');
    await choose('Lingua', '');
    await press('Schließen');
    expect(screen.getByText('Einstellungen')).toBeTruthy();
  });

  test('instructions are spoken in the chosen language, by its voice', async () => {
    setClock('10:00');
    const speak = jest.spyOn(Speech, 'speak');
    const from = aboveFork(130);
    const to = {kind: 'point', ...LANDMARKS.hamlet};
    const {guidance, language, planning, resorts} = await openResort({
      at: from,
      mounted: false,
    });
    const {pkg} = resorts.store.getState();
    const {route} = planRoute(pkg, {...planning.conditions(), from, to});

    language.choose('fr');
    guidance.start({route, to, options: {}});
    await waitFor(() => expect(pocket.spoken).toHaveLength(1));
    language.choose('de');
    await deliverInBackground(aboveFork(98));
    await waitFor(() => expect(pocket.spoken).toHaveLength(2));

    expect(speak.mock.calls).toMatchObject([
      ['Le guidage commence. Suivez 1 Chamois, piste bleue.', {language: 'fr'}],
      [
        'In 100 Metern rechts abbiegen. Nimm 2 Myrtilles, blau.',
        {language: 'de'},
      ],
    ]);

    device.locale = 'it-IT';
    language.choose('en');
    guidance.start({route, to, options: {}});
    await waitFor(() =>
      expect(pocket.spoken.at(-1)).toMatch(/^Guidance started/),
    );
    expect(pocket.voice).toMatch(/^en/);
  });
});

const argumentsIn = elements =>
  elements
    .filter(({type}) => type !== TYPE.literal && type !== TYPE.pound)
    .flatMap(element => [
      element,
      ...Object.values(element.options ?? {}).flatMap(({value}) =>
        argumentsIn(value),
      ),
    ]);

function samplesOf({type, options}) {
  if (type === TYPE.select) return Object.keys(options);
  if (type !== TYPE.plural) return [7];
  return '=0' in options ? [0, 1, 2] : [1, 2];
}

/** Every combination of values that the English message tells apart. */
function casesOf(english: string) {
  const samples = new Map();
  for (const argument of argumentsIn(parse(english))) {
    const known = samples.get(argument.value) ?? [];
    samples.set(argument.value, [
      ...new Set([...known, ...samplesOf(argument)]),
    ]);
  }
  return [...samples].reduce(
    (cases, [name, values]) =>
      cases.flatMap(rest => values.map(value => ({...rest, [name]: value}))),
    [{}],
  );
}

function formatterFor(locale, messages) {
  const intl = createIntl({
    locale,
    messages,
    onError(error) {
      throw error;
    },
  });
  return (id, values) => intl.formatMessage({id}, values);
}

describe.each([
  ['fr', fr, /gauche/, /droite/],
  ['de', de, /links/i, /rechts/i],
  ['it', it, /sinistra/, /destra/],
  ['es', es, /izquierda/, /derecha/],
])('the %s catalogue', (locale, messages, left, right) => {
  const english = formatterFor('en', en);
  const translated = formatterFor(locale, messages);
  const wordings = id =>
    casesOf(en[id]).map(values => ({
      source: english(id, values),
      text: translated(id, values),
    }));

  test('formats every message, and tells apart the cases that English does', () => {
    const faulty = Object.keys(en).filter(id => {
      const all = wordings(id);
      const distinct = side => new Set(all.map(pair => pair[side])).size;
      return (
        all.some(({text}) => /[{}#]/.test(text)) ||
        distinct('text') < distinct('source')
      );
    });
    expect(faulty).toEqual([]);
  });

  test('keeps left and right', () => {
    const turns = Object.keys(en)
      .filter(id => /^guid(e|ance)\./.test(id))
      .flatMap(wordings)
      .filter(({source}) => /left|right/.test(source));
    expect(turns).not.toHaveLength(0);
    const swapped = turns.filter(
      ({source, text}) =>
        /left/.test(source) !== left.test(text) ||
        /right/.test(source) !== right.test(text),
    );
    expect(swapped).toEqual([]);
  });
});
