import { createSignal } from './createSignal';

export const createFakeNetwork = () => {
  const connected = createSignal(true);

  return {
    onChange: (listener) => {
      listener(connected.get());
      return connected.listen(listener);
    },
    setConnected: connected.set,
  };
};
