import * as fc from 'fast-check';

import { DAY, SECOND } from '../../../domain/time.js';
import { clock } from '../../support/clock.js';
import { setUpServer } from '../../support/server.js';
import { subscribedRider } from '../../support/subscriptions.js';
import { attemptFix, endTrip, runningTrip } from '../../support/trips.js';

setUpServer();

const SEEDED = { seed: 7, numRuns: 50 };

const between = (min, max) => fc.double({ min, max, noNaN: true });

test('takes any position on earth, and can still end the trip', async () => {
  const trip = await runningTrip();
  const anyFix = fc.record({
    lat: between(-90, 90),
    lng: between(-180, 180),
    ageMs: between(0, DAY),
    heading: between(-1, 360),
  });
  const isTaken = async (fix) => {
    // A jump is believed once it is repeated.
    for (let count = 0; count < 3; count++) {
      clock.advance(15 * SECOND);
      expect((await attemptFix(trip, fix)).status).toBe(204);
    }
  };

  await fc.assert(fc.asyncProperty(anyFix, isTaken), SEEDED);

  expect((await endTrip(trip)).status).toBe('ended');
});

test('posts or refuses an update of any text', async () => {
  const { line } = await subscribedRider();
  const anyText = fc.string({
    unit: fc.constantFrom('a', 'ب', "'", '\\', '\0', '\n', '\ud83d', '🚌'),
  });
  const isAnswered = async (text) => {
    const { status } = await line.organization.admin.attempt('POST /notices', {
      lineId: line.id,
      text,
    });
    expect([200, 400]).toContain(status);
  };

  await fc.assert(fc.asyncProperty(anyText, isAnswered), SEEDED);
});
