import { endForgottenTrips } from './finishTrip.js';
import { deleteOldTrails } from '../tracking/history.js';

export const tripJobs = [
  { name: 'end forgotten trips', pattern: '* * * * *', run: endForgottenTrips },
  { name: 'delete old trails', pattern: '20 * * * *', run: deleteOldTrails },
];
