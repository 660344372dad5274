import { search } from '../../domain/search.js';

const NAMES = ['أحمد سمير', 'فاطمة', 'مُصطفى', 'الإسكندرية', 'عبد الله', 'Renée El-Sayed'];

const find = (query) => search(NAMES, query, (name) => name);

test.each([
  ['احمد', 'أحمد سمير'],
  ['سمير احمد', 'أحمد سمير'],
  ['فاطمه', 'فاطمة'],
  ['مصطفي', 'مُصطفى'],
  ['الاسكندريه', 'الإسكندرية'],
  ['عبدالله', 'عبد الله'],
  [' RENEE elsayed', 'Renée El-Sayed'],
])('%j finds %j', (query, name) => {
  expect(find(query)).toEqual([name]);
});

test('an empty search finds everything', () => {
  expect(find(' ')).toEqual(NAMES);
});
