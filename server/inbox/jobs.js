import { DAY } from '../../domain/time.js';

const KEPT_FOR = 90 * DAY;

const sweepOldItems = async ({ pool, clock }) => {
  const oldestKept = new Date(clock.now().getTime() - KEPT_FOR);
  await pool.query('DELETE FROM inbox_items WHERE created_at < $1', [oldestKept]);
};

export const inboxJobs = [{ name: 'sweep the inbox', pattern: '20 * * * *', run: sweepOldItems }];
