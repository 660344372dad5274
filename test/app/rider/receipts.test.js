import { screen } from '@testing-library/react-native';

import { homeWith, UNPAID } from './riderWorld';
import { aLine, aReceipt, aSubscription, aUser, listOf } from '../../../dev/fakeServer/records';
import { SECOND } from '../../../domain/time';
import { press, restart, signInWithPassword, type } from '../support/actions';
import { loseSignal, passTime } from '../support/fakeWorld';
import { signOut } from '../support/signInActions';

const UPLOAD = 'POST /subscriptions/:id/receipt';

const openUpload = async (options) => {
  const world = await homeWith([UNPAID], options);
  await press('Upload receipt');
  return world;
};

const fillReceipt = async ({ amount = '850', reference = '771204' } = {}) => {
  await type('Amount paid', amount);
  await type('Reference number', reference);
  await press('Camera');
};

const sentValues = (server, name) => server.requestsTo(UPLOAD).map(({ body }) => body.get(name));

const sendWithNoReply = async (server) => {
  server.hang(UPLOAD);
  await press('Send receipt');
  await passTime(15 * SECOND);
  server.answerAsUsual(UPLOAD);
};

describe('Upload receipt', () => {
  test("shows the amount due and the organization's payment note", async () => {
    const organization = { ...aUser().organization, paymentNote: 'Pay at window 4.' };

    await openUpload({ user: { organization } });

    expect(screen.getByText('EGP 900')).toBeOnTheScreen();
    expect(screen.getByText('Pay at window 4.')).toBeOnTheScreen();
  });

  test.each(['١٬٥٠٠٫٥٠', '1,500.50'])('sends the amount %s as 1500.5', async (amount) => {
    const { server } = await openUpload();
    await fillReceipt({ amount });

    await press('Send receipt');

    expect(sentValues(server, 'amount')).toEqual(['1500.5']);
  });

  test('sends nothing without a photo', async () => {
    const { server } = await openUpload();
    await type('Reference number', '771204');

    await press('Send receipt');

    expect(screen.getByText('Add a photo of the receipt first.')).toBeOnTheScreen();
    expect(server.requestsTo(UPLOAD)).toEqual([]);
  });

  test('warns before a renewal is paid on a line that takes none', async () => {
    const answers = { 'GET /lines/:id': aLine({ active: false }) };
    await homeWith([aSubscription({ endAt: '2027-02-08' })], { answers });

    await press('Renew');

    expect(await screen.findByText(/This line is not taking renewals/)).toBeOnTheScreen();
  });

  test('offers Settings when the camera is denied', async () => {
    const { phone } = await openUpload();
    phone.photos.denyCamera();
    await press('Camera');

    await press('Open settings');

    expect(phone.system.openSettings).toHaveBeenCalled();
  });

  test('says when a photo could not be read', async () => {
    const { phone } = await openUpload();
    phone.photos.pick.mockRejectedValueOnce(new Error('Could not load the image'));

    await press('Gallery');

    expect(screen.getByText(/That photo could not be saved/)).toBeOnTheScreen();
  });

  test('shows Pending review once sent, even if the list cannot be read again', async () => {
    const { server } = await openUpload();
    await fillReceipt();
    server.hang('GET /subscriptions');

    await press('Send receipt');

    expect(await screen.findByText('Pending review')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  test('is kept when the upload fails, and survives a restart', async () => {
    const { phone, server } = await openUpload();
    await fillReceipt({ amount: '850', reference: '771204' });
    await sendWithNoReply(server);

    await restart(phone);
    await press('Open draft');

    expect(screen.getByLabelText('Amount paid')).toHaveDisplayValue('850');
    expect(screen.getByLabelText('Reference number')).toHaveDisplayValue('771204');
    expect(screen.getByLabelText('Receipt photo')).toBeOnTheScreen();
  });

  test('waits for its rider through a sign-out', async () => {
    const { server } = await openUpload();
    await type('Reference number', '771204');
    await press('Back');
    await signOut();

    await signInWithPassword(server.user);
    await press('Not now');

    expect(await screen.findByText(/Your receipt has not been sent/)).toBeOnTheScreen();
  });

  test('can be written with no signal, but not sent', async () => {
    await loseSignal(await openUpload());

    await fillReceipt();

    expect(screen.getByText(/Saved as a draft/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send receipt' })).toBeDisabled();
  });

  test('carries the same id each time it is sent', async () => {
    const { server } = await openUpload();
    await fillReceipt();
    await sendWithNoReply(server);
    await passTime(5 * SECOND);

    await press('Send receipt');

    const [firstId, secondId] = sentValues(server, 'id');
    expect(firstId).toHaveLength(36);
    expect(secondId).toBe(firstId);
  });

  test('is dropped once the list shows that only the reply was lost', async () => {
    const { phone, server } = await openUpload();
    await fillReceipt();
    await sendWithNoReply(server);
    const receipts = [aReceipt({ id: sentValues(server, 'id')[0] })];
    server.answer(
      'GET /subscriptions',
      listOf([{ ...UNPAID, status: 'pending_review', receipts }])
    );
    await passTime(10 * SECOND);

    await restart(phone);

    expect(await screen.findByText('Pending review')).toBeOnTheScreen();
    expect(phone.photos.files.size).toBe(0);
  });

  test('returns with its amount, reference and photo when the app is killed at the camera', async () => {
    const { phone } = await openUpload();
    phone.photos.dieDuringNextPick();
    await fillReceipt({ amount: '850', reference: '771204' });

    await restart(phone);

    expect(await screen.findByLabelText('Amount paid')).toHaveDisplayValue('850');
    expect(screen.getByLabelText('Reference number')).toHaveDisplayValue('771204');
    expect(screen.getByLabelText('Receipt photo')).toBeOnTheScreen();
  });

  test("stores its photo's name, not its path or bytes", async () => {
    const { phone, server } = await openUpload();

    await press('Camera');

    const [photo] = phone.photos.files;
    const stored = await phone.storage.getItem(`saved/${server.user.id}/receiptDrafts`);
    expect(JSON.parse(stored)).toEqual({ [UNPAID.id]: { id: expect.any(String), photo } });
  });

  test('says when the phone could not store it', async () => {
    const { phone } = await openUpload();
    phone.storage.capacity = 0;

    await type('Reference number', '771204');

    expect(screen.getByText(/This phone could not save that/)).toBeOnTheScreen();
  });
});

describe("a draft's photo file", () => {
  test('is deleted when another replaces it', async () => {
    const { phone } = await openUpload();
    await press('Camera');
    const [first] = phone.photos.files;

    await press('Gallery');

    expect([...phone.photos.files]).toEqual([expect.not.stringMatching(first)]);
  });

  test('is kept when the camera is closed without another', async () => {
    const { phone } = await openUpload();
    await press('Camera');
    phone.photos.pick.mockResolvedValueOnce(null);

    await press('Camera');

    expect(phone.photos.files.size).toBe(1);
  });

  test('is deleted once the receipt is sent', async () => {
    const { phone } = await openUpload();
    await fillReceipt();

    await press('Send receipt');

    expect(phone.photos.files.size).toBe(0);
  });

  test('is deleted with its draft', async () => {
    const { phone } = await openUpload();
    await press('Camera');
    await press('Delete draft');

    await press('Delete');

    expect(phone.photos.files.size).toBe(0);
  });
});
