import { endForgottenTrips } from './finishTrip.js';
import { forgetOldTrails } from '../tracking/history.js';

export const tripJobs = [
  { name: 'end forgotten trips', pattern: '* * * * *', run: endForgottenTrips },
  { name: 'forget old trails', pattern: '20 * * * *', run: forgetOldTrails },
];
