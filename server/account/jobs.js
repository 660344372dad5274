import { eraseDueAccounts } from './erasure.js';
import { deleteLapsedSignIns, endSessionsLeftBehind } from '../auth/sweep.js';

// Every time zone's midnight falls on a quarter of an hour.
const EVERY_QUARTER_HOUR = '*/15 * * * *';

export const accountJobs = [
  { name: 'erase accounts', pattern: EVERY_QUARTER_HOUR, run: eraseDueAccounts },
  { name: 'end sessions left behind', pattern: EVERY_QUARTER_HOUR, run: endSessionsLeftBehind },
  { name: 'delete lapsed sign-ins', pattern: EVERY_QUARTER_HOUR, run: deleteLapsedSignIns },
];
