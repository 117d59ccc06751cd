import { en } from '../../src/locales/en';
import { hi } from '../../src/locales/hi';

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listVariables(text: string): string[] {
  return [...new Set(text.match(/{{.+?}}/g))].sort();
}

const english = new Map(flattenTexts(en));
const hindi = new Map(flattenTexts(hi));

// Names and tokens that are the same in both languages.
const SHARED_WORDS = /{{.+?}}|RozKaam|GeoNames|\b[A-Z]{2,}\b/g;

test('Hindi has the keys of English', () => {
  expect([...hindi.keys()].sort()).toEqual([...english.keys()].sort());
});

test('no text is blank', () => {
  expect([...english, ...hindi].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('each Hindi text uses the variables of the English one', () => {
  const mismatches = [...english].filter(
    // English can omit the count from a singular. In Hindi the singular also covers 0.
    ([key, text]) =>
      !key.endsWith('_one') &&
      listVariables(text).join() !== listVariables(hindi.get(key) ?? '').join(),
  );
  expect(mismatches).toEqual([]);
});

test('no Hindi text is left in English', () => {
  const visibleTexts = [...hindi].filter(([key]) => !key.endsWith('.id'));
  const untranslated = visibleTexts.filter(
    ([, text]) =>
      !/\p{Script=Devanagari}/u.test(text) && /[a-z]/i.test(text.replace(SHARED_WORDS, '')),
  );
  expect(untranslated).toEqual([]);
});

test('every singular has a plural', () => {
  const singularKeys = [...english.keys()].filter((key) => key.endsWith('_one'));
  expect(singularKeys.filter((key) => !english.has(key.replace(/_one$/, '_other')))).toEqual([]);
});
