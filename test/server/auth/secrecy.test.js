import { describeError } from '../../../server/logging.js';
import { everythingStored } from '../../support/everythingStored.js';
import { newPhone, newRider, PASSWORD } from '../../support/people.js';
import { server, setUpServer, visitor, whatsApp } from '../../support/server.js';
import {
  codeSentTo,
  refresh,
  requestCode,
  resetTokenFor,
  signInByFingerprint,
  tryLogin,
  turnOnFingerprint,
} from '../../support/signIn.js';

setUpServer();

const signInEveryWay = async (rider) => {
  const { accessToken, refreshToken } = await refresh(rider.session);
  const { fingerprintCredential } = await turnOnFingerprint(rider);
  await signInByFingerprint({ fingerprintCredential });
  const resetToken = await resetTokenFor(rider);
  return [PASSWORD, accessToken, ...refreshToken.split('.'), fingerprintCredential, resetToken];
};

const foundIn = (text, secrets) => secrets.filter((secret) => text.includes(secret));

const asWord = (code) => new RegExp(`\\b${code}\\b`);

describe('the database', () => {
  test('holds no password, token or credential', async () => {
    const secrets = await signInEveryWay(await newRider());

    expect(foundIn(await everythingStored(), secrets)).toEqual([]);
  });

  test('holds no reset code', async () => {
    const rider = await newRider();

    await requestCode(rider);

    expect(await everythingStored()).not.toMatch(asWord(codeSentTo(rider)));
  });

  test('holds the phone numbers of accounts and no others', async () => {
    const rider = await newRider();
    const phone = newPhone();

    await tryLogin({ phone });
    await requestCode({ phone });

    expect(foundIn(await everythingStored(), [rider.phone, phone])).toEqual([rider.phone]);
  });
});

describe('the log', () => {
  const log = () => server.logLines.join('');

  test('names each route, and no phone number, password, token or code', async () => {
    const rider = await newRider();

    const secrets = await signInEveryWay(rider);

    expect(log()).toMatch('"route":"/auth/reset/verify"');
    expect(foundIn(log(), [rider.phone, ...secrets])).toEqual([]);
    expect(log()).not.toMatch(asWord(codeSentTo(rider)));
  });

  test('leaves out the address of a request', async () => {
    await visitor.attempt('GET /01012345678?phone=01012345678');

    expect(log()).not.toMatch('01012345678');
  });

  test('leaves out what WhatsApp quotes when a send fails', async () => {
    const rider = await newRider();
    jest.spyOn(whatsApp, 'send').mockRejectedValueOnce(new Error(`No such user: ${rider.phone}`));

    await requestCode(rider);

    expect(log()).toMatch('WhatsApp did not take a code');
    expect(log()).not.toMatch(rider.phone);
  });

  test('leaves out what a database error quotes', async () => {
    const error = await server.pool.query('SELECT $1::uuid', ['01012345678']).catch(describeError);

    expect(error.code).toBe('22P02');
    expect(JSON.stringify(error)).not.toMatch('01012345678');
  });
});
