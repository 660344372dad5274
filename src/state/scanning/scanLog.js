import { DAY } from '../../../domain/time.js';

/**
 * What this phone knows of its own scans: those `waiting` for the server, when each rider `boarded`
 * (by `boardingKey`), and those that the server `refused`. It is one value, stored in one write, so
 * a crash can't leave a scan between two of them.
 */
export const EMPTY_LOG = { waiting: [], boarded: {}, refused: [] };

export const boardingKey = ({ tripId, subscriptionId }) => `${tripId}/${subscriptionId}`;

export const withBoarding = (log, scan, boardedAt) => ({
  ...log,
  boarded: { ...log.boarded, [boardingKey(scan)]: boardedAt },
});

export const withScan = (log, scan) => ({
  ...withBoarding(log, scan, scan.scannedAt),
  waiting: [...log.waiting, scan],
});

// `boardedAt` is null when the server holds no boarding, which takes the rider off the bus again.
const withResult = (log, { id, result, boardedAt }) => {
  const scan = log.waiting.find((each) => each.id === id);
  if (!scan) return log;
  const refusal = { id, result, boardedAt, riderName: scan.riderName };
  return {
    ...withBoarding(log, scan, boardedAt),
    waiting: log.waiting.filter((each) => each !== scan),
    refused: result === 'boarded' ? log.refused : [...log.refused, refusal],
  };
};

export const withResults = (log, results) => results.reduce(withResult, log);

export const withoutOldBoardings = (log, now) => {
  const isRecent = ([, boardedAt]) => boardedAt && now - Date.parse(boardedAt) < DAY;
  return { ...log, boarded: Object.fromEntries(Object.entries(log.boarded).filter(isRecent)) };
};
