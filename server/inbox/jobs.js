import { deleteOldItems } from './inbox.js';

export const inboxJobs = [
  { name: 'delete old inbox items', pattern: '20 * * * *', run: deleteOldItems },
];
