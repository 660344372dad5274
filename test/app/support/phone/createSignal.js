/** A value that a fake adapter reports to its listeners. */
export const createSignal = (initialValue) => {
  const listeners = new Set();
  let current = initialValue;

  return {
    get: () => current,
    set: (value) => {
      current = value;
      listeners.forEach((listener) => listener(value));
    },
    listen: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
