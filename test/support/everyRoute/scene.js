import { dateAt, MINUTE, timeAt } from '../../../domain/time.js';
import { clock } from '../clock.js';
import { newLine, newSupervisor } from '../lines.js';
import { newRider } from '../people.js';
import { turnOnFingerprint } from '../signIn.js';
import { subscribedRider, uploadReceipt } from '../subscriptions.js';
import { runningTrip, sendFix } from '../trips.js';

const minutesAfter = (trip) => {
  let count = 0;
  return () => timeAt(Date.parse(trip.departsAt) + ++count * MINUTE, trip.utcOffsetMinutes);
};

/** A line with something in each of its lists, around a new subscribed rider or `subscriber`. */
export const newScene = async (subscriber) => {
  const rider = subscriber ?? (await subscribedRider());
  const { line } = rider;
  const { organization } = line;
  const supervisor = await newSupervisor({ line });
  const date = dateAt(clock.now(), rider.organization.utcOffsetMinutes);
  const trip = await runningTrip({ line, supervisor, date });
  await sendFix(trip, line.stops[0]);
  await turnOnFingerprint(rider);
  const leaver = await newRider({ organization });
  await leaver.call('POST /account/deletion-request');

  return {
    organization,
    admin: organization.admin,
    supervisor,
    rider,
    line,
    trip,
    receipt: await uploadReceipt(rider),
    ...(await rider.call('POST /inbox/token')),
    /** A time today at which the line has no trip yet. */
    freeTime: minutesAfter(trip),
    spareLine: (stops = []) => newLine({ organization, stops }),
  };
};
