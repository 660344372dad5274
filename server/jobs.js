import { Cron } from 'croner';

import { accountJobs } from './account/jobs.js';
import { inboxJobs } from './inbox/jobs.js';
import { describeError } from './logging.js';
import { subscriptionJobs } from './subscriptions/jobs.js';
import { tripJobs } from './trips/jobs.js';

/**
 * A job is `{ name, pattern, run(services) }`. Every server runs every job, on its cron pattern and
 * at start, so each does whatever is due and is safe to miss, repeat or run side by side.
 */
export const jobs = [...accountJobs, ...subscriptionJobs, ...tripJobs, ...inboxJobs];

const scheduleJob = ({ name, pattern, run }, services) => {
  const logFailure = (error) =>
    services.logger.error({ error: describeError(error), job: name }, 'Job failed');
  let latestRun;
  const cron = new Cron(pattern, { protect: true }, () => {
    latestRun = run(services).catch(logFailure);
    return latestRun;
  });
  cron.trigger();

  return {
    stop: async () => {
      cron.stop();
      await latestRun;
    },
  };
};

/** Gives the scheduled jobs. Each has `stop`, which waits for a run that is under way. */
export const scheduleJobs = (services) => jobs.map((job) => scheduleJob(job, services));
