import { PAGE_SIZE } from '../../../domain/limits.js';
import { DAY } from '../../../domain/time.js';
import { inTransaction } from '../../../server/database/query.js';
import { at, clock, START } from '../../support/clock.js';
import { newRider } from '../../support/people.js';
import { callerWith, runJobs, server, setUpServer } from '../../support/server.js';
import { subscribedRider } from '../../support/subscriptions.js';

setUpServer();

let rider;

beforeEach(async () => {
  rider = await newRider({ locale: 'en' });
});

const sendAlert = (title, details) =>
  inTransaction(server.pool, (db) => {
    const text = { ar: 'تنبيه', en: title };
    return server.services.pushGateway.send([rider.id], text, text, {
      db,
      kind: 'notice',
      ...details,
    });
  });

const titlesIn = ({ items }) => items.map((item) => item.title);

const backgroundCheck = async () => {
  const { inboxToken } = await rider.call('POST /inbox/token');
  return callerWith(inboxToken);
};

test('pages from the newest alert to the oldest', async () => {
  for (let number = 1; number <= PAGE_SIZE + 2; number++) await sendAlert(`Alert ${number}`);
  const firstPage = await rider.call('GET /inbox');

  const lastPage = await rider.call(`GET /inbox?after=${firstPage.next}`);

  expect(titlesIn(lastPage)).toEqual(['Alert 2', 'Alert 1']);
  expect(lastPage.next).toBeNull();
});

test('refuses a cursor that is not one', async () => {
  const { body } = await rider.attempt('GET /inbox?after=99999999999999999999');

  expect(body.code).toBe('invalid_input');
});

test('follows a change of language', async () => {
  await sendAlert('Alert');

  await rider.call('PATCH /account', { locale: 'ar' });

  expect(titlesIn(await rider.call('GET /inbox'))).toEqual(['تنبيه']);
});

test('marks an alert and the older ones read, but not a newer one', async () => {
  for (const title of ['Older', 'Seen', 'Newer']) await sendAlert(title);
  const { items } = await rider.call('GET /inbox');

  await rider.call('POST /inbox/read', { upTo: items[1].id });

  const readAt = START.toISOString();
  expect(await rider.call('GET /inbox')).toMatchObject({
    unreadCount: 1,
    items: [{ readAt: null }, { readAt }, { readAt }],
  });
});

test("leaves other people's older alerts unread", async () => {
  const classmate = await subscribedRider();
  await sendAlert('Alert');
  const { items } = await rider.call('GET /inbox');

  await rider.call('POST /inbox/read', { upTo: items[0].id });

  expect(await classmate.call('GET /inbox')).toMatchObject({ unreadCount: 1 });
});

test('keeps an alert whose moment has passed from the background check', async () => {
  const check = await backgroundCheck();
  await sendAlert('Bus near', { expiresAt: at('07:00') });
  await sendAlert('New timetable');
  clock.advance(7 * DAY);

  expect(titlesIn(await check.call('GET /inbox/unread'))).toEqual(['New timetable']);
});

test('keeps a read alert from the background check', async () => {
  const check = await backgroundCheck();
  await sendAlert('Alert');
  const { items } = await rider.call('GET /inbox');

  await rider.call('POST /inbox/read', { upTo: items[0].id });

  expect(titlesIn(await check.call('GET /inbox/unread'))).toEqual([]);
});

test('sweeps alerts after 90 days', async () => {
  clock.advance(-91 * DAY);
  await sendAlert('91 days old');
  clock.advance(2 * DAY);
  await sendAlert('89 days old');
  clock.set(START);

  await runJobs();

  expect(titlesIn(await rider.call('GET /inbox'))).toEqual(['89 days old']);
});
