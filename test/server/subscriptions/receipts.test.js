import sharp from 'sharp';

import { MAX_RECEIPT_BYTES } from '../../../domain/limits.js';
import { RATES } from '../../../server/http/createRateLimits.js';
import { inPhotoQueue, PHOTO_QUEUE } from '../../../server/subscriptions/receiptPhoto.js';
import { newSupervisor } from '../../support/lines.js';
import { whileQueueIsFull } from '../../support/parallel.js';
import { server, setUpServer } from '../../support/server.js';
import {
  approve,
  attemptUpload,
  blankPhoto,
  pendingReceipt,
  subscriptionOf,
  unpaidRider,
  uploadReceipt,
} from '../../support/subscriptions.js';

setUpServer();

let rider;

beforeEach(async () => {
  rider = await unpaidRider();
});

const fetchAsRider = async (path, { headers, ...request } = {}) =>
  fetch(server.url + path, {
    ...request,
    headers: { ...headers, Authorization: `Bearer ${await rider.accessToken()}` },
  });

const postForm = async (request) => {
  const path = `/subscriptions/${rider.subscription.id}/receipt`;
  const response = await fetchAsRider(path, { method: 'POST', ...request });
  return response.json();
};

const storedCopyOf = async (image) => {
  const receipt = await uploadReceipt(rider, { image });
  const response = await fetchAsRider(`/receipts/${receipt.id}/image`);
  return sharp(Buffer.from(await response.arrayBuffer())).metadata();
};

test('puts the subscription under review', async () => {
  const receipt = await uploadReceipt(rider);

  expect(await subscriptionOf(rider)).toMatchObject({
    status: 'pending_review',
    receipts: [receipt],
  });
});

test('reads an amount and a reference typed in Arabic digits', async () => {
  const receipt = await uploadReceipt(rider, { amount: '١٬٥٠٠٫٥٠', reference: ' ٤٤٧١ ' });

  expect(receipt).toMatchObject({ amount: 1500.5, reference: '4471' });
});

test('does not take a draft sent again after its approval for a renewal', async () => {
  const receipt = await uploadReceipt(rider);
  await approve(rider.line, receipt);

  await uploadReceipt(rider, { id: receipt.id });

  expect(await subscriptionOf(rider)).toMatchObject({ receipts: [{ status: 'approved' }] });
});

test('refuses a second receipt while one awaits review', async () => {
  await uploadReceipt(rider);

  const { body } = await attemptUpload(rider);

  expect(body.code).toBe('receipt_pending');
});

test("changes nothing when given the id of someone else's receipt", async () => {
  const { id } = await pendingReceipt({ line: rider.line });

  const { status } = await attemptUpload(rider, { id });

  expect(status).toBe(404);
  expect(await subscriptionOf(rider)).toEqual(rider.subscription);
});

test('turns a photo upright as its EXIF says', async () => {
  const sideways = blankPhoto({ width: 80, height: 60 }).withMetadata({ orientation: 6 });

  const stored = await storedCopyOf(await sideways.jpeg().toBuffer());

  expect(stored).toMatchObject({ width: 60, height: 80 });
});

test('drops where a photo was taken', async () => {
  const located = blankPhoto().withExif({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 2/1 0/1' },
  });

  const stored = await storedCopyOf(await located.jpeg().toBuffer());

  expect(stored.exif).toBeUndefined();
});

test.each(['png', 'webp'])('keeps a %s screenshot as a JPEG', async (format) => {
  const stored = await storedCopyOf(await blankPhoto().toFormat(format).toBuffer());

  expect(stored.format).toBe('jpeg');
});

test.each([
  ['a PDF', () => Buffer.from('%PDF-1.7')],
  ['an empty file', () => Buffer.alloc(0)],
  ['a drawing', () => Buffer.from('<svg width="60" height="80"></svg>')],
  [
    'a photo cut short',
    async () => (await blankPhoto({ width: 600 }).jpeg().toBuffer()).subarray(0, -100),
  ],
  [
    'a small file of too many pixels',
    () => blankPhoto({ width: 5100, height: 5100 }).jpeg().toBuffer(),
  ],
])('refuses %s', async (_, makeImage) => {
  const { body } = await attemptUpload(rider, { image: await makeImage() });

  expect(body.code).toBe('image_invalid');
});

test('refuses a photo over the size limit', async () => {
  const reply = await attemptUpload(rider, { image: Buffer.alloc(MAX_RECEIPT_BYTES + 1) });

  expect(reply).toMatchObject({ status: 413, body: { code: 'too_large' } });
});

test('asks a rider who has sent too many photos to wait', async () => {
  for (let sent = 0; sent < RATES.receiptsByUser.points; sent++) {
    await server.services.rateLimits.receiptsByUser.spend(rider.id);
  }

  const { body } = await attemptUpload(rider);

  expect(body.code).toBe('too_many_requests');
});

test('asks a rider to wait while the queue of photos is full', async () => {
  const { body } = await whileQueueIsFull(inPhotoQueue, PHOTO_QUEUE, () => attemptUpload(rider));

  expect(body.code).toBe('too_many_requests');
});

test('names a missing photo', async () => {
  const form = new FormData();
  form.append('amount', '600');
  form.append('reference', 'TX-1');

  const body = await postForm({ body: form });

  expect(body.fields).toEqual({ image: 'required' });
});

test.each([
  ['with no boundary', 'multipart/form-data'],
  ['that breaks off', 'multipart/form-data; boundary=edge'],
])('refuses a form %s', async (_, contentType) => {
  const body = await postForm({
    headers: { 'Content-Type': contentType },
    body: '--edge\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\nabc',
  });

  expect(body.code).toBe('invalid_input');
});

test("shows a photo to the line's supervisor", async () => {
  const receipt = await uploadReceipt(rider);
  const supervisor = await newSupervisor({ line: rider.line });

  const reply = await supervisor.attempt(`GET /receipts/${receipt.id}/image`);

  expect(reply).toMatchObject({ status: 200, headers: { 'content-type': 'image/jpeg' } });
});
