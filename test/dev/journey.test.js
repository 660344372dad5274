import { fixAt, planJourney } from '../../dev/demo/buses/journey.js';
import { bend, stop } from '../../dev/demo/data/routes.js';
import { MINUTE, SECOND } from '../../domain/time.js';

const northThenEast = [stop('Gate', 0, 30, 31), bend(30.01, 31), stop('Library', 10, 30.01, 31.01)];
const journey = planJourney(northThenEast, 0);

test('a demo bus stands at a stop for a while', () => {
  expect(fixAt(journey, 30 * SECOND)).toMatchObject({ lat: 30, lng: 31, speed: 0 });
});

test('a demo bus turns at a bend', () => {
  const headings = [2, 8].map((minutes) => fixAt(journey, minutes * MINUTE).heading);

  expect(headings).toEqual([0, 90]);
});
