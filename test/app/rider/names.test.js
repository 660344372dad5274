import { firstNameOf, initialsOf } from '../../../src/i18n/names';

test.each([
  ['Mona Adel', 'Mona'],
  ['Abd El Rahman Fathy', 'Abd El Rahman'],
  ['Abdullah Fathy', 'Abdullah'],
  ['عبد الرحمن فتحي', 'عبد الرحمن'],
])('greets %s as %s', (fullName, firstName) => {
  expect(firstNameOf(fullName)).toBe(firstName);
});

test.each([
  ['mona adel hassan', 'MH'],
  ['Mona', 'M'],
  ['منى عبد الله', 'م ع'],
])('the initials of %s are %s', (fullName, initials) => {
  expect(initialsOf(fullName)).toBe(initials);
});
