export const inParallel = (times, work) =>
  Promise.all(Array.from({ length: times }, (_, index) => work(index)));

export const countBy = (items, keyOf) => {
  const counts = {};
  for (const key of items.map(keyOf)) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
};
