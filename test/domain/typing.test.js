import * as field from '../../domain/schemas/fields.js';

const problemWith = (schema, typed) => schema.safeParse(typed).error.issues[0].message;

test.each([
  '01000000001',
  '٠١٠٠٠٠٠٠٠٠١',
  '۰۱۰۰۰۰۰۰۰۰۱',
  '010 0000 0001',
  '(010) 0000-0001',
  '+20 100 000 0001',
  '+20 0100 000 0001',
  '00201000000001',
  '201000000001',
  '\u202A+20 10 00000001\u202C',
])('reads the phone number %j', (typed) => {
  expect(field.phone.parse(typed)).toBe('+201000000001');
});

test.each(['0100000', '0223456789', 'my phone'])('refuses %j as a mobile number', (typed) => {
  expect(problemWith(field.phone, typed)).toBe('phone_invalid');
});

test.each(['012345', '٠١٢٣٤٥', ' 012 345\n', '012-345'])('reads the code %j', (typed) => {
  expect(field.digitCode(6).parse(typed)).toBe('012345');
});

test.each([
  1500.5,
  '1500.50',
  '1,500.50',
  '١٬٥٠٠٫٥٠',
  '1500,5',
  '1.500,50',
  '1500. 50',
  'EGP 1 500.50',
  '1500.5 جنية مصرى',
  '١٥٠٠٫٥ ج.م',
])('reads the amount %j', (typed) => {
  expect(field.amount.parse(typed)).toBe(1500.5);
});

test('reads a comma before three digits as thousands', () => {
  expect(field.amount.parse('1,500')).toBe(1500);
});

test.each(['1.500', '15,00,0', '-5', '0', '1e3', 'a lot'])('refuses the amount %j', (typed) => {
  expect(problemWith(field.amount, typed)).toBe('amount_invalid');
});

test.each(['150 50', '150 جنيه 50'])('does not join the two numbers of %j', (typed) => {
  expect(problemWith(field.amount, typed)).toBe('amount_invalid');
});

test('leaves a password as typed', () => {
  expect(field.newPassword.parse(' ١٢٣٤ Abcd ')).toBe(' ١٢٣٤ Abcd ');
});

test('tidies the spaces and invisible marks of a pasted name', () => {
  expect(field.name.parse('\u200F منى\u00A0 عادل\u0000\n')).toBe('منى عادل');
});

test('counts a name of spaces as missing', () => {
  expect(problemWith(field.name, '   ')).toBe('required');
});

test('keeps the line breaks of a message', () => {
  expect(field.message.parse('Gate 2 today.\r\nSorry!')).toBe('Gate 2 today.\nSorry!');
});

test('drops half of an emoji from a message, and keeps a whole one', () => {
  expect(field.message.parse('Fog 🚌🚌'.slice(0, -1))).toBe('Fog 🚌');
});
