import { randomUUID } from 'node:crypto';

import { createSignal } from './createSignal';

export const createFakeSystem = (language) => {
  const appState = createSignal('active');
  let startsRightToLeft = language === 'ar';

  const system = {
    modelName: 'Galaxy A15',
    language,
    setRightToLeft: (isRightToLeft) => {
      startsRightToLeft = isRightToLeft;
    },
    reload: jest.fn(),
    hideSplash: jest.fn(),
    openSettings: jest.fn(),
    newId: randomUUID,
    getAppState: appState.get,
    onAppState: appState.listen,

    setAppState: appState.set,
    launch: () => {
      system.isRightToLeft = startsRightToLeft;
      appState.set('active');
    },
  };
  return system;
};
