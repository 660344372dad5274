import { Refusal } from '../http/Refusal.js';

export const datePassed = () => new Refusal(400, 'date_passed', 'That day is over.');

export const tripOver = () => new Refusal(409, 'trip_over', 'The trip has ended or was cancelled.');

export const tripNotStarted = () =>
  new Refusal(409, 'trip_not_started', 'The trip has not started.');

export const tripNotToday = () => new Refusal(409, 'trip_not_today', 'The trip is on another day.');

export const tripStarted = () =>
  new Refusal(409, 'trip_started', "A trip that has run can't be edited or deleted.");

export const tripExists = () =>
  new Refusal(409, 'trip_exists', 'The line already has a trip at that time.');

export const lineHasNoStops = () =>
  new Refusal(409, 'line_has_no_stops', 'A trip needs a line with at least two stops.');

export const sharingTakenOver = () =>
  new Refusal(409, 'sharing_taken_over', "Another phone now shares this trip's position.");
