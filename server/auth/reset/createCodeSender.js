import { setTimeout as wait } from 'node:timers/promises';

import { codeMessage } from './codes.js';
import { describeError } from '../../logging.js';

/** Both `send` and `pretendToSend` give whether WhatsApp took the code. */
export const createCodeSender = ({ whatsAppSender, clock, logger }) => {
  let latest = { wasTaken: true, duration: 0 };

  const trySending = async ({ phone, code, locale }) => {
    try {
      await whatsAppSender.send(phone, codeMessage(code)[locale], { code, locale });
      return true;
    } catch (error) {
      logger.error({ error: describeError(error) }, 'WhatsApp did not take a code');
      return false;
    }
  };

  const send = async (message) => {
    const startedAt = clock.now();
    const wasTaken = await trySending(message);
    latest = { wasTaken, duration: clock.now() - startedAt };
    return wasTaken;
  };

  // It goes as the latest real send did, so that a phone with no account doesn't stand out.
  const pretendToSend = async () => {
    const { wasTaken, duration } = latest;
    await wait(duration);
    return wasTaken;
  };

  return { send, pretendToSend };
};
