import { Cron } from 'croner';

import { accountJobs } from './account/jobs.js';
import { describeError } from './logging.js';
import { subscriptionJobs } from './subscriptions/jobs.js';
import { tripJobs } from './trips/jobs.js';

/**
 * A job is `{ name, pattern, run(services) }`. Every server runs every job, on its cron pattern and
 * at start, so each does whatever is due and is safe to miss, repeat or run side by side.
 */
export const jobs = [...accountJobs, ...subscriptionJobs, ...tripJobs];

export const scheduleJobs = (services) =>
  jobs.map(({ name, pattern, run }) => {
    const logFailure = (error) =>
      services.logger.error({ error: describeError(error), job: name }, 'Job failed');
    const cron = new Cron(pattern, { protect: true, catch: logFailure }, () => run(services));
    cron.trigger();
    return cron;
  });
