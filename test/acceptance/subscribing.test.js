import { screen } from '@testing-library/react-native';

import { phoneOf } from './support/realPhone';
import { choose, launch, press, select, type } from '../app/support/actions';
import { governorateNamed, newLine } from '../support/lines';
import { newRider } from '../support/people';
import { setUpServer } from '../support/server';
import { pendingReceipt, reject, subscriptionOf, unpaidRider } from '../support/subscriptions';

setUpServer();

const openAppInCairo = async (rider) => {
  const cairo = await governorateNamed('Cairo');
  await rider.call('PATCH /account', { governorateId: cairo.id });
  const phone = await phoneOf(rider);
  await launch(phone);
  return phone;
};

const fillReceipt = async ({ amount = '600', reference = 'TX-2002' } = {}) => {
  await press('Camera');
  await type('Amount paid', amount);
  await type('Reference number', reference);
};

describe('Governorate filter', () => {
  let organization;

  beforeAll(async () => {
    ({ organization } = await newLine({ name: 'Nasr City', governorate: 'Cairo' }));
    await newLine({ organization, name: 'Dokki', governorate: 'Giza' });
    await newLine({ name: 'Another university', governorate: 'Cairo' });
  });

  test("lists only the organization's lines in the chosen governorate", async () => {
    await openAppInCairo(await newRider({ organization }));

    await press('Lines');

    expect(await screen.findByText('Nasr City')).toBeOnTheScreen();
    expect(screen.queryByText('Dokki')).not.toBeOnTheScreen();
    expect(screen.queryByText('Another university')).not.toBeOnTheScreen();
  });

  test('refreshes the list when the governorate is changed', async () => {
    await openAppInCairo(await newRider({ organization }));
    await press('Lines');
    await screen.findByText('Nasr City');

    await press('Change governorate');
    await type('Search', 'Giza');
    await choose('Giza');
    await press('Save');

    expect(await screen.findByText('Dokki')).toBeOnTheScreen();
    expect(screen.queryByText('Nasr City')).not.toBeOnTheScreen();
  });
});

describe('Subscribe and upload', () => {
  test('shows the subscription as pending review', async () => {
    const line = await newLine({ name: 'Nasr City' });
    const rider = await newRider({ organization: line.organization });
    await openAppInCairo(rider);

    await press('Browse lines');
    await press(/Nasr City/);
    await press('Subscribe');
    await select('Pickup stop', 'B');
    await select('Drop-off stop', 'D');
    await press('Continue to payment');
    await fillReceipt({ amount: '١٬٥٠٠٫٥٠', reference: '٧٧١٢٠٤' });
    await press('Send receipt');

    expect(await screen.findByText('Pending review')).toBeOnTheScreen();
    expect(await subscriptionOf(rider)).toMatchObject({
      status: 'pending_review',
      pickupStopName: 'B',
      receipts: [{ amount: 1500.5, reference: '771204' }],
    });
  });

  test('makes one receipt of a draft that arrives twice', async () => {
    const rider = await unpaidRider();
    const { http } = (await openAppInCairo(rider)).server;
    await press('Upload receipt');
    await fillReceipt();
    const send = http.request;
    http.request = (request) => send(request).then(() => send(request));

    await press('Send receipt');

    expect(await screen.findByText('Receipt sent for review')).toBeOnTheScreen();
    expect((await subscriptionOf(rider)).receipts).toHaveLength(1);
  });
});

describe('Rejection and re-upload', () => {
  const openRejectedReceipt = async (reason) => {
    const receipt = await pendingReceipt();
    await reject(receipt.line, receipt, reason);
    await openAppInCairo(receipt.rider);
    await press('My subscriptions & receipts');
    return receipt.rider;
  };

  test('shows the rider the reason and Re-upload', async () => {
    await openRejectedReceipt('The amount is cut off');

    expect(await screen.findByText(/The amount is cut off/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Re-upload' })).toBeEnabled();
  });

  test('returns the subscription to pending review on re-uploading', async () => {
    const rider = await openRejectedReceipt();

    await press('Re-upload');
    await fillReceipt();
    await press('Send receipt');

    expect(await screen.findByText('Pending review')).toBeOnTheScreen();
    expect(await subscriptionOf(rider)).toMatchObject({ status: 'pending_review' });
  });
});
