import pLimit from 'p-limit';

const KEY = 'announced';
// Far more than the server ever offers again, which is the newest 20 unread.
const MOST_REMEMBERED = 200;
// These know more about the bus than the reminder did when it was scheduled.
const REPLACE_BUS_REMINDER = ['bus_near', 'trip_cancelled'];

/** A reminder and the server's alert of the same news share an id, so only one of them is shown. */
const newsIdOf = ({ id, kind, data }) => {
  if (kind === 'bus_near') return `${kind}:${data.tripId}`;
  if (kind === 'subscription_expiring') return `${kind}:${data.subscriptionId}:${data.endAt}`;
  return id;
};

const hasExpired = ({ expiresAt }, now) => expiresAt !== null && Date.parse(expiresAt) <= now;

/**
 * Turns alerts into notifications, each once. It runs with or without views, and stores the ids
 * that it has handed to the device's `tray`, whether to show at once or later.
 */
export const createAnnouncer = ({ storage, tray }) => {
  const oneAtATime = pLimit(1);
  let record = null;
  let isStopped = false;

  const inTurn = (step) =>
    oneAtATime(async () => {
      record ??= JSON.parse(await storage.getItem(KEY)) ?? { userId: null, ids: [] };
      const before = record;
      try {
        await step();
      } finally {
        if (record !== before) await storage.setItem(KEY, JSON.stringify(record));
      }
    });

  const handOver = async (alert) => {
    const id = newsIdOf(alert);
    if (isStopped || record.ids.includes(id)) return;
    const isAdded = await tray.add({ ...alert, id });
    if (isAdded) record = { ...record, ids: [...record.ids, id].slice(-MOST_REMEMBERED) };
  };

  const takeBack = async (id) => {
    await tray.cancel(id);
    record = { ...record, ids: record.ids.filter((each) => each !== id) };
  };

  const takeAllBack = async () => {
    for (const id of await tray.listWaiting()) await takeBack(id);
  };

  const takeBusReminderBack = async ({ data }) => {
    const id = newsIdOf({ kind: 'bus_near', data });
    if ((await tray.listWaiting()).includes(id)) await takeBack(id);
  };

  const start = (userId) => {
    isStopped = false;
    return inTurn(() => {
      if (record.userId !== userId) record = { userId, ids: [] };
    });
  };

  const announce = (item, now) =>
    inTurn(async () => {
      if (hasExpired(item, now)) return;
      if (REPLACE_BUS_REMINDER.includes(item.kind)) await takeBusReminderBack(item);
      await handOver(item);
    });

  /** Replaces the waiting reminders. Each is an alert with `showAt`, by the phone's clock. */
  const setReminders = (reminders) =>
    inTurn(async () => {
      await takeAllBack();
      for (const reminder of reminders) await handOver(reminder);
    });

  /** The ids stay, so that the same account is not told everything again when it comes back. */
  const stop = () => {
    isStopped = true;
    return inTurn(takeAllBack).finally(tray.clear);
  };

  return { announce, setReminders, start, stop };
};
