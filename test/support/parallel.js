export const inParallel = (times, work) =>
  Promise.all(Array.from({ length: times }, (_, index) => work(index)));

export const countBy = (items, keyOf) => {
  const counts = {};
  for (const key of items.map(keyOf)) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
};

/** Runs `action` while every place in one of the server's queues is taken. */
export const whileQueueIsFull = async (inQueue, { atOnce, maxWaiting }, action) => {
  let finishWork;
  const work = new Promise((resolve) => {
    finishWork = resolve;
  });
  const queued = inParallel(atOnce + maxWaiting, () => inQueue(() => work));
  try {
    return await action();
  } finally {
    finishWork();
    await queued;
  }
};
