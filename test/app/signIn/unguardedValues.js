/** Everything on the phone that can be read without a finger. */
export const unguardedValues = ({ storage, secureStore }) =>
  [...storage.values.values(), ...secureStore.values.values()].join('\n');
