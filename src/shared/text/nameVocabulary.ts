/** The words that names are compared without, or under one spelling. All are as `foldText` gives them. */

/** What a word in a name says the thing is. `lift` is a lift of any type. */
export const TYPES = [
  'piste',
  'lift',
  'chair',
  'gondola',
  'cable',
  'funicular',
  'drag',
  'carpet',
] as const;
export type TypeWord = (typeof TYPES)[number];

function byWord<Meaning extends string>(
  table: Record<Meaning, string>,
): ReadonlyMap<string, Meaning> {
  const rows = Object.entries(table) as [Meaning, string][];
  return new Map(
    rows.flatMap(([meaning, words]) =>
      words.split(' ').map(word => [word, meaning] as const),
    ),
  );
}

export const TYPE_WORDS = byWord<TypeWord>({
  piste: 'piste pista',
  lift: 'lift bahn remontee remonte impianto telemix kombibahn',
  chair:
    'chair chairlift telesiege sesselbahn sessellift doppelsesselbahn doppelsessellift seggiovia telesilla telecadira',
  gondola:
    'gondola telecabine gondel gondelbahn kabinenbahn umlaufbahn einseilumlaufbahn cabinovia ovovia telecabina 3s',
  cable:
    'cablecar cableway telepherique funitel seilbahn luftseilbahn pendelbahn doppelstockbahn funivia funifor teleferico',
  funicular: 'funicular funiculaire standseilbahn funicolare',
  drag: 'draglift tbar teleski telecorde filneige skilift schlepplift schlepper tellerlift tellerschlepplift buegellift bugellift seillift sciovia manovia telesqui telecuerda telearrastre',
  carpet:
    'carpet tapis forderband foerderband zauberteppich tappeto alfombra cinta',
});

/** The trade's abbreviations, which may carry a size: TSD6, 8EUB. */
export const TYPE_CODES = byWord<Exclude<TypeWord, 'piste'>>({
  lift: 'tmx tscd tsdc',
  chair: 'ts tsd tsf ksb dsb sb cld clf segg',
  gondola: 'tc tcd tcp eub mgd cab',
  cable: 'tp tph',
  funicular: 'funi',
  drag: 'tk tkd tke tkf tq sl tlc',
  carpet: 'ct',
});

/** Types in several words, which are closed up before a name is read. */
export const TYPE_PHRASES =
  /\b(?:(chair|drag|ski) (lift)|(cable) (car)|(t) (bar)|(fil) (?:a )?(neige)|(tapis) (?:roulant|neige)|magic (carpet)|(3) (s))\b/g;

/** German closes the type up with the name: Eibergbahn, Sammerlift. */
export const TYPE_ENDING =
  /^(.{3,}?)((?:sessel|gondel|seil|schlepp|teller|ski)?(?:bahn|lift))$/;

/** Articles, and other small words that people leave out. */
export const SMALL_WORDS: ReadonlySet<string> = new Set(
  [
    'the of and',
    'le la les de du des et',
    'der die das dem und',
    'il lo gli di del dell della delle dello dei degli',
    'el los las era dera eth deth',
  ].flatMap(words => words.split(' ')),
);

/** Beside a number, these say only that it is one: n° 2, 1. Sektion. */
export const NUMBERING_WORDS = /^(n|no|nr|sektion|troncon|tronco)$/;
/** After a number, these make it a size: 6 places. */
export const SEAT_WORDS = /^(places|pl|posti|plazas|seater)$/;

/** These say only how a lift is built. */
export const BUILD_WORDS =
  /^((bi|tri|quadri|esa|otto)posto|debrayable|desembragable|kuppelbare?|transportadora)$/;
/** A sector's letter and a number, which a resort puts before a lift's name: "B3 Idjochbahn". */
export const LIFT_CODE = /^([a-z]\d{1,2}[a-z]?)\b\W*(?=\S.*\p{L}{3})/iu;

export const SPELLINGS = byWord({
  saint: 'st ste sainte sankt san santa sta',
  mont: 'mt',
  grand: 'gd',
  grande: 'gde',
  boulevard: 'bd bld blvd',
  express: 'exp',
  toilet: 'wc toilets toilette toilettes toiletten aseos',
  premier: '1er 1ers 1ere 1eres premiers premiere premieres',
  2: 'deux two zwei',
  3: 'trois three drei tre',
  4: 'quatre four vier quattro',
});

export const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x'.split(' ');
