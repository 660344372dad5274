import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ROSTER, scan } from './atTheDoor';
import { manyRiders, rosterOf } from './riders';
import {
  aReceiptToReview,
  aRunningStaffTrip,
  idNumber,
  listOf,
} from '../../../dev/fakeServer/records';
import { MAX_RECEIPT_BYTES } from '../../../domain/limits';
import { SECOND } from '../../../domain/time';
import ListCell from '../../../src/components/ListCell';
import { supervisorWorld } from '../supervisor/supervisorWorld';
import { launch, press, restart, type } from '../support/actions';
import { loseSignal, passTime } from '../support/fakeWorld';

const REVIEW = 'PATCH /receipts/:id';
const PHOTO = 'GET /receipts/:id/image';

/** The list, from a server that drops each receipt from it once it is reviewed. */
const openList = async (receipts = [aReceiptToReview()], options = {}) => {
  const world = await supervisorWorld(options);
  const isPending = ({ id }) =>
    !world.server.requestsTo(REVIEW).some(({ params }) => params.id === id);
  world.server.answer('GET /receipts', () => listOf(receipts.filter(isPending)));
  await launch(world.phone);
  await press(/Review receipts/);
  return world;
};

const openPhotoFrom = async (name) => {
  fireEvent.press(await screen.findByText(name));
  await screen.findByLabelText(`Receipt photo from ${name}`);
};

const openReceipt = async (changes) => {
  const world = await openList([aReceiptToReview(changes)]);
  await openPhotoFrom('Omar Fathy');
  return world;
};

const reviewsSent = (server) => server.requestsTo(REVIEW).map(({ body }) => body);

describe('a receipt', () => {
  test('shows the amount due and how far short the payment is', async () => {
    await openReceipt({ amount: 749.9, amountDue: 900 });

    expect(screen.getByText('EGP 900')).toBeOnTheScreen();
    expect(screen.getByText('EGP 150.10 short')).toBeOnTheScreen();
  });

  test('leaves the list once it is approved', async () => {
    const { server } = await openReceipt();

    await press('Approve');

    expect(await screen.findByText('No receipts to review')).toBeOnTheScreen();
    expect(reviewsSent(server)).toEqual([{ status: 'approved' }]);
  });

  test('does not crash the list when its row reports a size after it has left', async () => {
    await openReceipt();
    const { onLayout } = screen.UNSAFE_getAllByType(ListCell).at(-1).children[0].props;
    await press('Approve');
    await screen.findByText('No receipts to review');

    const reportSize = () => onLayout({ nativeEvent: { layout: { width: 328, height: 72 } } });

    expect(reportSize).not.toThrow();
  });

  test('for another amount is approved only after a question', async () => {
    const { server } = await openReceipt({ amount: 700, amountDue: 900 });

    await press('Approve');
    expect(reviewsSent(server)).toEqual([]);
    await press('Approve anyway');

    expect(reviewsSent(server)).toEqual([{ status: 'approved' }]);
  });

  test('is not rejected without a reason', async () => {
    const { server } = await openReceipt();
    await press('Reject');
    await type('Reason', '   ');

    await press('Reject');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(reviewsSent(server)).toEqual([]);
  });

  test('keeps the typed reason when the rejection fails', async () => {
    const { server } = await openReceipt();
    server.answerAsUsual('GET /receipts');
    server.refuse(REVIEW, 500, 'server_error');
    await press('Reject');
    await type('Reason', 'Blurred');

    await press('Reject');
    await passTime(SECOND);

    expect(reviewsSent(server)).toHaveLength(1);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Blurred');
  });

  test('cannot be decided offline', async () => {
    await loseSignal(await openReceipt());

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
  });
});

describe("a receipt's photo", () => {
  test('is drawn whole from memory, with no disk cache', async () => {
    const { server } = await openList();
    const jpeg = Uint8Array.from({ length: 20_000 }, (_, index) => index % 251);
    server.answer(PHOTO, jpeg.buffer);

    await openPhotoFrom('Omar Fathy');

    expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
      source: { uri: `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}` },
      cachePolicy: 'none',
    });
  });

  test('can be tried again after it fails to load', async () => {
    const { server } = await openList();
    server.refuse(PHOTO, 500, 'server_error');
    await press(/Omar Fathy/);
    await screen.findByText('Retry');
    server.answerAsUsual(PHOTO);

    await press('Retry');

    expect(await screen.findByLabelText('Receipt photo from Omar Fathy')).toBeOnTheScreen();
  });

  test('grows with a pinch', async () => {
    await openReceipt();

    act(() => fireGestureHandler(getByGestureTestId('pinch'), [{ scale: 1 }, { scale: 3 }]));

    expect(screen.getByTestId('zoomed').props.style.transform).toContainEqual({ scale: 3 });
  });

  test('zooms in on a double tap', async () => {
    await openReceipt();

    act(() => fireGestureHandler(getByGestureTestId('double-tap')));

    expect(screen.getByLabelText('Zoom out')).toBeOnTheScreen();
  });
});

test('a 6 MB store keeps 50 offline scans and no photo after ten reviews and a restart', async () => {
  const riders = manyRiders(50);
  const receipts = riders
    .slice(0, 10)
    .map(({ name }, index) => aReceiptToReview({ id: idNumber(index), riderName: name }));
  const world = await openList(receipts, { trips: [aRunningStaffTrip()] });
  world.server.answer(ROSTER, rosterOf(riders));
  world.server.answer(PHOTO, new ArrayBuffer(MAX_RECEIPT_BYTES));
  const writes = jest.spyOn(world.phone.storage.values, 'set');

  for (const { riderName } of receipts) {
    await openPhotoFrom(riderName);
    await passTime(2 * SECOND);
    await press('Approve');
  }
  await press('Back');
  await press('Scan');
  await loseSignal(world);
  for (const rider of riders) await scan(rider);
  await restart(world.phone);

  expect(await screen.findByText('50 waiting to sync')).toBeOnTheScreen();
  const largestWrite = Math.max(...writes.mock.calls.map(([, value]) => value.length));
  expect(largestWrite).toBeLessThan(MAX_RECEIPT_BYTES / 10);
});
