// Android stores a larger value than 2 MB but can't read it back, which would lose the whole cache.
const MAX_BYTES = 1_800_000;

const bytesOf = (json) => new TextEncoder().encode(json).length;

const isKeptForGood = ({ meta }) => meta?.savedFor === Infinity;

const mostNeededFirst = (queries) => {
  const others = queries.filter((query) => !isKeptForGood(query));
  others.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  return [...queries.filter(isKeptForGood), ...others];
};

const thoseThatFit = (queries) => {
  const kept = [];
  let room = MAX_BYTES;
  for (const query of mostNeededFirst(queries)) {
    const bytes = bytesOf(JSON.stringify(query));
    if (bytes > room) continue;
    kept.push(query);
    room -= bytes;
  }
  return kept;
};

/** The cache as JSON. One that is too large keeps the pass, then the newest replies that fit. */
export const serializeCache = (cache) => {
  const json = JSON.stringify(cache);
  if (bytesOf(json) <= MAX_BYTES) return json;

  const queries = thoseThatFit(cache.clientState.queries);
  return JSON.stringify({ ...cache, clientState: { ...cache.clientState, queries } });
};
