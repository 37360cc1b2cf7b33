// Brings messages/*.json in line with the English in the source. With --check it only reports.
import {readFileSync, readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {extract} from '@formatjs/cli-lib';
import {LANGUAGES} from '../src/frontend/wording/languages';
import {
  translationProblems,
  withoutStale,
  type Catalogue,
} from './messages/catalogues';

const fileOf = (language: string): string => `messages/${language}.json`;
const read = (language: string): Catalogue =>
  JSON.parse(readFileSync(fileOf(language), 'utf8')) as Catalogue;

async function extractEnglish(): Promise<Catalogue> {
  const files = readdirSync('src', {recursive: true, encoding: 'utf8'})
    .filter(file => /(?<!\.test|\.d)\.tsx?$/.test(file))
    .map(file => join('src', file))
    .filter(file => /defaultMessage/.test(readFileSync(file, 'utf8')));
  return JSON.parse(
    await extract(files, {
      format: 'simple',
      throws: true,
      preserveWhitespace: true,
    }),
  ) as Catalogue;
}

async function main(isCheck: boolean): Promise<string[]> {
  const english = await extractEnglish();
  const translatedFrom = read('en');
  return LANGUAGES.flatMap(language => {
    const saved = read(language);
    const current =
      language === 'en'
        ? english
        : withoutStale(saved, translatedFrom, english);
    const isStale = JSON.stringify(saved) !== JSON.stringify(current);
    if (!isCheck)
      writeFileSync(fileOf(language), `${JSON.stringify(current, null, 2)}\n`);
    const problems = translationProblems(current, english);
    if (isCheck && isStale) problems.push('is stale: run "npm run messages"');
    return problems.map(problem => `${fileOf(language)} ${problem}`);
  });
}

void main(process.argv.includes('--check')).then(problems => {
  problems.forEach(problem => console.error(problem));
  process.exitCode = problems.length > 0 ? 1 : 0;
});
