import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import i18n from '../../src/i18n';
import * as ar from '../../src/i18n/ar';
import * as en from '../../src/i18n/en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const ARABIC_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];

const keysOf = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key : keysOf(value, `${prefix}${key}.`)
  );

const stemsOf = (keys) => [...new Set(keys.map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();

const matchesIn = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => [...readFileSync(path.join(folder, file), 'utf8').matchAll(pattern)])
    .map(([, match]) => match);

const lackingText = (keys) => {
  const known = keysOf(en);
  return keys.filter((key) => !known.some((each) => each === key || each.startsWith(`${key}_`)));
};

test('every string is in both languages', () => {
  expect(stemsOf(keysOf(ar))).toEqual(stemsOf(keysOf(en)));
});

test('every Arabic plural has its six forms', () => {
  const plurals = stemsOf(keysOf(en).filter((key) => key.endsWith('_other')));
  const needed = plurals.flatMap((stem) => ARABIC_FORMS.map((form) => `${stem}_${form}`));

  expect(keysOf(ar)).toEqual(expect.arrayContaining(needed));
});

test('every string that the app names exists', () => {
  expect(lackingText(matchesIn('src', /\bt\('([\w.]+)'/g))).toEqual([]);
});

test('every refusal of the server has words in the app', () => {
  const codes = matchesIn('server', /new Refusal\(\s*\d+,\s*'(\w+)'/g);

  expect(lackingText(codes.map((code) => `errors.${code}`))).toEqual([]);
});

test.each([
  [0, 'zero', 'أقل من دقيقة'],
  [1, 'one', 'دقيقة واحدة'],
  [2, 'two', 'دقيقتان'],
  [3, 'few', '3 دقائق'],
  [11, 'many', '11 دقيقة'],
  [100, 'other', '100 دقيقة'],
])(
  'says %i minutes in the Arabic form "%s" with no built-in plural rules',
  (count, form, words) => {
    const said = i18n.t('common.minutes', { count, lng: 'ar', returnDetails: true });

    expect(said).toMatchObject({ exactUsedKey: `common.minutes_${form}`, res: words });
  }
);
