import { changeReset } from './changeReset.js';
import { hashCode, newCode } from './codes.js';
import { afterFailedSend, afterSend, triesAndWait, waitBeforeSend, whileSending } from './rules.js';
import { queryOne } from '../../database/query.js';
import { Refusal } from '../../http/Refusal.js';

const sendFailed = () => new Refusal(502, 'send_failed', 'The code could not be sent on WhatsApp.');

const claimSend = (reset, now) => {
  const wait = waitBeforeSend(reset, now);
  if (wait) throw new Refusal(429, 'reset_wait', 'It is too soon for another code.', wait);
  return whileSending(reset, now);
};

const sendIfRegistered = async ({ phone, code }, { pool, codeSender }) => {
  const user = await queryOne(pool, 'SELECT locale FROM users WHERE phone = $1', [phone]);
  return user ? codeSender.send({ phone, code, locale: user.locale }) : codeSender.pretendToSend();
};

/** The send is claimed before and recorded after, so no connection is held while WhatsApp answers. */
export const requestCode = async ({ address, body: { phone } }, services) => {
  const { rateLimits, tokens, whatsAppSender } = services;
  if (!whatsAppSender) throw sendFailed();
  await rateLimits.resetRequestsByAddress.spend(address);
  await changeReset(phone, claimSend, services);

  const code = newCode();
  const wasTaken = await sendIfRegistered({ phone, code }, services);
  if (!wasTaken) {
    await changeReset(phone, afterFailedSend, services);
    throw sendFailed();
  }

  const recordSend = (reset, now) => afterSend(reset, hashCode({ phone, code }, tokens), now);
  const reset = await changeReset(phone, recordSend, services);
  return triesAndWait(reset, services.clock.now());
};
