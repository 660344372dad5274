import i18n from '.';
import { formatCountdown } from './format';

/** Why something failed, in the user's language, by the error's `code`. */
export const describeError = ({ code, details = {} }) =>
  i18n.t([`errors.${code}`, 'errors.unexpected'], {
    context: details.usedBy,
    count: details.count,
    wait: formatCountdown(details.retryInSeconds ?? 0),
  });
