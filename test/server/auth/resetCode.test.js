import { MINUTE, SECOND } from '../../../domain/time.js';
import { clock } from '../../support/clock.js';
import { countBy, inParallel } from '../../support/parallel.js';
import { newRider } from '../../support/people.js';
import { setUpServer } from '../../support/server.js';
import {
  codeSentTo,
  requestCode,
  resetTokenFor,
  tryCode,
  tryFingerprint,
  tryLogin,
  tryNewPassword,
  tryWrongCode,
  turnOnFingerprint,
} from '../../support/signIn.js';

setUpServer();

const VOID = { status: 400, body: { code: 'code_void', triesLeft: 0 } };

const riderWithCode = async () => {
  const rider = await newRider();
  await requestCode(rider);
  return { ...rider, code: codeSentTo(rider) };
};

describe('a code', () => {
  test('has three tries left after two wrong ones', async () => {
    const rider = await riderWithCode();
    await tryWrongCode(rider);

    const { body } = await tryWrongCode(rider);

    expect(body).toMatchObject({ code: 'wrong_code', triesLeft: 3, retryInSeconds: 60 });
  });

  test('works on the fifth try', async () => {
    const rider = await riderWithCode();

    await inParallel(4, () => tryWrongCode(rider));

    expect(await tryCode(rider, rider.code)).toMatchObject({ status: 200 });
  });

  test('is void after five wrong tries', async () => {
    const rider = await riderWithCode();

    await inParallel(5, () => tryWrongCode(rider));

    expect(await tryCode(rider, rider.code)).toMatchObject(VOID);
  });

  test.each([
    { seconds: 899, status: 429 },
    { seconds: 900, status: 200 },
  ])('asked for $seconds s after five wrong tries gets a $status', async ({ seconds, status }) => {
    const rider = await riderWithCode();
    await inParallel(5, () => tryWrongCode(rider));

    clock.advance(seconds * SECOND);

    expect(await requestCode(rider)).toMatchObject({ status });
  });

  test('counts each try once when fifty come together', async () => {
    const rider = await riderWithCode();

    const replies = await inParallel(50, () => tryWrongCode(rider));

    expect(countBy(replies, ({ body }) => body.triesLeft)).toEqual({
      4: 1,
      3: 1,
      2: 1,
      1: 1,
      0: 46,
    });
  });

  test('works until its ten minutes are over', async () => {
    const rider = await riderWithCode();

    clock.advance(10 * MINUTE - SECOND);

    expect(await tryCode(rider, rider.code)).toMatchObject({ status: 200 });
  });

  test('is void after ten minutes', async () => {
    const rider = await riderWithCode();

    clock.advance(10 * MINUTE);

    expect(await tryCode(rider, rider.code)).toMatchObject(VOID);
  });

  test('is void once it has been used', async () => {
    const rider = await riderWithCode();

    await tryCode(rider, rider.code);

    expect(await tryCode(rider, rider.code)).toMatchObject(VOID);
  });

  test('can be typed in Arabic digits', async () => {
    const rider = await riderWithCode();

    const typed = rider.code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

    expect(await tryCode(rider, typed)).toMatchObject({ status: 200 });
  });
});

describe('a reset token', () => {
  test('replaces the password', async () => {
    const rider = await newRider();

    await tryNewPassword(await resetTokenFor(rider), 'a new password');

    expect(await tryLogin(rider, 'a new password')).toMatchObject({ status: 200 });
    expect(await tryLogin(rider)).toMatchObject({ status: 401 });
  });

  test('ends every fingerprint credential', async () => {
    const rider = await newRider();
    const fingerprint = await turnOnFingerprint(rider);

    await tryNewPassword(await resetTokenFor(rider));

    expect(await tryFingerprint(fingerprint)).toMatchObject({ status: 401 });
  });

  test('works once, even when its uses come together', async () => {
    const resetToken = await resetTokenFor(await newRider());

    const replies = await inParallel(5, () => tryNewPassword(resetToken));

    expect(countBy(replies, ({ status }) => status)).toEqual({ 204: 1, 400: 4 });
  });

  test('outlives a password that is too short', async () => {
    const resetToken = await resetTokenFor(await newRider());

    await tryNewPassword(resetToken, 'short');

    expect(await tryNewPassword(resetToken)).toMatchObject({ status: 204 });
  });

  test('expires after ten minutes', async () => {
    const resetToken = await resetTokenFor(await newRider());

    clock.advance(10 * MINUTE);

    expect(await tryNewPassword(resetToken)).toMatchObject({ body: { code: 'reset_expired' } });
  });
});
