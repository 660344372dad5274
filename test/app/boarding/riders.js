import { aRosterEntry, idNumber, listOf } from '../../../dev/fakeServer/records';
import { PASS_SIGNING_KEY } from '../../../dev/fakeServer/usualAnswers';
import { passPublicKey, signPass } from '../../../domain/pass';
import { START } from '../../support/clock';

export const riderNumber = (number, changes) =>
  aRosterEntry({
    subscriptionId: idNumber(1000 + number),
    userId: idNumber(2000 + number),
    name: `Rider ${number}`,
    ...changes,
  });

export const manyRiders = (count) =>
  Array.from({ length: count }, (_, index) => riderNumber(index));

export const OMAR = riderNumber(1, { name: 'Omar Fathy' });
export const SALMA = riderNumber(2, { name: 'Salma Nour' });

export const passOf = (rider) => signPass(rider, PASS_SIGNING_KEY);

/** As the server gave it at 06:45. */
export const rosterOf = (riders) =>
  listOf(riders, {
    passPublicKey: passPublicKey(PASS_SIGNING_KEY),
    serverTime: START.toISOString(),
  });
