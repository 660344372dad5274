import { expireAndRemind } from './expiry.js';
import { reissuePasses } from './passes.js';

export const subscriptionJobs = [
  // Hourly, because each organization has its own morning.
  { name: 'expire subscriptions', pattern: '5 * * * *', run: expireAndRemind },
  { name: 'reissue passes', pattern: '20 * * * *', run: reissuePasses },
];
