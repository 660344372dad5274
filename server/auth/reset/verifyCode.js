import { changeReset } from './changeReset.js';
import { hashCode } from './codes.js';
import { afterRightCode, afterWrongCode, triesAndWait } from './rules.js';
import { Refusal } from '../../http/Refusal.js';
import { hashSecret, randomSecret } from '../secrets.js';

const refuseIfVoid = (details) => {
  if (details.triesLeft > 0) return;
  throw new Refusal(400, 'code_void', 'The code no longer works. Request a new one.', details);
};

export const verifyCode = async ({ address, body }, services) => {
  await services.rateLimits.signInsByAddress.spend(address);
  const resetToken = randomSecret();
  const tokenHash = hashSecret(resetToken);

  const tryCode = (reset, now) => {
    refuseIfVoid(triesAndWait(reset, now));
    const isRight = reset.codeHash === hashCode(body, services.tokens);
    return isRight ? afterRightCode(reset, tokenHash, now) : afterWrongCode(reset, now);
  };
  const reset = await changeReset(body.phone, tryCode, services);
  if (reset.tokenHash === tokenHash) return { resetToken };

  const details = triesAndWait(reset, services.clock.now());
  refuseIfVoid(details);
  throw new Refusal(400, 'wrong_code', 'The code is wrong.', details);
};
