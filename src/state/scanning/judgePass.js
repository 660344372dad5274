import { boardingKey } from './scanLog.js';
import { checkScan, checkUnlistedPass } from '../../../domain/checkScan.js';
import { readPass } from '../../../domain/pass.js';

/** Done once for each roster, so that a scan costs the same however many ride. */
export const indexRoster = (roster) => ({
  ...roster,
  bySubscriptionId: new Map(roster.items.map((rider) => [rider.subscriptionId, rider])),
});

/** When the rider boarded, by the roster or else by this phone; or null. */
export const boardingTimeOf = ({ subscriptionId, boardedAt }, { trip, log }) =>
  boardedAt ?? log.boarded[boardingKey({ tripId: trip.id, subscriptionId })] ?? null;

export const judgeRider = (rider, { trip, log }) => {
  const scannedAt = boardingTimeOf(rider, { trip, log });
  const earlierBoarding = scannedAt ? { scannedAt } : null;
  const verdict = checkScan({ subscription: rider, trip, earlierBoarding });
  return { ...verdict, subscriptionId: rider.subscriptionId, riderName: rider.name };
};

const judgeUnlisted = (pass, { trip, roster, log }) => {
  // The server may have boarded this rider since the roster was saved.
  const boardedAt = boardingTimeOf(pass, { trip, log });
  if (boardedAt) return { result: 'already_boarded', boardedAt };
  const verdict = checkUnlistedPass({ pass, trip });
  return { ...verdict, subscriptionId: pass.subscriptionId, listSavedAt: roster.serverTime };
};

/** The phone's own verdict on a scanned code. `roster` comes from `indexRoster`. */
export const judgePass = (token, { trip, roster, log }) => {
  const pass = readPass(token, roster.passPublicKey);
  if (!pass) return { result: 'invalid' };
  const rider = roster.bySubscriptionId.get(pass.subscriptionId);
  return rider ? judgeRider(rider, { trip, log }) : judgeUnlisted(pass, { trip, roster, log });
};
