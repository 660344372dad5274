import { atom, useAtomValue, useSetAtom } from 'jotai';

import { deviceAtom } from '../device';
import { useAppStateChange } from '../useAppStateChange';

const ICONS = { fingerprint: 'fingerprint', face: 'face-recognition' };

/** `{ kind, problem }`, as `biometrics.check` gives it. Strings take `kind` as their context. */
export const sensorAtom = atom(null);

export const checkSensorAtom = atom(null, async (get, set) => {
  set(sensorAtom, await get(deviceAtom).biometrics.check());
});

export const useSensor = () => {
  const sensor = useAtomValue(sensorAtom);
  return { ...sensor, icon: ICONS[sensor.kind] };
};

/** Someone who leaves to enrol a finger finds the toggle ready when they come back. */
export const useSensorWatch = () => {
  const checkSensor = useSetAtom(checkSensorAtom);

  useAppStateChange((appState) => {
    if (appState === 'active') checkSensor();
  });
};
