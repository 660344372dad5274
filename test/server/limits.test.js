import * as limits from '../../domain/limits.js';
import { addDaysTo } from '../../domain/time.js';
import { TODAY } from '../support/clock.js';
import { withField } from '../support/everyRoute/fields.js';
import { send, validRequest } from '../support/everyRoute/requests.js';
import { newScene } from '../support/everyRoute/scene.js';
import { setUpServer, visitor } from '../support/server.js';
import { tryRefresh } from '../support/signIn.js';
import { newScan, sendScans } from '../support/subscriptions.js';

setUpServer();

let scene;

beforeAll(async () => {
  scene = await newScene();
});

const letters = (count) => 'م'.repeat(count);
const daysAhead = (count) => addDaysTo(TODAY, count);

test.each([
  ['PATCH /account', 'name', limits.MAX_NAME_LENGTH, letters, 'too_long'],
  ['POST /notices', 'text', limits.MAX_MESSAGE_LENGTH, letters, 'too_long'],
  ['POST /trips/:id/cancel', 'reason', limits.MAX_MESSAGE_LENGTH, letters, 'too_long'],
  ['PATCH /admin/organization', 'paymentNote', limits.MAX_MESSAGE_LENGTH, letters, 'too_long'],
  [
    'POST /subscriptions/:id/receipt',
    'reference',
    limits.MAX_REFERENCE_LENGTH,
    letters,
    'too_long',
  ],
  ['POST /auth/register', 'password', limits.MAX_PASSWORD_LENGTH, letters, 'too_long'],
  ['POST /admin/lines', 'number', limits.MAX_LINE_NUMBER, Number, 'too_large'],
  [
    'PATCH /admin/stops/:id',
    'scheduledOffsetMin',
    limits.MAX_STOP_OFFSET_MINUTES,
    Number,
    'too_large',
  ],
  ['PATCH /admin/plans/:id', 'price', limits.MAX_AMOUNT, Number, 'too_large'],
  ['PATCH /admin/plans/:id', 'durationDays', limits.MAX_PLAN_DAYS, Number, 'too_large'],
  ['POST /admin/lines/:id/trips', 'repeat.until', limits.MAX_TERM_DAYS, daysAhead, 'term_too_long'],
])('%s takes its %s up to %i and no further', async (route, field, limit, valueOf, problem) => {
  const request = await validRequest(route, scene);
  const sendWith = (size) => send(withField(request, ['body', ...field.split('.')], valueOf(size)));

  expect((await sendWith(limit + 1)).body.fields).toEqual({ [field]: problem });
  expect((await sendWith(limit)).status).toBe(200);
});

test('refuses an oversized token', async () => {
  const { body } = await tryRefresh({ refreshToken: letters(limits.MAX_TOKEN_LENGTH + 1) });

  expect(body.fields).toEqual({ refreshToken: 'too_long' });
});

test('refuses an oversized body', async () => {
  const reply = await visitor.attempt('POST /auth/login', {
    phone: '1'.repeat(limits.MAX_JSON_BYTES),
  });

  expect(reply).toMatchObject({ status: 413, body: { code: 'too_large' } });
});

test('has room in a body for a full batch of scans', async () => {
  const { trip, rider } = scene;
  const pass = { passToken: rider.passToken, subscriptionId: rider.subscription.id };
  const scans = Array.from({ length: limits.MAX_SCANS_PER_BATCH }, () => newScan(trip, pass));

  expect(await sendScans(trip, scans)).toHaveLength(limits.MAX_SCANS_PER_BATCH);
});
