const isNested = (value) => typeof value === 'object' && value !== null;

/** The way to each field at any depth, such as `['scans', '0', 'tripId']`. */
export const pathsIn = (record) =>
  Object.entries(record).flatMap(([key, value]) => [
    [key],
    ...(isNested(value) ? pathsIn(value).map((path) => [key, ...path]) : []),
  ]);

export const fieldAt = (record, path) => path.reduce((value, key) => value[key], record);

export const withField = (record, [key, ...rest], value) => {
  const changed = rest.length > 0 ? withField(record[key], rest, value) : value;
  return Array.isArray(record) ? record.with(key, changed) : { ...record, [key]: changed };
};
