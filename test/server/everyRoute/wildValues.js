import * as fc from 'fast-check';

// What SQL, JSON, an address or a text encoding could take for something else.
const AWKWARD_CHARACTERS = [...'aب٣0 \'"\\%$/.\0\n\u202e🚌', '\ud83d'];

// Each passes, or nearly passes, the rule of some field.
const EDGES = [
  ...[null, true, false, '', [], {}, [null], { length: 1 }, { toString: null }],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, 1e21, Number.MAX_VALUE, -Number.MAX_VALUE, Number.MIN_VALUE],
  ...['9'.repeat(15), '9'.repeat(400), 'x'.repeat(2000), '__proto__', 'rejected'],
  ...['2027-02-29', '2000-01-01', '2099-12-31', '0000-01-01', '00:00', '23:59', '24:00'],
  ...['2099-12-31T23:59', '2027-02-07T07:00Z', '0000-01-01T00:00:00+23:59'],
  ...['9999-12-31T23:59:59.999999999-23:59', '00000000-0000-0000-0000-000000000000'],
];

export const awkwardText = fc.string({ unit: fc.constantFrom(...AWKWARD_CHARACTERS) });

export const wildValue = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGES), weight: 4 },
  { arbitrary: awkwardText, weight: 3 },
  fc.uuid(),
  fc.double(),
  fc.jsonValue({ maxDepth: 2 })
);

export const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
