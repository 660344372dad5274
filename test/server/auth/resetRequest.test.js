import timers from 'node:timers/promises';

import { MINUTE, SECOND } from '../../../domain/time.js';
import { at, clock } from '../../support/clock.js';
import { countBy, inParallel } from '../../support/parallel.js';
import { newPhone, newRider } from '../../support/people.js';
import { runJobs, setUpServer, whatsApp } from '../../support/server.js';
import { codeSentTo, requestCode, tryCode, tryWrongCode } from '../../support/signIn.js';

setUpServer();

afterEach(() => jest.restoreAllMocks());

const requestFiveCodes = async (person) => {
  for (let send = 0; send < 5; send++) {
    await requestCode(person);
    clock.advance(MINUTE);
  }
};

const failToSend = (person) => {
  whatsApp.failNextSend();
  return requestCode(person);
};

test("sends six digits on WhatsApp, in the user's language", async () => {
  const rider = await newRider({ locale: 'ar' });

  await requestCode(rider);

  const [{ code, text, locale }] = whatsApp.messagesTo(rider.phone);
  expect(code).toMatch(/^\d{6}$/);
  expect(text).toMatch(`${code} هو رمز`);
  expect(locale).toBe('ar');
});

test('gives five tries and a wait of 60 seconds', async () => {
  const { body } = await requestCode(await newRider());

  expect(body).toEqual({ triesLeft: 5, retryInSeconds: 60 });
});

test('refuses another code within 60 seconds, with the tries and the seconds left', async () => {
  const rider = await newRider();
  await requestCode(rider);
  await tryWrongCode(rider);
  clock.advance(59 * SECOND);

  const reply = await requestCode(rider);

  expect(reply).toMatchObject({
    status: 429,
    body: { code: 'reset_wait', triesLeft: 4, retryInSeconds: 1 },
  });
});

test('sends one code for fifty requests at once', async () => {
  const rider = await newRider();

  const replies = await inParallel(50, () => requestCode(rider));

  expect(countBy(replies, ({ status }) => status)).toEqual({ 200: 1, 429: 49 });
  expect(whatsApp.messagesTo(rider.phone)).toHaveLength(1);
});

test('makes a sixth code wait for midnight', async () => {
  const rider = await newRider();
  await requestFiveCodes(rider);
  clock.set(at('23:59'));
  await runJobs();

  const { body } = await requestCode(rider);

  expect(body).toMatchObject({ code: 'reset_wait', retryInSeconds: 60 });
});

test('sends five more codes the next day', async () => {
  const rider = await newRider();
  await requestFiveCodes(rider);
  clock.set(at('00:00', '2027-02-08'));

  await requestFiveCodes(rider);

  expect(whatsApp.messagesTo(rider.phone)).toHaveLength(10);
});

describe('a phone with no account', () => {
  const answersUpToLockout = async (person) => {
    const replies = [await tryWrongCode(person), await requestCode(person)];
    for (let attempt = 0; attempt < 6; attempt++) {
      replies.push(await tryWrongCode(person), await requestCode(person));
    }
    return replies.map(({ status, body }) => ({ status, body }));
  };

  test('is sent nothing', async () => {
    const phone = newPhone();

    await requestCode({ phone });

    expect(whatsApp.messagesTo(phone)).toEqual([]);
  });

  test('gets the same tries and waits as one with an account', async () => {
    const known = await answersUpToLockout(await newRider());

    const unknown = await answersUpToLockout({ phone: newPhone() });

    expect(unknown).toEqual(known);
  });

  test('gets the same 502 while WhatsApp is down', async () => {
    const known = await failToSend(await newRider());

    const unknown = await requestCode({ phone: newPhone() });

    expect(unknown).toMatchObject({ status: 502, body: known.body });
  });

  test('is answered as usual once WhatsApp is back', async () => {
    const rider = await newRider();
    await failToSend(rider);
    await requestCode(rider);

    expect(await requestCode({ phone: newPhone() })).toMatchObject({ status: 200 });
  });

  test('waits as long as WhatsApp took over the latest code', async () => {
    jest.spyOn(whatsApp, 'send').mockImplementationOnce(async () => clock.advance(700));
    await requestCode(await newRider());
    const wait = jest.spyOn(timers, 'setTimeout').mockResolvedValueOnce();

    await requestCode({ phone: newPhone() });

    expect(wait).toHaveBeenCalledWith(700);
  });
});

describe('a failed send', () => {
  test('is a 502', async () => {
    const reply = await failToSend(await newRider());

    expect(reply).toMatchObject({ status: 502, body: { code: 'send_failed' } });
  });

  test('starts no countdown', async () => {
    const rider = await newRider();

    await failToSend(rider);

    expect(await requestCode(rider)).toMatchObject({ status: 200 });
  });

  test("spends none of the day's sends", async () => {
    const rider = await newRider();
    await failToSend(rider);

    await requestFiveCodes(rider);

    expect(whatsApp.messagesTo(rider.phone)).toHaveLength(5);
  });

  test('leaves the earlier code valid', async () => {
    const rider = await newRider();
    await requestCode(rider);
    clock.advance(MINUTE);

    await failToSend(rider);

    expect(await tryCode(rider, codeSentTo(rider))).toMatchObject({ status: 200 });
  });
});
