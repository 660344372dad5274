import { addDaysTo, after, MINUTE, SECOND } from '../../../domain/time.js';
import { dateIn, instantIn } from '../../localTime.js';

const CODE_LIFE = 10 * MINUTE;
const TRIES_PER_CODE = 5;
const WAIT_BETWEEN_SENDS = 60 * SECOND;
const SENDS_PER_DAY = 5;
const LOCKOUT = 15 * MINUTE;
const RESET_TOKEN_LIFE = 10 * MINUTE;

// One midnight for every phone. An organization's own would show which phones have an account.
const TIME_ZONE = 'Africa/Cairo';

const laterOf = (first, second) => (first > second ? first : second);

const secondsUntil = (instant, now) => Math.max(0, Math.ceil((instant - now) / SECOND));

export const triesAndWait = (reset, now) => ({
  triesLeft: reset.expiresAt > now ? reset.triesLeft : 0,
  retryInSeconds: secondsUntil(reset.nextAllowedAt, now),
});

/** The tries and the wait that stand before another send, or null if one is allowed. */
export const waitBeforeSend = (reset, now) => {
  if (reset.nextAllowedAt > now) return triesAndWait(reset, now);
  if (reset.sendingUntil > now) {
    return { triesLeft: TRIES_PER_CODE, retryInSeconds: secondsUntil(reset.sendingUntil, now) };
  }
  return null;
};

export const whileSending = (reset, now) => ({
  ...reset,
  sendingUntil: after(now, WAIT_BETWEEN_SENDS),
});

export const afterFailedSend = (reset) => ({ ...reset, sendingUntil: null });

export const afterSend = (reset, codeHash, now) => {
  const today = dateIn(TIME_ZONE, now);
  const sendsToday = reset.lastSentOn === today ? reset.sendsToday + 1 : 1;
  const soonest = after(now, WAIT_BETWEEN_SENDS);
  const midnight = instantIn(TIME_ZONE, addDaysTo(today, 1), '00:00');
  return {
    ...reset,
    codeHash,
    triesLeft: TRIES_PER_CODE,
    expiresAt: after(now, CODE_LIFE),
    nextAllowedAt: sendsToday < SENDS_PER_DAY ? soonest : laterOf(soonest, midnight),
    lastSentOn: today,
    sendsToday,
    sendingUntil: null,
  };
};

export const afterWrongCode = (reset, now) => {
  const triesLeft = reset.triesLeft - 1;
  if (triesLeft > 0) return { ...reset, triesLeft };
  const nextAllowedAt = laterOf(reset.nextAllowedAt, after(now, LOCKOUT));
  return { ...reset, codeHash: null, triesLeft, nextAllowedAt };
};

export const afterRightCode = (reset, tokenHash, now) => ({
  ...reset,
  codeHash: null,
  triesLeft: 0,
  tokenHash,
  tokenExpiresAt: after(now, RESET_TOKEN_LIFE),
});
