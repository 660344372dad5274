const ANDROID_CAPACITY = 6_000_000;
const LARGEST_THAT_ANDROID_READS = 2 * 1024 * 1024;

export const createFakeStorage = () => {
  const values = new Map();

  const storage = {
    values,
    capacity: ANDROID_CAPACITY,
    getItem: async (key) => {
      const isTooBig = Buffer.byteLength(values.get(key) ?? '') > LARGEST_THAT_ANDROID_READS;
      if (isTooBig) throw new Error('Row too big to fit into CursorWindow');
      return values.get(key) ?? null;
    },
    setItem: async (key, value) => {
      const size = [...new Map(values).set(key, value).values()].join('').length;
      if (size > storage.capacity) throw new Error('database or disk is full');
      values.set(key, value);
    },
    removeItem: async (key) => {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
  };
  return storage;
};

export const createFakeSecureStore = () => {
  const { values, getItem, setItem, removeItem } = createFakeStorage();
  return { values, get: getItem, set: setItem, remove: removeItem };
};
