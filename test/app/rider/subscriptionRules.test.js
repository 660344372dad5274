import { aReceipt, aSubscription, BADGE } from '../../../dev/fakeServer/records';
import { nextStepOf, statusOn, subscriptionsForHome } from '../../../src/state/subscriptionRules';

const today = '2027-02-07';
const inReview = [aReceipt({ status: 'pending' })];
const rejected = [aReceipt({ status: 'rejected' })];

describe('the status of a saved subscription', () => {
  test('is active on its last day', () => {
    expect(statusOn(aSubscription({ endAt: today }), today)).toBe('active');
  });

  test('is expired the day after', () => {
    expect(statusOn(aSubscription({ endAt: '2027-02-06' }), today)).toBe('expired');
  });

  test('is pending review if it ended while its renewal was in review', () => {
    const subscription = aSubscription({ endAt: '2027-02-06', receipts: inReview });

    expect(statusOn(subscription, today)).toBe('pending_review');
  });
});

describe('the next step', () => {
  test.each([
    ['an unpaid subscription', 'pay', { status: 'pending_payment', endAt: null }],
    ['one in review', 'wait', { status: 'pending_review', endAt: null, receipts: inReview }],
    ['a rejected one', 'reupload', { status: 'rejected', endAt: null, receipts: rejected }],
    ['an expired one', 'renew', { status: 'expired', endAt: '2027-02-06' }],
    ['one that ends in a week', 'renewSoon', { endAt: '2027-02-14' }],
    ['one that ends in eight days', null, { endAt: '2027-02-15' }],
    ['a renewal in review', 'wait', { endAt: '2027-02-08', receipts: inReview }],
    ['a rejected renewal', 'reupload', { receipts: rejected }],
    ['a cancelled one', null, { status: 'cancelled', endAt: null, receipts: inReview }],
  ])('of %s is %s', (name, step, changes) => {
    expect(nextStepOf(aSubscription(changes), { today, hasDraft: false })).toBe(step);
  });
});

describe("Home's cards", () => {
  const morning = aSubscription({ lineId: 'morning' });
  const evening = aSubscription({ lineId: 'evening', line: { ...BADGE, direction: 'from_site' } });
  const cardsAt = (time, subscriptions) => subscriptionsForHome(subscriptions, { today, time });

  test('lead with the way there in the morning', () => {
    expect(cardsAt('06:45', [evening, morning])).toEqual([morning, evening]);
  });

  test('lead with the way back in the afternoon', () => {
    expect(cardsAt('15:00', [morning, evening])).toEqual([evening, morning]);
  });

  test('put an active subscription before an unpaid one', () => {
    const unpaid = { ...morning, status: 'pending_payment' };

    expect(cardsAt('06:45', [unpaid, evening])).toEqual([evening, unpaid]);
  });

  test('leave out a cancelled subscription', () => {
    expect(cardsAt('06:45', [aSubscription({ status: 'cancelled' })])).toEqual([]);
  });

  test('leave out one that another on its line has replaced', () => {
    const replaced = { ...morning, status: 'rejected' };

    expect(cardsAt('06:45', [replaced, morning])).toEqual([morning]);
  });

  test('leave out one that ended over a month ago', () => {
    const ended = aSubscription({ status: 'expired', endAt: '2027-01-01' });

    expect(cardsAt('06:45', [ended])).toEqual([]);
  });
});
